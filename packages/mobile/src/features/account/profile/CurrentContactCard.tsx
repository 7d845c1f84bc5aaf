import { Card } from "@/components/Card";
import { Text } from "@/components/Text";

export function CurrentContactCard({
  label,
  value,
}: {
  label: string;
  value: string;
}) {
  return (
    <Card isOutlined gap="xs">
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      <Text variant="bodyStrong">{value}</Text>
    </Card>
  );
}
