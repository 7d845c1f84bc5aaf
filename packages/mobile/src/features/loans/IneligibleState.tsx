import type { LoanEligibilityResponse } from "@canji/api-client";

import { EmptyState } from "@/components/EmptyState";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { formatNaira } from "@/utils/formatAmount";
import { formatDate } from "@/utils/formatDate";

import { LoanTermList } from "./LoanTermList";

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

  if (eligibleAt !== null) {
    const cause =
      ineligibilityReason === "recently_overdue"
        ? "Your last loan was repaid late"
        : "A PayPal payment to you was taken back";
    return (
      <EmptyState
        symbol="pending"
        title={`You can borrow from ${formatDate(eligibleAt)}`}
        message={`${cause}, so loans are paused until then.`}
        action={{ ...supportAction, variant: "secondary" }}
      />
    );
  }
  if (ineligibilityReason === "loan_on_another_account") {
    return (
      <EmptyState
        symbol="pending"
        title="One loan at a time"
        message="Another account with your details has a loan or an application open."
        action={{ ...supportAction, variant: "secondary" }}
      />
    );
  }
  return ineligibilityReason === "identity_unverified" ? (
    <EmptyState
      symbol="person"
      title="Verify your identity to borrow"
      message={`Add your BVN or NIN to apply for up to ${formatNaira(initialLimitNgn)}, with no collateral.`}
      action={{
        label: "Verify my identity",
        onPress: () => navigation.navigate("VerifyIdentity"),
      }}
    />
  ) : (
    <EmptyState
      symbol="lock"
      title="Your account is frozen"
      message="You can apply for a loan once support has unfrozen it."
      action={supportAction}
    />
  );
}
