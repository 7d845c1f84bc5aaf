import { useWatch, type UseFormReturn } from "react-hook-form";

import { FormDateField } from "@/components/FormDateField";
import { FormTextField } from "@/components/FormTextField";
import { SegmentedControl } from "@/components/SegmentedControl";
import { ID_NUMBER_LENGTH } from "@/utils/idNumber";

import type { VerificationInput, VerificationOutput } from "./verificationForm";

const ID_TYPE_SEGMENTS = [
  { value: "bvn", label: "BVN" },
  { value: "nin", label: "NIN" },
] as const;

const ID_NUMBER_TEXTS = {
  bvn: {
    label: "Bank Verification Number",
    helperText: "Dial *565*0# from your linked SIM to get it.",
  },
  nin: {
    label: "National Identification Number",
    helperText: "Dial *346# from your linked SIM to get it.",
  },
};

type VerificationFieldsProps = {
  form: UseFormReturn<VerificationInput, unknown, VerificationOutput>;
};

export function VerificationFields({ form }: VerificationFieldsProps) {
  const { control, setValue, setFocus } = form;
  const idType = useWatch({ control, name: "idType" });

  return (
    <>
      <SegmentedControl
        segments={ID_TYPE_SEGMENTS}
        value={idType}
        onChange={(value) => setValue("idType", value)}
      />
      <FormTextField
        {...ID_NUMBER_TEXTS[idType]}
        control={control}
        name="idNumber"
        placeholder={`${ID_NUMBER_LENGTH} digits`}
        autoComplete="off"
        inputMode="numeric"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("legalName")}
      />
      <FormTextField
        control={control}
        name="legalName"
        label="Full name"
        placeholder={`As it is on your ${idType.toUpperCase()}`}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("dateOfBirth")}
      />
      <FormDateField
        control={control}
        name="dateOfBirth"
        label="Date of birth"
        enterKeyHint="done"
      />
    </>
  );
}
