import { HStack, VStack } from "@/components/Stack";
import { Text } from "@/components/Text";

/** Shows `narration` on one line, so that a long one leaves room for the PIN pad. */
export function NarrationRow({ narration }: { narration?: string | null }) {
  return narration ? (
    <HStack gap="md">
      <Text variant="caption" color="textMuted">
        Narration
      </Text>
      <VStack flex={1}>
        <Text variant="label" align="right" numberOfLines={1}>
          {narration}
        </Text>
      </VStack>
    </HStack>
  ) : null;
}
