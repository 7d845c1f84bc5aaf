import type { ButtonProps } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { TextButton } from "@/components/TextButton";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { describeError } from "@/utils/describeError";

export function FrozenAddress({ action }: { action?: ButtonProps }) {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      symbol="lock"
      title="This address is frozen"
      message={describeError({ code: "address_frozen", details: {} })}
      action={action}
    >
      <TextButton
        label="Contact support"
        onPress={() =>
          navigation.navigate("NewTicket", {
            subject: "My Tether address is frozen",
          })
        }
      />
    </EmptyState>
  );
}
