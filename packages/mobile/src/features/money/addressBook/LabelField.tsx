import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import * as z from "zod/mini";

import { FormTextField } from "@/components/FormTextField";
import { MAX_LABEL_LENGTH } from "@/utils/inputLimits";

const labelSchema = z.object({
  label: z
    .string()
    .check(z.trim(), z.minLength(1, "Give this address a name.")),
});

export function useLabelForm(label: string) {
  return useForm({
    resolver: zodResolver(labelSchema),
    defaultValues: { label },
  });
}

export function LabelField({
  control,
}: Pick<ReturnType<typeof useLabelForm>, "control">) {
  return (
    <FormTextField
      control={control}
      name="label"
      label="Name"
      placeholder="Like “Emeka” or “My Ledger”"
      maxLength={MAX_LABEL_LENGTH}
      autoCapitalize="words"
      autoComplete="off"
      enterKeyHint="done"
    />
  );
}
