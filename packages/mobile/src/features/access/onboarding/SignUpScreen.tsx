import {
  useGetOperatorQuery,
  useRegisterPasskeyMutation,
  useSignUpMutation,
  type SignUpContacts,
} from "@canji/api-client";

import { Banner } from "@/components/Banner";
import { ContactsForm } from "@/features/account/contacts/ContactsForm";
import { useServices } from "@/hooks/useServices";
import { useToast } from "@/hooks/useToast";
import type { ScreenProps } from "@/routes";
import { useAppDispatch } from "@/store/hooks";
import { signedIn } from "@/store/sessionSlice";
import { getDeviceName } from "@/utils/deviceName";
import { DEFAULT_REGION } from "@/utils/phone";

import { ConsentLine } from "./ConsentLine";
import { StepIndicator } from "./StepIndicator";

export function SignUpScreen({ route }: ScreenProps<"SignUp">) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { passkeys } = useServices();
  const { data: operator } = useGetOperatorQuery();
  const [signUp] = useSignUpMutation();
  const [registerPasskey] = useRegisterPasskeyMutation();

  async function createAccount(contacts: SignUpContacts) {
    const deviceName = getDeviceName();
    const { accessToken, passkeyOptions } = await signUp({
      signUpRequest: {
        ...contacts,
        deviceName,
        termsVersion: operator?.termsVersion,
      },
    }).unwrap();
    // Sign-up continues without a passkey, whatever prevented it.
    const attestation = (await passkeys.isSupported())
      ? await passkeys.createCredential(passkeyOptions).catch(() => null)
      : null;
    // Registering the passkey needs the session.
    dispatch(signedIn(accessToken));
    const registration = attestation
      ? await registerPasskey({
          passkeyRegistration: { attestation, deviceName },
        })
      : null;
    if (!registration?.data) {
      showToast("No passkey was saved. You can sign in with an e-mail code.");
    }
  }

  return (
    <ContactsForm
      routeName={route.name}
      region={route.params?.region ?? DEFAULT_REGION}
      headerTitle={<StepIndicator step="contacts" />}
      intro={{
        title: "Create your account",
        message: "Just two details. It takes under a minute.",
      }}
      defaultValues={{ email: "", phone: "" }}
      consentLine={<ConsentLine operator={operator} />}
      onSubmit={createAccount}
    >
      <Banner
        tone="info"
        icon="shield"
        message="You’ll sign in with a passkey: your fingerprint, face or screen lock. No password to remember."
      />
    </ContactsForm>
  );
}
