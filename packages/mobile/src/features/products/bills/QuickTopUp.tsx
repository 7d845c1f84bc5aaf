import { Card } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { HStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { formatCustomerRef } from "@/features/money/transactions/billLabels";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useProfile } from "@/hooks/useProfile";
import { formatNaira } from "@/utils/formatAmount";

import { parseCustomerRef } from "./billForm";

const AMOUNTS = ["200", "500", "1000", "2000"];

/** Opens the airtime form for the user's own number. Renders nothing for a foreign number. */
export function QuickTopUp({ disabled }: { disabled: boolean }) {
  const navigation = useAppNavigation();
  const phone = parseCustomerRef("airtime", useProfile().phone);
  if (phone === null) {
    return null;
  }
  const customerRef = formatCustomerRef({
    category: "airtime",
    customerRef: phone,
  });

  return (
    <Card gap="md">
      <HStack justify="space-between" gap="xs" wraps>
        <Text role="heading" variant="bodyStrong">
          Top up my line
        </Text>
        <Text variant="caption" color="textMuted">
          {customerRef}
        </Text>
      </HStack>
      <HStack gap="sm">
        {AMOUNTS.map((amount) => (
          <Chip
            key={amount}
            label={formatNaira(amount)}
            accessibilityLabel={`Top up ${formatNaira(amount)}`}
            background="surfaceRaised"
            fillsRow
            disabled={disabled}
            onPress={() =>
              navigation.navigate("PayBill", {
                category: "airtime",
                initialValues: { customerRef, amount },
              })
            }
          />
        ))}
      </HStack>
    </Card>
  );
}
