import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { VStack, HStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useProfile } from "@/hooks/useProfile";

export function DocumentChecklist() {
  const { legalName } = useProfile();
  const requirements = [
    `It’s in the name of ${legalName}`,
    "It’s sharp, and all four corners show",
    "It hasn’t expired",
  ];

  return (
    <Card gap="md">
      <Text role="heading" variant="bodyStrong">
        Check before you send it
      </Text>
      {requirements.map((requirement) => (
        <HStack key={requirement} gap="sm" align="flex-start">
          <Icon name="checkCircle" size={20} color="success" />
          <VStack flex={1}>
            <Text variant="caption">{requirement}</Text>
          </VStack>
        </HStack>
      ))}
    </Card>
  );
}
