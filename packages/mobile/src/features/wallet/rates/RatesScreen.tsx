import type { RateResponse } from "@canji/api-client";

import { AssetIcon } from "@/components/AssetIcon";
import { OfflineBanner } from "@/components/Banner";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { HStack, VStack } from "@/components/Stack";
import { StatusTag } from "@/components/StatusTag";
import { Text } from "@/components/Text";
import { getChangeColor } from "@/features/wallet/assets/changeColor";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { formatPercent } from "@/utils/formatAmount";

import { getRateName, RateText } from "./RateText";
import { useRates } from "./useRates";

export function RatesScreen() {
  const query = useRates();

  return (
    <Screen title="Rates" onRefresh={query.refetch}>
      <OfflineBanner />
      <Text color="textMuted">
        What you pay to buy and what you get when you sell, with our fee
        included.
      </Text>
      <QueryView query={query} subject="the rates">
        {(rates) => (
          <VStack>
            {rates.map((rate) => (
              <RateRow
                key={rate.assetCode}
                rate={rate}
                isStale={rate.priceStale || !query.isCurrent}
              />
            ))}
          </VStack>
        )}
      </QueryView>
    </Screen>
  );
}

function RateRow({ rate, isStale }: { rate: RateResponse; isStale: boolean }) {
  const navigation = useAppNavigation();
  const { assetCode } = rate;
  const sides = [
    { label: "Buy", unitPrice: rate.buyPrice },
    { label: "Sell", unitPrice: rate.sellPrice },
  ];

  return (
    <ListRow
      leading={<AssetIcon code={assetCode} />}
      title={getRateName(rate)}
      subtitle={isStale ? "Price delayed" : <DailyChange rate={rate} />}
      trailing={
        rate.enabled ? (
          <VStack>
            {sides.map(({ label, unitPrice }) => (
              <HStack key={label} justify="space-between" gap="sm">
                <Text variant="caption" color="textMuted">
                  {label}
                </Text>
                <RateText
                  rate={rate}
                  unitPrice={unitPrice}
                  isStale={isStale}
                  variant="labelStrong"
                />
              </HStack>
            ))}
          </VStack>
        ) : (
          <StatusTag label="Trading paused" tone="warning" />
        )
      }
      onPress={() => navigation.navigate("Asset", { assetCode })}
    />
  );
}

function DailyChange({
  rate: { assetCode, dailyChangePct },
}: {
  rate: RateResponse;
}) {
  if (dailyChangePct === null) {
    return assetCode;
  }
  return (
    <>
      <Text variant="caption" color={getChangeColor(dailyChangePct)}>
        {formatPercent(dailyChangePct, { isSigned: true })}
      </Text>
      {" in 24h"}
    </>
  );
}
