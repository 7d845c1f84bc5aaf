import { useAnnouncement } from "@/hooks/useAnnouncement";

import { Card } from "./Card";
import { Icon } from "./Icon";
import { VStack, HStack } from "./Stack";
import { Text } from "./Text";

/** The name that a lookup found for an account, meter or smartcard number. */
export function VerifiedName({ label, name }: { label: string; name: string }) {
  useAnnouncement(`${label}: ${name}`);
  return (
    <Card background="successBackground">
      <HStack gap="sm" align="flex-start">
        <Icon name="checkCircle" size={20} color="success" />
        <VStack flex={1}>
          <Text variant="caption" color="success">
            {label}
          </Text>
          <Text variant="bodyStrong" color="success">
            {name}
          </Text>
        </VStack>
      </HStack>
    </Card>
  );
}
