import type { AssetCode } from "@canji/api-client";

import { Banner } from "@/components/Banner";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { ASSET_NAMES } from "@/utils/currencies";

export function InsufficientFundsBanner({
  assetCode,
}: {
  assetCode: AssetCode;
}) {
  const navigation = useAppNavigation();
  return (
    <Banner
      tone="danger"
      message={`That’s more than your ${ASSET_NAMES[assetCode]} balance.`}
      action={{
        label: "Fund wallet",
        onPress: () => navigation.navigate("Fund", { assetCode }),
      }}
    />
  );
}
