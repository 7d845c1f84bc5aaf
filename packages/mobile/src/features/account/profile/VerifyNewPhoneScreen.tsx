import {
  useSendNewPhoneCodeMutation,
  useVerifyNewPhoneMutation,
} from "@canji/api-client";

import { OutcomeScreen } from "@/components/OutcomeScreen";
import { CodeStep } from "@/features/account/codes/CodeStep";
import { useProfile } from "@/hooks/useProfile";
import type { ScreenProps } from "@/routes";
import { formatPhone } from "@/utils/phone";

import { ReviewPeriodBanner } from "./ReviewPeriodBanner";

/** Takes the e-mail code of a phone change, and then the code sent to the new number. */
export function VerifyNewPhoneScreen({
  navigation,
  route,
}: ScreenProps<"VerifyNewPhone">) {
  const { phone, delivery: emailDelivery } = route.params;
  const profile = useProfile();
  const [sendSmsCode, { data: smsDelivery }] = useSendNewPhoneCodeMutation();
  const [verifyNewPhone] = useVerifyNewPhoneMutation();
  const stepProps = {
    header: { title: "Change phone number" },
    secondaryAction: {
      label: "Use another number",
      onPress: () => navigation.replace("ChangePhone", { phone }),
    },
  };

  // The profile also reports a change whose reply was lost.
  if (profile.phone === phone) {
    return (
      <OutcomeScreen
        symbol="success"
        title="Your number is changed"
        message={`It’s now ${formatPhone(phone)}. Tell people who pay you on Canji.`}
      >
        <ReviewPeriodBanner />
      </OutcomeScreen>
    );
  }
  return smsDelivery ? (
    <CodeStep
      key="sms"
      {...stepProps}
      channel="sms"
      message={`We sent ${smsDelivery.digitCount} digits to ${formatPhone(phone)}.`}
      initialDelivery={smsDelivery}
      onSubmit={(codeAttempt) => verifyNewPhone({ codeAttempt }).unwrap()}
    />
  ) : (
    <CodeStep
      key="email"
      {...stepProps}
      channel="email"
      message={`We sent ${emailDelivery.digitCount} digits to ${profile.email}.`}
      initialDelivery={emailDelivery}
      onSubmit={(codeAttempt) => sendSmsCode({ codeAttempt }).unwrap()}
    />
  );
}
