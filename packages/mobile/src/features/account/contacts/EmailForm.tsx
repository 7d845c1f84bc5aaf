import { zodResolver } from "@hookform/resolvers/zod";
import type { PropsWithChildren, ReactNode } from "react";
import { useForm } from "react-hook-form";

import { DiscardChangesSheet } from "@/components/DiscardChangesSheet";
import { Screen } from "@/components/Screen";
import type { ScreenHeaderProps } from "@/components/ScreenHeader";
import { useSubmission } from "@/hooks/useSubmission";

import { ContactFormFooter } from "./ContactFormFooter";
import { describeContactError, emailSchema } from "./contactSchemas";
import { EmailField } from "./EmailField";

type EmailFormProps = {
  header: ScreenHeaderProps;
  label: string;
  helperText?: string;
  /** Follows the field. */
  notice?: ReactNode;
  defaultEmail?: string;
  submitLabel: string;
  confirmsDiscard?: boolean;
  /** Receives a trimmed, lower-case address. Can reject with the API error. */
  onSubmit: (values: { email: string }) => unknown;
};

/** A screen that takes one e-mail address. `children` precedes the field. */
export function EmailForm({
  header,
  notice,
  defaultEmail = "",
  submitLabel,
  confirmsDiscard,
  onSubmit,
  children,
  ...fieldProps
}: PropsWithChildren<EmailFormProps>) {
  const { submitAction, isSubmitting, error, clearError } =
    useSubmission(onSubmit);
  const {
    control,
    handleSubmit,
    formState: { isDirty, isSubmitSuccessful },
  } = useForm({
    resolver: zodResolver(emailSchema),
    defaultValues: { email: defaultEmail },
  });
  const submitForm = handleSubmit((values) => submitAction(values));

  return (
    <Screen
      {...header}
      footer={
        <ContactFormFooter
          label={submitLabel}
          error={error}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      {children}
      <EmailField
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
