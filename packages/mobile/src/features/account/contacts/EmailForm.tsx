import { zodResolver } from "@hookform/resolvers/zod";
import type { PropsWithChildren, ReactNode } from "react";
import { useForm } from "react-hook-form";

import { ErrorBanner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { DiscardChangesSheet } from "@/components/DiscardChangesSheet";
import { FormTextField } from "@/components/FormTextField";
import { Screen } from "@/components/Screen";
import type { ScreenHeaderProps } from "@/components/ScreenHeader";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useSubmission } from "@/hooks/useSubmission";

import { describeContactError, emailSchema } from "./contactSchemas";
import { EMAIL_INPUT_PROPS } from "./emailInputProps";

type EmailFormProps = {
  header: ScreenHeaderProps;
  label: string;
  helperText?: string;
  /** Follows the field. */
  notice?: ReactNode;
  submitLabel: string;
  confirmsDiscard?: boolean;
  /** Receives a trimmed, lower-case address. Can reject with the API error. */
  onSubmit: (values: { email: string }) => unknown;
};

/** A screen that takes one e-mail address. `children` precedes the field. */
export function EmailForm({
  header,
  notice,
  submitLabel,
  confirmsDiscard,
  onSubmit,
  children,
  ...fieldProps
}: PropsWithChildren<EmailFormProps>) {
  const isOnline = useIsOnline();
  const { submitAction, isSubmitting, error, clearError } =
    useSubmission(onSubmit);
  const {
    control,
    handleSubmit,
    formState: { isDirty, isSubmitSuccessful },
  } = useForm({
    resolver: zodResolver(emailSchema),
    defaultValues: { email: "" },
  });
  const submitForm = handleSubmit((values) => submitAction(values));

  return (
    <Screen
      {...header}
      footer={
        <>
          {!error?.details.field && <ErrorBanner error={error} />}
          <OfflineBanner message="Reconnect to continue." />
          <Button
            label={submitLabel}
            disabled={!isOnline}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      {children}
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        {...fieldProps}
        control={control}
        name="email"
        error={describeContactError(error, "email")}
        enterKeyHint="send"
        onChange={clearError}
        onSubmitEditing={() => void submitForm()}
      />
      {notice}
      {confirmsDiscard && (
        <DiscardChangesSheet hasChanges={isDirty && !isSubmitSuccessful} />
      )}
    </Screen>
  );
}
