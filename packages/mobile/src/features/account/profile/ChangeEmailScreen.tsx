import { useStartEmailChangeMutation } from "@canji/api-client";
import { useState } from "react";

import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { EmailForm } from "@/features/account/contacts/EmailForm";
import { PinPromptSheet } from "@/features/account/pins/PinPromptSheet";
import { useProfile } from "@/hooks/useProfile";
import type { ScreenProps } from "@/routes";

export function ChangeEmailScreen({ navigation }: ScreenProps<"ChangeEmail">) {
  const currentEmail = useProfile().email;
  const [email, setEmail] = useState("");
  const [isConfirming, setIsConfirming] = useState(false);
  const [startEmailChange] = useStartEmailChangeMutation();
  const title = currentEmail === null ? "Add e-mail" : "Change e-mail";

  async function requestCode(pin: string) {
    const delivery = await startEmailChange({
      emailChangeRequest: { email, pin },
    }).unwrap();
    setIsConfirming(false);
    navigation.navigate("VerifyEmail", { email, delivery });
  }

  return (
    <EmailForm
      header={{ title }}
      label="New e-mail"
      helperText="We’ll send it a code to check that it’s yours."
      notice={
        <Banner
          tone="info"
          icon="shield"
          message="To keep your money safe, we review payments out of your wallet for a while after this change."
        />
      }
      submitLabel="Continue"
      confirmsDiscard
      onSubmit={(values) => {
        setEmail(values.email);
        setIsConfirming(true);
      }}
    >
      {currentEmail !== null && (
        <Card isOutlined gap="xs">
          <Text variant="label" color="textMuted">
            Current e-mail
          </Text>
          <Text variant="bodyStrong">{currentEmail}</Text>
        </Card>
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
