import { Banner } from "@/components/Banner";

export function ReviewPeriodBanner() {
  return (
    <Banner
      tone="info"
      icon="shield"
      message="To keep your money safe, we review payments out of your wallet for 24 hours after this change."
    />
  );
}
