import type { PortfolioResponse } from "@canji/api-client";

import { AmountText } from "@/components/AmountText";
import { AnimatedAmount } from "@/components/AnimatedAmount";
import { Icon } from "@/components/Icon";
import { Skeleton } from "@/components/Skeleton";
import { VStack, HStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { preferencesChanged } from "@/store/preferencesSlice";
import { sizes } from "@/theme";
import { getDisplayedTotal, isHeld } from "@/utils/balances";
import { Decimal, isPositive } from "@/utils/decimal";
import { formatPercent } from "@/utils/formatAmount";
import { formatLastUpdated } from "@/utils/formatDate";

type TotalBalanceProps = {
  portfolio: PortfolioResponse | undefined;
  isCurrent: boolean;
};

export function TotalBalance({ portfolio, isCurrent }: TotalBalanceProps) {
  const dispatch = useAppDispatch();
  const areBalancesHidden = useAppSelector(
    (state) => state.preferences.areBalancesHidden,
  );

  return (
    <VStack align="center" gap="xs">
      <Touchable
        aria-label={areBalancesHidden ? "Show balances" : "Hide balances"}
        hitSlop={sizes.lineHitSlop}
        onPress={() =>
          dispatch(
            preferencesChanged({ areBalancesHidden: !areBalancesHidden }),
          )
        }
      >
        <HStack gap="sm">
          <Text variant="caption" color="onHeaderMuted">
            Total balance
          </Text>
          <Icon
            name={areBalancesHidden ? "eyeOff" : "eye"}
            size={16}
            color="onHeaderMuted"
          />
        </HStack>
      </Touchable>
      {portfolio ? (
        <>
          <AnimatedAmount
            amount={getDisplayedTotal(portfolio)}
            code={portfolio.baseCurrency}
            variant="display"
            align="center"
            color={
              isCurrent && !portfolio.pricesStale ? "white" : "onHeaderMuted"
            }
          />
          <Text variant="label" color="onHeaderMuted" align="center">
            <BalanceNote portfolio={portfolio} isCurrent={isCurrent} />
          </Text>
        </>
      ) : (
        <BalancePlaceholder isLoading={isCurrent} />
      )}
    </VStack>
  );
}

function BalancePlaceholder({ isLoading }: { isLoading: boolean }) {
  return isLoading ? (
    <>
      <Skeleton width={220} height={48} color="headerRaised" />
      <Skeleton width={140} height={19} color="headerRaised" />
    </>
  ) : (
    <>
      <Text aria-hidden variant="display" color="onHeaderMuted">
        —
      </Text>
      <Text variant="label" color="onHeaderMuted" align="center">
        Not loaded yet. Your money is safe.
      </Text>
    </>
  );
}

function BalanceNote({
  portfolio,
  isCurrent,
}: {
  portfolio: PortfolioResponse;
  isCurrent: boolean;
}) {
  const updatedAt = useAppSelector(
    (state) => state.walletCache.portfolioUpdatedAt,
  );
  const { baseCurrency, dailyChange, dailyChangePct, pricesStale } = portfolio;

  if (!isCurrent && updatedAt) {
    return formatLastUpdated(updatedAt);
  }
  if (pricesStale) {
    return "At the last prices we have";
  }
  if (
    dailyChange === null ||
    dailyChangePct === null ||
    Decimal(dailyChange).eq(0)
  ) {
    return portfolio.balances.some(isHeld)
      ? "Across all your assets"
      : "Welcome to Canji";
  }
  const color = isPositive(dailyChange) ? "onHeaderSuccess" : "onHeaderDanger";
  return (
    <>
      <AmountText
        amount={dailyChange}
        code={baseCurrency}
        variant="label"
        color={color}
        isSigned
      />
      <Text
        variant="label"
        color={color}
      >{` (${formatPercent(dailyChangePct)})`}</Text>{" "}
      in 24h
    </>
  );
}
