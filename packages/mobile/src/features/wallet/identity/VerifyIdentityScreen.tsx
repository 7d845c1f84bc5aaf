import {
  toApiError,
  useVerifyIdentityMutation,
  type ApiErrorCode,
} from "@canji/api-client";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { Banner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { DiscardChangesSheet } from "@/components/DiscardChangesSheet";
import { Screen } from "@/components/Screen";
import { PaymentErrorBanner } from "@/features/money/payments/PaymentErrorBanner";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useProfile } from "@/hooks/useProfile";
import { describeError } from "@/utils/describeError";

import { TierOutcome } from "./TierOutcome";
import { VerificationFields } from "./VerificationFields";
import {
  verificationSchema,
  type VerificationInput,
  type VerificationOutput,
} from "./verificationForm";

const INITIAL_VALUES: VerificationInput = {
  legalName: "",
  dateOfBirth: "",
  idType: "bvn",
  idNumber: "",
};

const FIELD_BY_ERROR_CODE: Partial<
  Record<ApiErrorCode, keyof VerificationInput>
> = {
  underage: "dateOfBirth",
  identity_mismatch: "idNumber",
  identity_taken: "idNumber",
};

export function VerifyIdentityScreen() {
  const isOnline = useIsOnline();
  const { kycTier } = useProfile();
  const [verifyIdentity, { error, isLoading, isSuccess }] =
    useVerifyIdentityMutation();
  const form = useForm({
    resolver: zodResolver(verificationSchema),
    defaultValues: INITIAL_VALUES,
  });

  async function submitClaim(identityVerificationRequest: VerificationOutput) {
    const result = await verifyIdentity({ identityVerificationRequest });
    const fieldName = findErrorField(result.error);
    if (fieldName) {
      form.setError(
        fieldName,
        { message: describeError(result.error) },
        { shouldFocus: true },
      );
    }
  }

  // The profile reloads after every attempt, so it also shows a success whose reply was lost.
  if (isSuccess || kycTier > 0) {
    return (
      <TierOutcome
        kycTier={1}
        symbol="success"
        title="You’re verified"
        message="Your daily limit is higher, and you can now apply for a loan."
      />
    );
  }
  return (
    <Screen
      title="Verify your identity"
      footer={
        <>
          <OfflineBanner message="You can verify when you reconnect." />
          {isOnline && !findErrorField(error) && (
            <PaymentErrorBanner error={error} />
          )}
          <Button
            label="Verify"
            disabled={!isOnline}
            isLoading={isLoading}
            onPress={form.handleSubmit(submitClaim)}
          />
        </>
      }
    >
      <VerificationFields form={form} />
      <Banner
        tone="info"
        icon="lock"
        message="We can’t access your bank and never store the full number. Our partner bank uses it to issue your account number."
      />
      <DiscardChangesSheet hasChanges={form.formState.isDirty} />
    </Screen>
  );
}

function findErrorField(error: unknown) {
  return FIELD_BY_ERROR_CODE[toApiError(error).code];
}
