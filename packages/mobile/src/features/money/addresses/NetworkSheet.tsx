import type { AssetNetworkResponse, Network } from "@canji/api-client";
import { useState, type PropsWithChildren } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { OptionCard } from "@/components/OptionCard";
import { Sheet } from "@/components/Sheet";
import { VStack } from "@/components/Stack";
import { StatusTag } from "@/components/StatusTag";
import { Text } from "@/components/Text";
import { spacing } from "@/theme";
import { formatCount, joinParts } from "@/utils/formatText";

import { formatTokenStandard } from "./coins";
import { NetworkIcon } from "./NetworkIcon";

type NetworkChoiceProps = PropsWithChildren<{
  networks: AssetNetworkResponse[];
  value: Network | undefined;
  description: string;
  confirmLabel: string;
  onSelect: (network: Network) => void;
}>;

type NetworkSheetProps = NetworkChoiceProps & {
  isOpen: boolean;
  onClose: () => void;
};

/** No network is preselected, because the wrong one loses the coins. `children` go above the button. */
export function NetworkSheet({
  isOpen,
  onClose,
  onSelect,
  ...choiceProps
}: NetworkSheetProps) {
  return (
    <Sheet title="Which network?" isOpen={isOpen} onClose={onClose}>
      <NetworkChoice
        {...choiceProps}
        onSelect={(network) => {
          onClose();
          onSelect(network);
        }}
      />
    </Sheet>
  );
}

/** The list mounts each time that the sheet opens, which discards an unconfirmed choice. */
function NetworkChoice({
  networks,
  value,
  description,
  confirmLabel,
  onSelect,
  children,
}: NetworkChoiceProps) {
  const [choice, setChoice] = useState(value);
  return (
    <>
      <Text variant="caption" color="textMuted" style={styles.description}>
        {description}
      </Text>
      <VStack role="radiogroup" gap="sm">
        {networks.map((option) => (
          <OptionCard
            key={option.network}
            leading={<NetworkIcon network={option.network} />}
            title={option.name}
            subtitle={joinParts(
              formatTokenStandard(option),
              option.enabled
                ? `about ${formatCount(option.arrivalMinutes, "minute")}`
                : null,
            )}
            trailing={
              option.enabled ? undefined : (
                <StatusTag label="Paused" tone="warning" />
              )
            }
            isChecked={option.network === choice}
            disabled={!option.enabled}
            onPress={() => setChoice(option.network)}
          />
        ))}
      </VStack>
      {children}
      <Button
        label={confirmLabel}
        disabled={choice === undefined}
        onPress={() => choice && onSelect(choice)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  description: { marginTop: -spacing.sm, marginBottom: spacing.xs },
});
