import {
  useSendSignInCodeMutation,
  type SignInCodeRequest,
} from "@canji/api-client";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/Banner";
import { ScreenIntro } from "@/components/ScreenIntro";
import { HStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useSentCodes } from "@/features/account/codes/useSentCodes";
import { EmailForm } from "@/features/account/contacts/EmailForm";
import { SupportContactLink } from "@/features/wallet/support/SupportContactLink";
import type { ScreenProps } from "@/routes";
import { useAppSelector } from "@/store/hooks";
import { spacing, useColors } from "@/theme";

import { PasskeySignInCard } from "./PasskeySignInCard";

export function SignInScreen({ navigation }: ScreenProps<"SignIn">) {
  const wasRevoked = useAppSelector((state) => state.session.wasRevoked);
  const [sendCode] = useSendSignInCodeMutation();
  const { findValidCode, saveCode } = useSentCodes("signIn");

  async function requestCode(email: string) {
    const delivery = await sendCode({ signInCodeRequest: { email } }).unwrap();
    return saveCode(email, { delivery });
  }

  async function openCodeStep({ email }: SignInCodeRequest) {
    const { delivery, phoneSuffix } =
      findValidCode(email) ?? (await requestCode(email));
    if (phoneSuffix === undefined) {
      navigation.navigate("SignInEmailCode", { email, delivery });
    } else {
      navigation.navigate("SignInSmsCode", { delivery, phoneSuffix });
    }
  }

  return (
    <EmailForm
      header={{
        onBack: () => navigation.popTo("Welcome"),
        headerAction: <SupportContactLink label="Help" />,
      }}
      label="E-mail"
      submitLabel="E-mail me a code"
      onSubmit={openCodeStep}
    >
      <ScreenIntro
        title="Welcome back"
        message="Sign in to your Canji wallet."
      />
      {wasRevoked && (
        <Banner
          tone="warning"
          icon="logOut"
          message="You’ve been signed out."
        />
      )}
      <PasskeySignInCard />
      <MethodDivider />
    </EmailForm>
  );
}

function MethodDivider() {
  const line = (
    <View style={[styles.line, { backgroundColor: useColors().border }]} />
  );
  return (
    <HStack gap="md" style={styles.divider}>
      {line}
      <Text variant="label" color="textMuted">
        or use a code
      </Text>
      {line}
    </HStack>
  );
}

const styles = StyleSheet.create({
  divider: { paddingTop: spacing.xs },
  line: { flex: 1, height: 1 },
});
