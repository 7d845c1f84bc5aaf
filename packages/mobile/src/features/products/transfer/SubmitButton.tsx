import type { ScheduledTransfer } from "@canji/api-client";

import { Button } from "@/components/Button";
import { ReviewRepeatButton } from "@/features/products/automation/ReviewRepeatButton";

import type { TransferForm } from "./useTransferForm";

type SubmitButtonProps = { form: TransferForm; onReview: () => void };

export function SubmitButton({ form, onReview }: SubmitButtonProps) {
  if (form.mode === "request") {
    return (
      <Button
        label={form.isLink ? "Create link" : "Send request"}
        disabled={!form.isValid}
        isLoading={form.request.isLoading}
        onPress={form.request.createRequest}
      />
    );
  }
  return form.timing?.kind === "repeat" ? (
    <ReviewRepeatButton
      recurrence={form.timing.recurrence}
      payment={buildScheduledTransfer(form)}
    />
  ) : (
    <Button
      label="Review payment"
      disabled={!form.isValid}
      onPress={onReview}
    />
  );
}

function buildScheduledTransfer({
  isValid,
  lookup: { recipient },
  entry: { assetCode, amount },
  note,
}: TransferForm): ScheduledTransfer | undefined {
  return isValid && recipient
    ? {
        kind: "transfer",
        recipientPhone: recipient.phone,
        recipientName: recipient.displayName,
        assetCode,
        amount,
        note,
      }
    : undefined;
}
