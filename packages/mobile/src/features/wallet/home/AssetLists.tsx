import type { BalanceResponse, PortfolioResponse } from "@canji/api-client";
import { memo } from "react";

import { AmountText } from "@/components/AmountText";
import { AssetIcon } from "@/components/AssetIcon";
import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useBaseConversion } from "@/hooks/useBaseConversion";
import type { ColorName } from "@/theme";
import {
  compareBaseValues,
  getDisplayedValue,
  getTotalAmount,
  isHeld,
} from "@/utils/balances";
import { isCoin } from "@/utils/currencies";
import { Decimal, isPositive } from "@/utils/decimal";
import { formatPercent } from "@/utils/formatAmount";

type AssetListProps = { portfolio: PortfolioResponse; isCurrent: boolean };

/** Naira, then the other held assets by value. */
export const Holdings = memo(function Holdings(props: AssetListProps) {
  const { balances } = props.portfolio;
  const nairaBalances = balances.filter(
    (balance) => balance.assetCode === "NGN",
  );
  const otherHoldings = balances
    .filter((balance) => balance.assetCode !== "NGN" && isHeld(balance))
    .sort(compareBaseValues);

  return (
    <Section title="Your assets">
      {[...nairaBalances, ...otherHoldings].map((balance) => (
        <AssetListRow key={balance.assetCode} balance={balance} {...props} />
      ))}
    </Section>
  );
});

/** The coins that the user does not hold, so that each one's chart is within reach. */
export const CoinPrices = memo(function CoinPrices(props: AssetListProps) {
  const balances = props.portfolio.balances.filter(
    (balance) =>
      isCoin(balance.assetCode) && balance.enabled && !isHeld(balance),
  );
  return balances.length === 0 ? null : (
    <Section title="Coin prices">
      {balances.map((balance) => (
        <AssetListRow
          key={balance.assetCode}
          balance={balance}
          showsPrice
          {...props}
        />
      ))}
    </Section>
  );
});

function AssetListRow({
  balance,
  showsPrice = false,
  portfolio: { baseCurrency },
  isCurrent,
}: AssetListProps & { balance: BalanceResponse; showsPrice?: boolean }) {
  const navigation = useAppNavigation();
  const conversion = useBaseConversion(balance);
  const { assetCode, dailyChangePct } = balance;
  const isBaseCurrency = assetCode === baseCurrency;
  const isStale = !isBaseCurrency && (balance.priceStale || !isCurrent);
  const value = showsPrice ? conversion?.price : getDisplayedValue(balance);
  const quantity = (
    <AmountText
      amount={getTotalAmount(balance)}
      code={assetCode}
      variant="caption"
      color="textMuted"
    />
  );

  return (
    <ListRow
      leading={<AssetIcon code={assetCode} />}
      title={balance.asset.name}
      subtitle={showsPrice || isBaseCurrency ? assetCode : quantity}
      trailing={
        <>
          {value ? (
            <AmountText
              amount={value}
              code={baseCurrency}
              color={isStale ? "textMuted" : "text"}
              isAlwaysVisible={showsPrice}
            />
          ) : (
            <Text color="textMuted">No price yet</Text>
          )}
          {isCoin(assetCode) && dailyChangePct !== null && !isStale && (
            <Text variant="caption" color={getChangeColor(dailyChangePct)}>
              {formatPercent(dailyChangePct, { isSigned: true })}
            </Text>
          )}
        </>
      }
      onPress={() => navigation.navigate("Asset", { assetCode })}
    />
  );
}

function getChangeColor(changePct: string): ColorName {
  if (Decimal(changePct).eq(0)) {
    return "textMuted";
  }
  return isPositive(changePct) ? "success" : "danger";
}
