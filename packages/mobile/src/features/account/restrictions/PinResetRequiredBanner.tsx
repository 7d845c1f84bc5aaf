import { Banner } from "@/components/Banner";
import { useAppNavigation } from "@/hooks/useAppNavigation";

export function PinResetRequiredBanner() {
  const navigation = useAppNavigation();
  return (
    <Banner
      tone="warning"
      icon="keypad"
      title="You need a new PIN."
      message="To protect you, support turned off your old one."
      action={{
        label: "Reset PIN",
        onPress: () => navigation.navigate("ForgotPin"),
      }}
    />
  );
}
