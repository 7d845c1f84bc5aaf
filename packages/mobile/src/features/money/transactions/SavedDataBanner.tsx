import { Banner, OfflineBanner } from "@/components/Banner";
import { useIsOnline } from "@/hooks/useIsOnline";

type SavedDataBannerProps = { message: string; onRetry: () => unknown };

/** Says why a screen shows the offline cache. A phone with no data bundle still counts as online. */
export function SavedDataBanner({ message, onRetry }: SavedDataBannerProps) {
  return useIsOnline() ? (
    <Banner
      tone="warning"
      icon="wifiOff"
      title="We can’t reach Canji."
      message={message}
      action={{ label: "Try again", onPress: onRetry }}
    />
  ) : (
    <OfflineBanner message={message} />
  );
}
