import { useStartEmailChangeMutation } from "@canji/api-client";
import { useState } from "react";

import { EmailForm } from "@/features/account/contacts/EmailForm";
import { PinPromptSheet } from "@/features/account/pins/PinPromptSheet";
import { RestrictionScreen } from "@/features/account/restrictions/RestrictionScreen";
import { useChangeRestriction } from "@/features/account/restrictions/useChangeRestriction";
import { useProfile } from "@/hooks/useProfile";
import type { ScreenProps } from "@/routes";

import { CurrentContactCard } from "./CurrentContactCard";
import { ReviewPeriodBanner } from "./ReviewPeriodBanner";

export function ChangeEmailScreen({
  navigation,
  route,
}: ScreenProps<"ChangeEmail">) {
  const currentEmail = useProfile().email;
  const restriction = useChangeRestriction("contact");
  const [email, setEmail] = useState("");
  const [isConfirming, setIsConfirming] = useState(false);
  const [startEmailChange] = useStartEmailChangeMutation();
  const title = currentEmail === null ? "Add e-mail" : "Change e-mail";

  async function requestCode(pin: string) {
    const delivery = await startEmailChange({
      emailChangeRequest: { email, pin },
    }).unwrap();
    setIsConfirming(false);
    navigation.replace("VerifyEmail", { email, delivery });
  }

  if (restriction) {
    return <RestrictionScreen title={title} restriction={restriction} />;
  }
  return (
    <EmailForm
      header={{ title }}
      label="New e-mail"
      helperText="We’ll send it a code to check that it’s yours."
      defaultEmail={route.params?.email}
      notice={<ReviewPeriodBanner />}
      submitLabel="Continue"
      confirmsDiscard
      onSubmit={(values) => {
        setEmail(values.email);
        setIsConfirming(true);
      }}
    >
      {currentEmail !== null && (
        <CurrentContactCard label="Current e-mail" value={currentEmail} />
      )}
      <PinPromptSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={title}
        message={`We’ll send a code to ${email}.`}
        onSubmit={requestCode}
      />
    </EmailForm>
  );
}
