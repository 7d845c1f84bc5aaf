import { Banner } from "@/components/Banner";
import { useAppNavigation } from "@/hooks/useAppNavigation";

export function FrozenAccountBanner() {
  const navigation = useAppNavigation();
  return (
    <Banner
      tone="danger"
      icon="lock"
      title="Your account is frozen."
      message="You can receive money but not spend it."
      action={{
        label: "Contact support",
        onPress: () => navigation.navigate("NewTicket"),
      }}
    />
  );
}
