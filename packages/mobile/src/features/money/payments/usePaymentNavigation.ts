import type { PaymentResponse } from "@canji/api-client";
import { CommonActions, type NavigationState } from "@react-navigation/native";

import { useAppNavigation } from "@/hooks/useAppNavigation";
import type { RootParamList } from "@/routes";

/** Opens the screens that follow a payment directly above the tabs, so Back skips the paid form. */
export function usePaymentNavigation() {
  const navigation = useAppNavigation();

  function openAboveTabs<Name extends keyof RootParamList>(
    name: Name,
    params: RootParamList[Name],
  ) {
    navigation.dispatch((state: NavigationState) =>
      CommonActions.reset({
        index: 1,
        routes: [
          { name: "Tabs", key: state.routes[0]?.key },
          { name, params },
        ],
      }),
    );
  }

  function openOutcome({ resourceType, resourceId }: PaymentResponse) {
    switch (resourceType) {
      case "transaction":
        return openAboveTabs("Result", { transactionId: resourceId });
      case "instruction":
        return openAboveTabs("InstructionResult", {
          instructionId: resourceId,
        });
      case "investment":
        return openAboveTabs("InvestmentResult", { investmentId: resourceId });
      case "loan":
        return openAboveTabs("Loan", {
          loanId: resourceId,
          isNewApplication: true,
        });
    }
  }

  /** Unlike `openOutcome`, this keeps the open screens, which may hold another payment's form. */
  function openDetails({ resourceType, resourceId }: PaymentResponse) {
    switch (resourceType) {
      case "transaction":
        return navigation.navigate("Transaction", {
          transactionId: resourceId,
        });
      case "instruction":
        return navigation.navigate("Instruction", {
          instructionId: resourceId,
        });
      case "investment":
        return navigation.navigate("Investment", { investmentId: resourceId });
      case "loan":
        return navigation.navigate("Loan", { loanId: resourceId });
    }
  }

  return {
    openOutcome,
    openDetails,
    openCheckingPayment: () => openAboveTabs("CheckingPayment", undefined),
  };
}
