import { useCreatePinMutation } from "@canji/api-client";
import { useState } from "react";

import { ConfirmActionSheet } from "@/components/ConfirmActionSheet";
import { NewPinEntry } from "@/features/account/pins/NewPinEntry";
import { useSignOut } from "@/features/account/sessions/useSignOut";

import { StepIndicator } from "./StepIndicator";

export function CreatePinScreen() {
  const signOut = useSignOut();
  const [isLeaving, setIsLeaving] = useState(false);
  const [createPin] = useCreatePinMutation();

  return (
    <>
      <NewPinEntry
        header={{
          title: <StepIndicator step="pin" />,
          onBack: () => setIsLeaving(true),
        }}
        title="Create your PIN"
        message="You’ll use it to approve every payment."
        onSubmit={(newPin) => createPin({ newPinRequest: { newPin } }).unwrap()}
      />
      <ConfirmActionSheet
        isOpen={isLeaving}
        onClose={() => setIsLeaving(false)}
        title="Finish later?"
        message="Your account is saved. Sign in again to create your PIN."
        confirmLabel="Sign out"
        onConfirm={signOut}
      />
    </>
  );
}
