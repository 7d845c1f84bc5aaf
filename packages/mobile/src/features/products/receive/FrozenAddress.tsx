import type { Network } from "@canji/api-client";

import type { ButtonProps } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { TextButton } from "@/components/TextButton";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { getNetworkName } from "@/utils/currencies";
import { describeError } from "@/utils/describeError";

type FrozenAddressProps = { network: Network; action?: ButtonProps };

export function FrozenAddress({ network, action }: FrozenAddressProps) {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      symbol="lock"
      title={`Your ${getNetworkName(network)} address is frozen`}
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
