import type { ParsedAddressResponse } from "@canji/api-client";
import { StyleSheet } from "react-native";

import { Banner, ErrorBanner } from "@/components/Banner";
import { Icon } from "@/components/Icon";
import { HStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { getNetworkName } from "@/utils/currencies";

import { LookalikeWarning } from "./LookalikeWarning";
import type { Destination } from "./useDestination";

export function AddressCheckOutcome({
  destination,
}: {
  destination: Destination;
}) {
  const { result, requestError, retryCheck } = destination.check;
  if (!result) {
    return <ErrorBanner error={requestError} onRetry={retryCheck} />;
  }
  if (result.lookalikeAddress !== null) {
    return (
      <LookalikeWarning
        result={result}
        knownAddress={result.lookalikeAddress}
        isAcknowledged={destination.isAcknowledged}
        onAcknowledge={destination.setIsAcknowledged}
      />
    );
  }
  if (!result.isKnown && !result.hasChecksum) {
    return (
      <Banner
        tone="warning"
        message="We can’t detect typos in this address, because its letters are all one case. Check every character."
      />
    );
  }
  return <AcceptedCaption message={describeAcceptedAddress(result)} />;
}

function describeAcceptedAddress({
  savedLabel,
  wasPaid,
  network,
}: ParsedAddressResponse): string {
  if (savedLabel !== null) {
    return `Saved as “${savedLabel}”`;
  }
  if (wasPaid) {
    return "You’ve paid this address before";
  }
  return network === null
    ? "Valid address"
    : `Valid ${getNetworkName(network)} address`;
}

function AcceptedCaption({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <HStack gap="xs">
      <Icon name="checkCircle" size={16} color="success" />
      <Text
        variant="caption"
        color="success"
        numberOfLines={1}
        style={styles.caption}
      >
        {message}
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({
  caption: { flex: 1 },
});
