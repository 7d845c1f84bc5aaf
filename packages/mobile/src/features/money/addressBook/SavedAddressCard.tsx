import type { AddressBookEntryResponse } from "@canji/api-client";

import { AssetIcon } from "@/components/AssetIcon";
import { Card } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { VStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { AddressText } from "@/features/money/addresses/AddressText";
import { useCopyText } from "@/hooks/useCopyText";
import { getNetworkName } from "@/utils/currencies";

export function SavedAddressCard({
  entry: { assetCode, network, address },
}: {
  entry: AddressBookEntryResponse;
}) {
  const copyText = useCopyText();
  return (
    <Card background="accentBackground" hasMotif>
      <VStack align="center" gap="md">
        <AssetIcon code={assetCode} size={56} />
        <VStack gap="xs">
          <Text variant="label" color="textMuted" align="center">
            {`${assetCode} on the ${getNetworkName(network)} network`}
          </Text>
          <AddressText address={address} align="center" />
        </VStack>
        <Chip
          label="Copy address"
          icon="copy"
          background="surfaceRaised"
          onPress={() => copyText("Address", address)}
        />
      </VStack>
    </Card>
  );
}
