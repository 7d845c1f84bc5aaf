import { useStartPhoneChangeMutation } from "@canji/api-client";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { DiscardChangesSheet } from "@/components/DiscardChangesSheet";
import { Screen } from "@/components/Screen";
import { ContactFormFooter } from "@/features/account/contacts/ContactFormFooter";
import { createPhoneSchema } from "@/features/account/contacts/contactSchemas";
import { PhoneField } from "@/features/account/contacts/PhoneField";
import { PinPromptSheet } from "@/features/account/pins/PinPromptSheet";
import { RestrictionScreen } from "@/features/account/restrictions/RestrictionScreen";
import { useChangeRestriction } from "@/features/account/restrictions/useChangeRestriction";
import { useProfile } from "@/hooks/useProfile";
import type { ScreenProps } from "@/routes";
import { DEFAULT_REGION, formatPhone } from "@/utils/phone";

import { CurrentContactCard } from "./CurrentContactCard";
import { ReviewPeriodBanner } from "./ReviewPeriodBanner";
import { useEmailVerification } from "./useEmailVerification";

const TITLE = "Change phone number";

export function ChangePhoneScreen(props: ScreenProps<"ChangePhone">) {
  const { emailVerified } = useProfile();
  const restriction = useChangeRestriction("contact");
  const emailRestriction = {
    title: "Verify your e-mail first",
    message: "We confirm a new number with a code to your e-mail.",
    action: useEmailVerification(),
  };

  return restriction || !emailVerified ? (
    <RestrictionScreen
      title={TITLE}
      restriction={restriction ?? emailRestriction}
    />
  ) : (
    <PhoneForm {...props} />
  );
}

function PhoneForm({ navigation, route }: ScreenProps<"ChangePhone">) {
  const { email, phone: currentPhone } = useProfile();
  const region = route.params?.region ?? DEFAULT_REGION;
  const [phone, setPhone] = useState("");
  const [isConfirming, setIsConfirming] = useState(false);
  const [startPhoneChange] = useStartPhoneChangeMutation();
  const {
    control,
    handleSubmit,
    setError,
    formState: { isDirty, isSubmitSuccessful },
  } = useForm({
    resolver: zodResolver(createPhoneSchema(region)),
    defaultValues: { phone: formatPhone(route.params?.phone ?? "") },
  });
  const submitForm = handleSubmit((values) => {
    if (values.phone === currentPhone) {
      return setError("phone", { message: "That’s already your number." });
    }
    setPhone(values.phone);
    setIsConfirming(true);
  });

  async function requestCode(pin: string) {
    const delivery = await startPhoneChange({
      phoneChangeRequest: { phone, pin },
    }).unwrap();
    setIsConfirming(false);
    navigation.replace("VerifyNewPhone", { phone, delivery });
  }

  return (
    <Screen
      title={TITLE}
      footer={<ContactFormFooter label="Continue" onPress={submitForm} />}
    >
      <CurrentContactCard
        label="Current number"
        value={formatPhone(currentPhone)}
      />
      <PhoneField
        control={control}
        name="phone"
        label="New number"
        helperText="You don’t need your old SIM."
        region={region}
        returnRoute={route.name}
        onSubmitEditing={() => void submitForm()}
      />
      <ReviewPeriodBanner />
      <PinPromptSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={TITLE}
        message={`We’ll send a code to ${email}, then one to ${formatPhone(phone)}.`}
        onSubmit={requestCode}
      />
      <DiscardChangesSheet hasChanges={isDirty && !isSubmitSuccessful} />
    </Screen>
  );
}
