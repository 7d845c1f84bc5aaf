import type { TransactionSummary } from "@canji/api-client";
import type { PropsWithChildren } from "react";

import { Card } from "@/components/Card";
import { DetailRow } from "@/components/DetailList";
import { ProgressBar } from "@/components/ProgressBar";

/** Shows only for a pending coin deposit. `children` go above the count. */
export function ConfirmationProgress({
  transaction: { details, status },
  children,
}: PropsWithChildren<{ transaction: TransactionSummary }>) {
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
      {children}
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
