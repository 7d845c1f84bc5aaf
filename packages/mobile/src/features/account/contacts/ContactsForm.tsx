import type { SignUpContacts } from "@canji/api-client";
import { zodResolver } from "@hookform/resolvers/zod";
import {
  parsePhoneNumberFromString,
  type CountryCode,
} from "libphonenumber-js";
import { useEffect, type PropsWithChildren, type ReactNode } from "react";
import { useForm } from "react-hook-form";

import { ErrorBanner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { DiscardChangesSheet } from "@/components/DiscardChangesSheet";
import { FormTextField } from "@/components/FormTextField";
import { Screen } from "@/components/Screen";
import { ScreenIntro, type ScreenIntroProps } from "@/components/ScreenIntro";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useSubmission } from "@/hooks/useSubmission";
import type { RootParamList } from "@/routes";
import { DEFAULT_REGION, normalizePhone } from "@/utils/phone";

import { contactsSchema, describeContactError } from "./contactSchemas";
import { EMAIL_INPUT_PROPS } from "./emailInputProps";
import { RegionButton } from "./RegionButton";

type ContactsFormProps = {
  /** The route that the region picker returns to, with a `region` parameter. */
  routeName: RootParamList["RegionPicker"]["returnRoute"];
  region: CountryCode;
  headerTitle: ReactNode;
  intro: ScreenIntroProps;
  defaultValues: SignUpContacts;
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
  onSubmit,
  children,
}: PropsWithChildren<ContactsFormProps>) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { submitAction, isSubmitting, error, clearError } =
    useSubmission(onSubmit);
  const { control, handleSubmit, getValues, setValue, setFocus, formState } =
    useForm({
      resolver: zodResolver(contactsSchema),
      defaultValues: { ...defaultValues, region },
    });
  const { isSubmitted, dirtyFields } = formState;
  const submitForm = handleSubmit(({ email, phone }) =>
    submitAction({ email, phone: normalizePhone(phone, region) ?? phone }),
  );

  useEffect(() => {
    setValue("region", region);
    // Setting the phone again validates it against the new region.
    setValue("phone", getValues("phone"), { shouldValidate: isSubmitted });
  }, [getValues, isSubmitted, region, setValue]);

  // Formatting waits for the blur, because rewriting text during typing moves the caret.
  function formatPhoneField() {
    const phone = parsePhoneNumberFromString(getValues("phone"), region);
    if (phone?.isValid()) {
      setValue(
        "phone",
        phone.country === region
          ? phone.formatNational()
          : phone.formatInternational(),
      );
    }
  }

  return (
    <Screen
      title={headerTitle}
      footer={
        <>
          {!error?.details.field && <ErrorBanner error={error} />}
          <OfflineBanner message="Reconnect to continue." />
          <Button
            label="Continue"
            disabled={!isOnline}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScreenIntro {...intro} />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label="E-mail"
        error={describeContactError(error, "email")}
        enterKeyHint="next"
        submitBehavior="submit"
        onChange={clearError}
        onSubmitEditing={() => setFocus("phone")}
      />
      <FormTextField
        control={control}
        name="phone"
        label="Phone number"
        error={describeContactError(error, "phone")}
        placeholder={region === DEFAULT_REGION ? "0803 123 4567" : undefined}
        inputMode="tel"
        autoComplete="tel"
        leading={
          <RegionButton
            region={region}
            onPress={() =>
              navigation.navigate("RegionPicker", {
                returnRoute: routeName,
                region,
              })
            }
          />
        }
        onChange={clearError}
        onBlur={formatPhoneField}
        onSubmitEditing={() => void submitForm()}
      />
      {children}
      <DiscardChangesSheet
        hasChanges={
          Boolean(dirtyFields.email || dirtyFields.phone) && !isSubmitting
        }
      />
    </Screen>
  );
}
