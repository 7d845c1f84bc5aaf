import {
  hasErrorCode,
  useOpenVirtualAccountMutation,
  type IdentityRecordResponse,
} from "@canji/api-client";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import * as z from "zod/mini";

import { Banner, ErrorBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { FormTextField } from "@/components/FormTextField";
import { useIsOnline } from "@/hooks/useIsOnline";
import { ID_NUMBER_LENGTH, idNumberSchema } from "@/utils/idNumber";

const formSchema = z.object({ idNumber: idNumberSchema });

/** Passes the number that the user was verified with to the bank. */
export function IdNumberForm({ record }: { record: IdentityRecordResponse }) {
  const isOnline = useIsOnline();
  const [openAccount, { data, error, isLoading }] =
    useOpenVirtualAccountMutation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { idNumber: "" },
  });
  const idName = record.idType.toUpperCase();

  const submitNumber = handleSubmit(async (virtualAccountRequest) => {
    const result = await openAccount({ virtualAccountRequest });
    if (hasErrorCode(result.error, "identity_mismatch")) {
      setError("idNumber", {
        message: `That isn’t the ${idName} you verified with.`,
      });
    }
  });

  return (
    <>
      <FormTextField
        control={control}
        name="idNumber"
        label={`${idName} ending in ${record.idNumberLastDigits}`}
        placeholder={`${ID_NUMBER_LENGTH} digits`}
        autoComplete="off"
        inputMode="numeric"
        enterKeyHint="done"
        onSubmitEditing={() => void submitNumber()}
      />
      {!hasErrorCode(error, "identity_mismatch") && (
        <ErrorBanner error={error} />
      )}
      {data?.status === "identity_required" && (
        <Banner
          tone="danger"
          message={`The bank didn’t accept your ${idName}. Contact support, and use USSD meanwhile.`}
        />
      )}
      <Button
        label="Get my account number"
        disabled={!isOnline}
        isLoading={isLoading}
        onPress={submitNumber}
      />
    </>
  );
}
