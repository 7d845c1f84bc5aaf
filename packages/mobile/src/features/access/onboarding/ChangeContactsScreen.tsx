import {
  useChangeSignUpContactsMutation,
  type SignUpContacts,
} from "@canji/api-client";
import { parsePhoneNumberFromString } from "libphonenumber-js/mobile";

import { ContactsForm } from "@/features/account/contacts/ContactsForm";
import { useProfile } from "@/hooks/useProfile";
import type { ScreenProps } from "@/routes";
import { DEFAULT_REGION, formatNationalPhone } from "@/utils/phone";

import { StepIndicator } from "./StepIndicator";

export function ChangeContactsScreen({
  navigation,
  route,
}: ScreenProps<"ChangeContacts">) {
  const { email, phone } = useProfile();
  const [changeContacts] = useChangeSignUpContactsMutation();
  const savedRegion =
    parsePhoneNumberFromString(phone)?.country ?? DEFAULT_REGION;

  async function saveContacts(signUpContacts: SignUpContacts) {
    await changeContacts({ signUpContacts }).unwrap();
    navigation.popTo("PhoneCode");
  }

  return (
    <ContactsForm
      routeName={route.name}
      region={route.params?.region ?? savedRegion}
      headerTitle={<StepIndicator step="code" />}
      intro={{
        title: "Change your details",
        message: "A new number gets a new code.",
      }}
      defaultValues={{ email: email ?? "", phone: formatNationalPhone(phone) }}
      onSubmit={saveContacts}
    />
  );
}
