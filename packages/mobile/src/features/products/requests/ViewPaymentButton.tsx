import { Button } from "@/components/Button";
import { useAppNavigation } from "@/hooks/useAppNavigation";

export function ViewPaymentButton({
  transactionId,
}: {
  transactionId: string | null;
}) {
  const navigation = useAppNavigation();
  return transactionId === null ? null : (
    <Button
      label="View payment"
      onPress={() => navigation.navigate("Transaction", { transactionId })}
    />
  );
}
