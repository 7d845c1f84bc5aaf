import type { BalanceResponse, PortfolioResponse } from "@canji/api-client";
import { memo } from "react";

import { AmountText } from "@/components/AmountText";
import { AssetIcon } from "@/components/AssetIcon";
import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { getChangeColor } from "@/features/wallet/assets/changeColor";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import {
  compareBaseValues,
  getDisplayedValue,
  getTotalAmount,
  isHeld,
} from "@/utils/balances";
import { isCoin } from "@/utils/currencies";
import { formatPercent } from "@/utils/formatAmount";

type AssetListProps = { portfolio: PortfolioResponse; isCurrent: boolean };

/** Naira, then the other held assets by value. */
export const Holdings = memo(function Holdings(props: AssetListProps) {
  const navigation = useAppNavigation();
  const { balances } = props.portfolio;
  const nairaBalances = balances.filter(
    (balance) => balance.assetCode === "NGN",
  );
  const otherHoldings = balances
    .filter((balance) => balance.assetCode !== "NGN" && isHeld(balance))
    .sort(compareBaseValues);

  return (
    <Section
      title="Your assets"
      action={{
        label: "Performance",
        onPress: () => navigation.navigate("Performance", { period: "30d" }),
      }}
    >
      {[...nairaBalances, ...otherHoldings].map((balance) => (
        <AssetListRow key={balance.assetCode} balance={balance} {...props} />
      ))}
    </Section>
  );
});

function AssetListRow({
  balance,
  portfolio: { baseCurrency },
  isCurrent,
}: AssetListProps & { balance: BalanceResponse }) {
  const navigation = useAppNavigation();
  const { assetCode, dailyChangePct } = balance;
  const isBaseCurrency = assetCode === baseCurrency;
  const isStale = !isBaseCurrency && (balance.priceStale || !isCurrent);
  const value = getDisplayedValue(balance);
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
      subtitle={isBaseCurrency ? assetCode : quantity}
      trailing={
        <>
          {value ? (
            <AmountText
              amount={value}
              code={baseCurrency}
              color={isStale ? "textMuted" : "text"}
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
