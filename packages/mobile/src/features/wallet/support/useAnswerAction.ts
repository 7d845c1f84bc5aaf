import type { AnswerTopic } from "@canji/api-client";

import { useAppNavigation } from "@/hooks/useAppNavigation";

type AnswerAction = { label: string; onPress: () => void };

/** Returns the link to the screen that the answer of `topic` is about, if it has one. */
export function useAnswerAction(topic: AnswerTopic): AnswerAction | undefined {
  const navigation = useAppNavigation();

  switch (topic) {
    case "bills":
    case "pending_payment":
    case "wrong_recipient":
      return {
        label: "Open Activity",
        onPress: () => navigation.popTo("Tabs", { screen: "Activity" }),
      };
    case "investments":
      return {
        label: "See the plans",
        onPress: () => navigation.popTo("Tabs", { screen: "Invest" }),
      };
    case "funding":
      return { label: "Add Naira", onPress: () => navigation.navigate("Fund") };
    case "limits":
      return {
        label: "See my limits",
        onPress: () => navigation.navigate("Identity"),
      };
    case "remittances":
      return {
        label: "Get my PayPal link",
        onPress: () => navigation.navigate("Remittance"),
      };
    case "loans":
      return {
        label: "See what I can borrow",
        onPress: () => navigation.navigate("Borrow"),
      };
    case "forgotten_pin":
      return {
        label: "Reset my PIN",
        onPress: () => navigation.navigate("ForgotPin"),
      };
    case "lost_phone":
      return {
        label: "Freeze my account",
        onPress: () => navigation.navigate("FreezeAccount"),
      };
    case "coin_deposits":
    case "fees":
    default:
      return undefined;
  }
}
