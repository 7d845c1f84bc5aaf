import { useValidateNewPinMutation } from "@canji/api-client";
import { useState } from "react";

import { useSubmission } from "@/hooks/useSubmission";
import { describeError } from "@/utils/describeError";

import { PinStep, type PinStepText } from "./PinStep";

type NewPinEntryProps = PinStepText & {
  /** Called once both entries match. Can reject with the API error. */
  onSubmit: (newPin: string) => unknown;
};

/** A screen that takes a new PIN twice. */
export function NewPinEntry({ onSubmit, ...firstStep }: NewPinEntryProps) {
  const [firstEntry, setFirstEntry] = useState<string>();
  const [isMismatched, setIsMismatched] = useState(false);
  const [validateNewPin] = useValidateNewPinMutation();
  const { submitAction, isSubmitting, error } = useSubmission(handleEntry);

  async function handleEntry(newPin: string) {
    setIsMismatched(false);
    if (firstEntry === undefined) {
      await validateNewPin({ newPinRequest: { newPin } }).unwrap();
      setFirstEntry(newPin);
    } else if (newPin === firstEntry) {
      await onSubmit(newPin);
    } else {
      setFirstEntry(undefined);
      setIsMismatched(true);
    }
  }

  const secondStep = {
    header: { ...firstStep.header, onBack: () => setFirstEntry(undefined) },
    title: "Enter it again",
    message: "Once more, so we know it’s right.",
  };

  return (
    <PinStep
      {...(firstEntry === undefined ? firstStep : secondStep)}
      error={
        isMismatched
          ? "Those PINs didn’t match. Start again."
          : error && describeError(error)
      }
      isSubmitting={isSubmitting}
      onComplete={submitAction}
    />
  );
}
