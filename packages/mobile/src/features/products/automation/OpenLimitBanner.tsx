import { Banner } from "@/components/Banner";
import { useAppNavigation } from "@/hooks/useAppNavigation";

type OpenLimitBannerProps = {
  maxOpenCount: number;
  noun: "orders" | "repeats";
};

export function OpenLimitBanner({ maxOpenCount, noun }: OpenLimitBannerProps) {
  const navigation = useAppNavigation();
  return (
    <Banner
      tone="danger"
      message={`You can have ${maxOpenCount} ${noun} at a time.`}
      action={{
        label: "Stop one",
        onPress: () => navigation.navigate("ComingUp"),
      }}
    />
  );
}
