import type { ButtonProps } from "@/components/Button";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useProfile } from "@/hooks/useProfile";
import { describeError } from "@/utils/describeError";

export type ChangeRestriction = {
  title: string;
  message: string;
  action: ButtonProps;
};

/** Returns why the server would refuse `change`, so that its screen can say so before any input. */
export function useChangeRestriction(
  change: "pinReset" | "pin" | "contact",
): ChangeRestriction | undefined {
  const navigation = useAppNavigation();
  const { status, pinResetRequired, contactsLockedUntil } = useProfile();
  const supportAction = {
    label: "Contact support",
    onPress: () => navigation.navigate("NewTicket"),
  };

  if (status === "frozen") {
    return {
      title: "Your account is frozen",
      message:
        "Your PIN, e-mail and number can’t change until support unfreezes it.",
      action: supportAction,
    };
  }
  if (change !== "pinReset" && pinResetRequired) {
    return {
      title: "Reset your PIN first",
      message: describeError({ code: "pin_reset_required", details: {} }),
      action: {
        label: "Reset PIN",
        onPress: () => navigation.navigate("ForgotPin"),
      },
    };
  }
  if (change === "contact" && contactsLockedUntil) {
    return {
      title: "You can’t change this yet",
      message: describeError({
        code: "contact_change_locked",
        details: { lockedUntil: contactsLockedUntil },
      }),
      action: supportAction,
    };
  }
}
