import { IconButton } from "@/components/IconButton";
import { useAppNavigation } from "@/hooks/useAppNavigation";

export function NotificationBell() {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="bell"
      label="Notifications"
      color="white"
      background="headerRaised"
      onPress={() => navigation.navigate("Notifications")}
    />
  );
}
