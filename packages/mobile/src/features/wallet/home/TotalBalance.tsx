import type { PortfolioResponse } from "@canji/api-client";

import { AnimatedAmount } from "@/components/AnimatedAmount";
import { Icon } from "@/components/Icon";
import { Skeleton } from "@/components/Skeleton";
import { VStack, HStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useAreBalancesHidden } from "@/hooks/useAreBalancesHidden";
import { useAppDispatch } from "@/store/hooks";
import { preferencesChanged } from "@/store/preferencesSlice";
import { sizes } from "@/theme";
import { getDisplayedTotal } from "@/utils/balances";

import { BalanceNote } from "./BalanceNote";

type TotalBalanceProps = {
  portfolio: PortfolioResponse | undefined;
  isCurrent: boolean;
};

export function TotalBalance({ portfolio, isCurrent }: TotalBalanceProps) {
  const dispatch = useAppDispatch();
  const areBalancesHidden = useAreBalancesHidden();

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
          <BalanceNote portfolio={portfolio} isCurrent={isCurrent} />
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
