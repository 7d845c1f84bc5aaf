import type { UserResponse } from "@canji/api-client";
import { useState } from "react";

import { ConfirmActionSheet } from "@/components/ConfirmActionSheet";
import { MenuRow } from "@/components/Menu";
import { useSignOut } from "@/features/account/sessions/useSignOut";
import { useProfile } from "@/hooks/useProfile";

export function SignOutRow() {
  const profile = useProfile();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <MenuRow
        icon="logOut"
        label="Sign out"
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmActionSheet
        isOpen={isConfirming}
        title="Sign out?"
        message={describeNextSignIn(profile)}
        confirmLabel="Yes, sign out"
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

/** Names an unverified address, because a typo in it would lock out a user who has no passkey. */
function describeNextSignIn({ email, emailVerified }: UserResponse): string {
  if (email === null) {
    return "Without a passkey, you won’t be able to sign in again. Add an e-mail to your profile first.";
  }
  return emailVerified
    ? "Your money stays in your account. You’ll need your passkey or an e-mail code to sign in again."
    : `Verify your e-mail in your profile first. Without a passkey, the only way back in is a code sent to ${email}.`;
}
