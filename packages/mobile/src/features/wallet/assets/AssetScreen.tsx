import { AssetIcon } from "@/components/AssetIcon";
import { ErrorBanner, OfflineBanner } from "@/components/Banner";
import { IconButton } from "@/components/IconButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { HStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { AssetInstructions } from "@/features/products/automation/AssetInstructions";
import { useIsOnline } from "@/hooks/useIsOnline";
import { getBalance, usePortfolio } from "@/hooks/usePortfolio";
import type { ScreenProps } from "@/routes";
import { maxFontScales } from "@/theme";
import { getAssetName } from "@/utils/currencies";

import { AssetActivity } from "./AssetActivity";
import { BalanceCard, PositionCard } from "./BalanceCard";
import { PriceOverview } from "./PriceOverview";
import { QuickActions } from "./QuickActions";

export function AssetScreen({ navigation, route }: ScreenProps<"Asset">) {
  const { assetCode } = route.params;
  const isOnline = useIsOnline();
  const query = usePortfolio();
  const isCurrent = isOnline && !query.error;
  const isTradedForNaira = assetCode !== "NGN";

  return (
    <Screen
      title={
        <HStack gap="sm">
          <AssetIcon code={assetCode} size={26} />
          <Text
            role="heading"
            variant="button"
            maxFontSizeMultiplier={maxFontScales.inline}
          >
            {getAssetName(assetCode)}
          </Text>
        </HStack>
      }
      headerAction={
        isTradedForNaira && (
          <IconButton
            icon="bell"
            label="Set a price alert"
            onPress={() => navigation.navigate("NewPriceAlert", { assetCode })}
          />
        )
      }
      gap="xl"
      onRefresh={query.refetch}
    >
      <OfflineBanner updatedAt={query.updatedAt} />
      {isOnline && query.data && (
        <ErrorBanner error={query.error} onRetry={query.refetch} />
      )}
      <QueryView query={query} subject="this asset">
        {(portfolio) => {
          const balanceProps = {
            balance: getBalance(portfolio, assetCode),
            baseCurrency: portfolio.baseCurrency,
          };
          const hasPrice = assetCode !== portfolio.baseCurrency;
          return (
            <>
              {hasPrice ? (
                <PriceOverview {...balanceProps} />
              ) : (
                <BalanceCard balance={balanceProps.balance} />
              )}
              <QuickActions assetCode={assetCode} disabled={!isCurrent} />
              {hasPrice && <PositionCard {...balanceProps} />}
              {isTradedForNaira && <AssetInstructions assetCode={assetCode} />}
              <AssetActivity assetCode={assetCode} disabled={!isCurrent} />
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
