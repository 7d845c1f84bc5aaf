import { Banner } from "@/components/Banner";
import { useProfile } from "@/hooks/useProfile";

import { useEmailVerification } from "./useEmailVerification";

/** Shows the whole address, so that a typo in it is noticed. */
export function VerifyEmailBanner() {
  const { email } = useProfile();
  const { label, isLoading, onPress } = useEmailVerification();
  const action = {
    label: isLoading ? "Sending…" : label,
    disabled: isLoading,
    onPress,
  };

  return (
    <Banner
      tone="info"
      icon="email"
      title={email === null ? "You have no e-mail." : `Is ${email} right?`}
      message="You’ll need it to sign in if you lose this phone."
      action={action}
    />
  );
}
