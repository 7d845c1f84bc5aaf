import { useValidateNewPinMutation } from "@canji/api-client";
import { useState } from "react";

import { useSubmission } from "@/hooks/useSubmission";
import { describeError } from "@/utils/describeError";

import { PinStep, type PinStepText } from "./PinStep";

type NewPinEntryProps = PinStepText & {
  /** The new PIN must differ from this one. */
  currentPin?: string;
  /** Called once both entries match. Can reject with the API error. */
  onSubmit: (newPin: string) => unknown;
};

/** A screen that takes a new PIN twice. */
export function NewPinEntry({
  currentPin,
  onSubmit,
  ...firstStep
}: NewPinEntryProps) {
  const [firstEntry, setFirstEntry] = useState<string>();
  const [entryError, setEntryError] = useState<string>();
  const [validateNewPin] = useValidateNewPinMutation();
  const { submitAction, isSubmitting, error } = useSubmission(handleEntry);

  async function handleEntry(newPin: string) {
    setEntryError(undefined);
    if (firstEntry === undefined && newPin === currentPin) {
      setEntryError(describeError({ code: "pin_unchanged", details: {} }));
    } else if (firstEntry === undefined) {
      await validateNewPin({ newPinRequest: { newPin } }).unwrap();
      setFirstEntry(newPin);
    } else if (newPin === firstEntry) {
      await onSubmit(newPin);
    } else {
      setFirstEntry(undefined);
      setEntryError("Those PINs didn’t match. Start again.");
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
      error={entryError ?? (error && describeError(error))}
      isSubmitting={isSubmitting}
      onComplete={submitAction}
    />
  );
}
