import type { SignUpContacts } from "@canji/api-client";
import { zodResolver } from "@hookform/resolvers/zod";
import type { CountryCode } from "libphonenumber-js/mobile";
import type { PropsWithChildren, ReactNode } from "react";
import { useForm } from "react-hook-form";
import * as z from "zod/mini";

import { DiscardChangesSheet } from "@/components/DiscardChangesSheet";
import { Screen } from "@/components/Screen";
import { ScreenIntro, type ScreenIntroProps } from "@/components/ScreenIntro";
import { useSubmission } from "@/hooks/useSubmission";
import type { RootParamList } from "@/routes";

import { ContactFormFooter } from "./ContactFormFooter";
import {
  createPhoneSchema,
  describeContactError,
  emailSchema,
} from "./contactSchemas";
import { EmailField } from "./EmailField";
import { PhoneField } from "./PhoneField";

type ContactsFormProps = {
  routeName: RootParamList["RegionPicker"]["returnRoute"];
  region: CountryCode;
  headerTitle: ReactNode;
  intro: ScreenIntroProps;
  defaultValues: SignUpContacts;
  /** Stays in view directly above the button. */
  consentLine?: ReactNode;
  /** Receives an E.164 phone number. Rejects with the API error. */
  onSubmit: (contacts: SignUpContacts) => Promise<unknown>;
};

/** A screen that takes an e-mail address and a phone number. `children` follows the fields. */
export function ContactsForm({
  routeName,
  region,
  headerTitle,
  intro,
  defaultValues,
  consentLine,
  onSubmit,
  children,
}: PropsWithChildren<ContactsFormProps>) {
  const { submitAction, isSubmitting, error, clearError } =
    useSubmission(onSubmit);
  const {
    control,
    handleSubmit,
    setFocus,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(
      z.extend(emailSchema, createPhoneSchema(region).shape),
    ),
    defaultValues,
  });
  const submitForm = handleSubmit((contacts) => submitAction(contacts));

  return (
    <Screen
      title={headerTitle}
      footer={
        <ContactFormFooter
          label="Continue"
          error={error}
          isLoading={isSubmitting}
          onPress={submitForm}
        >
          {consentLine}
        </ContactFormFooter>
      }
    >
      <ScreenIntro {...intro} />
      <EmailField
        control={control}
        name="email"
        label="E-mail"
        error={describeContactError(error, "email")}
        enterKeyHint="next"
        submitBehavior="submit"
        onChange={clearError}
        onSubmitEditing={() => setFocus("phone")}
      />
      <PhoneField
        control={control}
        name="phone"
        label="Phone number"
        region={region}
        returnRoute={routeName}
        error={describeContactError(error, "phone")}
        onChange={clearError}
        onSubmitEditing={() => void submitForm()}
      />
      {children}
      <DiscardChangesSheet hasChanges={isDirty && !isSubmitting} />
    </Screen>
  );
}
