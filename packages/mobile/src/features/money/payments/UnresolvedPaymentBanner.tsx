import { Banner } from "@/components/Banner";
import { useAppNavigation } from "@/hooks/useAppNavigation";

export function UnresolvedPaymentBanner() {
  const navigation = useAppNavigation();
  return (
    <Banner
      tone="warning"
      icon="clock"
      message="We don’t know yet whether your last payment went through."
      action={{
        label: "Check it now",
        onPress: () => navigation.navigate("CheckingPayment"),
      }}
    />
  );
}
