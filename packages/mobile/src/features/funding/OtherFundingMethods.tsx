import type { AssetCode } from "@canji/api-client";

import { IconBadge } from "@/components/Badge";
import { Banner } from "@/components/Banner";
import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { ASSET_NAMES } from "@/utils/currencies";

export function OtherFundingMethods() {
  const navigation = useAppNavigation();
  return (
    <Section title="Other ways to add money">
      <ListRow
        leading={<IconBadge icon="receive" />}
        title="Receive coins"
        subtitle="From any wallet or exchange"
        hasChevron
        onPress={() => navigation.navigate("Receive")}
      />
      <ListRow
        leading={<IconBadge icon="globe" />}
        title="Get dollars from abroad"
        subtitle="From anyone with PayPal"
        hasChevron
        onPress={() => navigation.navigate("Remittance")}
      />
    </Section>
  );
}

/** For a user who came here short of an asset that a bank transfer does not add. */
export function OtherAssetBanner({
  assetCode,
}: {
  assetCode: Exclude<AssetCode, "NGN">;
}) {
  const navigation = useAppNavigation();
  const assetName = assetCode === "USD" ? "dollars" : ASSET_NAMES[assetCode];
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
