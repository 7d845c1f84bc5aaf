import type { ParsedAddressResponse } from "@canji/api-client";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { ToggleRow } from "@/components/Menu";
import { HStack, VStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { radii, spacing } from "@/theme";

import { AddressText } from "./AddressText";

type LookalikeWarningProps = {
  result: ParsedAddressResponse;
  knownAddress: string;
  isAcknowledged: boolean;
  onAcknowledge: (isAcknowledged: boolean) => void;
};

export function LookalikeWarning({
  result,
  knownAddress,
  isAcknowledged,
  onAcknowledge,
}: LookalikeWarningProps) {
  const { address, lookalikeLabel } = result;
  const title = describeLookalike(result);
  useAnnouncement(title);

  return (
    <Card background="warningBackground" style={styles.card}>
      <HStack align="flex-start" gap="sm">
        <Icon name="alertTriangle" size={20} color="warning" />
        <Text variant="caption" color="warning" style={styles.message}>
          <Text variant="labelStrong" color="warning">{`${title} `}</Text>
          It may be a typo or a scammer’s look-alike.
        </Text>
      </HStack>
      <Card background="background" gap="sm" style={styles.comparison}>
        <ComparedAddress
          label="You entered"
          address={address}
          other={knownAddress}
        />
        <ComparedAddress
          label={lookalikeLabel === null ? "You paid before" : "You saved"}
          address={knownAddress}
          other={address}
        />
      </Card>
      <ToggleRow
        label="I mean the new address"
        value={isAcknowledged}
        onChange={onAcknowledge}
      />
    </Card>
  );
}

export function describeLookalike({ lookalikeLabel }: ParsedAddressResponse) {
  return lookalikeLabel === null
    ? "This isn’t the address you paid before."
    : `This isn’t “${lookalikeLabel}”.`;
}

type ComparedAddressProps = { label: string; address: string; other: string };

function ComparedAddress({ label, address, other }: ComparedAddressProps) {
  return (
    <VStack>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <AddressText address={address} comparedAddress={other} />
    </VStack>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    paddingBottom: spacing.xs,
    borderRadius: radii.field,
  },
  message: { flex: 1 },
  comparison: {
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    padding: spacing.md,
    borderRadius: spacing.md,
  },
});
