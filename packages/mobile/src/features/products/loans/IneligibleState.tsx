import type { LoanEligibilityResponse } from "@canji/api-client";

import { EmptyState } from "@/components/EmptyState";
import { UPDATE_FOR_DETAILS } from "@/components/ResultHeader";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { formatNaira } from "@/utils/formatAmount";
import { formatDate } from "@/utils/formatDate";

import { LoanTermList } from "./LoanTermList";

const WAIT_MESSAGES = {
  loan_on_another_account:
    "Another account with your details has a loan or an application open.",
  recently_overdue:
    "Your last loan was repaid late, so loans are paused until then.",
  recent_chargeback:
    "A PayPal payment to you was taken back, so loans are paused until then.",
};

type IneligibleStateProps = { eligibility: LoanEligibilityResponse };

export function IneligibleState({ eligibility }: IneligibleStateProps) {
  return (
    <>
      <IneligibilityNotice eligibility={eligibility} />
      <LoanTermList terms={eligibility.terms} />
    </>
  );
}

function IneligibilityNotice({ eligibility }: IneligibleStateProps) {
  const navigation = useAppNavigation();
  const { ineligibilityReason, eligibleAt, initialLimitNgn } = eligibility;
  const supportAction = {
    label: "Contact support",
    onPress: () => navigation.navigate("NewTicket"),
  };

  switch (ineligibilityReason) {
    case null:
      return null;
    case "identity_unverified":
      return (
        <EmptyState
          symbol="person"
          title="Verify your identity to borrow"
          message={`Add your BVN or NIN to apply for up to ${formatNaira(initialLimitNgn)}, with no collateral.`}
          action={{
            label: "Verify my identity",
            onPress: () => navigation.navigate("VerifyIdentity"),
          }}
        />
      );
    case "account_frozen":
      return (
        <EmptyState
          symbol="lock"
          title="Your account is frozen"
          message="You can apply for a loan once support has unfrozen it."
          action={supportAction}
        />
      );
    case "loan_on_another_account":
    case "recently_overdue":
    case "recent_chargeback":
      return (
        <EmptyState
          symbol="pending"
          title={
            eligibleAt
              ? `You can borrow from ${formatDate(eligibleAt)}`
              : "One loan at a time"
          }
          message={WAIT_MESSAGES[ineligibilityReason]}
          action={{ ...supportAction, variant: "secondary" }}
        />
      );
    default:
      return (
        <EmptyState
          symbol="update"
          title="You can’t borrow right now"
          message={UPDATE_FOR_DETAILS}
          action={supportAction}
        />
      );
  }
}
