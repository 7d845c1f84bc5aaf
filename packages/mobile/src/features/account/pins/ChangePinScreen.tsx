import {
  hasErrorCode,
  useChangePinMutation,
  useVerifyPinMutation,
} from "@canji/api-client";
import { useState } from "react";

import { RestrictionScreen } from "@/features/account/restrictions/RestrictionScreen";
import { useChangeRestriction } from "@/features/account/restrictions/useChangeRestriction";
import { useToast } from "@/hooks/useToast";
import type { ScreenProps } from "@/routes";

import { NewPinEntry } from "./NewPinEntry";
import { PinStep } from "./PinStep";
import { usePinCheck } from "./usePinCheck";

const HEADER = { title: "Change PIN" };

export function ChangePinScreen({ navigation }: ScreenProps<"ChangePin">) {
  const showToast = useToast();
  const restriction = useChangeRestriction("pin");
  const [currentPin, setCurrentPin] = useState<string>();
  const [verifyPin] = useVerifyPinMutation();
  const [changePin] = useChangePinMutation();
  const pinPadProps = usePinCheck(async (pin) => {
    await verifyPin({ pinRequest: { pin } }).unwrap();
    setCurrentPin(pin);
  });

  async function savePin(pin: string, newPin: string) {
    try {
      await changePin({ pinChangeRequest: { pin, newPin } }).unwrap();
    } catch (error) {
      // After a lost reply `pin` is outdated, and each retry with it would count towards a lockout.
      if (!hasErrorCode(error, "pin_incorrect")) {
        throw error;
      }
      showToast("Your PIN has already changed. Enter the new one to check.");
      return setCurrentPin(undefined);
    }
    showToast("PIN changed");
    navigation.popTo("Settings");
  }

  if (restriction) {
    return <RestrictionScreen {...HEADER} restriction={restriction} />;
  }
  return currentPin === undefined ? (
    <PinStep
      {...pinPadProps}
      header={HEADER}
      title="Your current PIN"
      message="First, confirm it’s you."
      onForgotPin={() => navigation.replace("ForgotPin")}
    />
  ) : (
    <NewPinEntry
      header={HEADER}
      title="Choose a new PIN"
      message="Pick one that you use nowhere else."
      currentPin={currentPin}
      onSubmit={(newPin) => savePin(currentPin, newPin)}
    />
  );
}
