import type { TransactionSummary } from "@canji/api-client";

import { Card } from "@/components/Card";
import { DetailRow } from "@/components/DetailList";
import { ProgressBar } from "@/components/ProgressBar";

/** Shows only for a pending coin deposit. */
export function ConfirmationProgress({
  transaction: { details, status },
}: {
  transaction: TransactionSummary;
}) {
  if (
    status !== "pending" ||
    details.kind !== "chain" ||
    details.confirmationCount === null
  ) {
    return null;
  }
  const { confirmationCount: count, requiredConfirmationCount: requiredCount } =
    details;

  return (
    <Card isOutlined gap="sm">
      <DetailRow
        label="Confirmations"
        value={
          requiredCount === null
            ? `${count}, not final yet`
            : `${count} of ${requiredCount}`
        }
      />
      {requiredCount !== null && (
        <ProgressBar label="Confirmations" fraction={count / requiredCount} />
      )}
    </Card>
  );
}
