import type { PropsWithChildren } from "react";

import { VStack, HStack } from "./Stack";
import { Text } from "./Text";
import { TextButton } from "./TextButton";

type SectionProps = {
  title: string;
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
};

export function Section({
  title,
  action,
  children,
}: PropsWithChildren<SectionProps>) {
  return (
    <VStack gap="xs">
      <HStack justify="space-between" gap="md" wraps>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {action && <TextButton {...action} align="flex-end" />}
      </HStack>
      <VStack>{children}</VStack>
    </VStack>
  );
}
