import {
  useSendSignInCodeMutation,
  type SignInCodeRequest,
} from "@canji/api-client";

import { Banner } from "@/components/Banner";
import { ScreenIntro } from "@/components/ScreenIntro";
import { EmailForm } from "@/features/contacts/EmailForm";
import type { ScreenProps } from "@/navigation/routes";
import { useAppSelector } from "@/store/hooks";

import { PasskeySignInCard } from "./PasskeySignInCard";

export function SignInScreen({ navigation }: ScreenProps<"SignIn">) {
  const wasRevoked = useAppSelector((state) => state.session.wasRevoked);
  const [sendCode] = useSendSignInCodeMutation();

  async function requestCode(signInCodeRequest: SignInCodeRequest) {
    const delivery = await sendCode({ signInCodeRequest }).unwrap();
    navigation.navigate("SignInEmailCode", {
      email: signInCodeRequest.email,
      delivery,
    });
  }

  return (
    <EmailForm
      header={{ onBack: () => navigation.popTo("Welcome") }}
      label="E-mail"
      hint="No passkey on this phone? We’ll e-mail you a code."
      submitLabel="E-mail me a code"
      onSubmit={requestCode}
    >
      <ScreenIntro
        title="Welcome back"
        message="Sign in to your Canji wallet."
      />
      {wasRevoked && (
        <Banner
          tone="warning"
          icon="logOut"
          title="You’ve been signed out."
          message="Sign in to continue."
        />
      )}
      <PasskeySignInCard />
    </EmailForm>
  );
}
