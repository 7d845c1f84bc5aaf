import type { AssetCode } from "@canji/api-client";

import { Banner } from "@/components/Banner";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { getAssetName } from "@/utils/currencies";

/** Guides a user who came here short of an asset that a bank transfer does not add. */
export function OtherAssetBanner({
  assetCode,
}: {
  assetCode: Exclude<AssetCode, "NGN">;
}) {
  const navigation = useAppNavigation();
  const assetName = assetCode === "USD" ? "dollars" : getAssetName(assetCode);
  return (
    <Banner
      tone="info"
      title={`Need more ${assetName}?`}
      message="Send Naira to the account below, then swap it."
      action={{
        label: `Receive ${assetName} instead`,
        onPress: () =>
          assetCode === "USD"
            ? navigation.navigate("Remittance")
            : navigation.navigate("Receive", { assetCode }),
      }}
    />
  );
}
