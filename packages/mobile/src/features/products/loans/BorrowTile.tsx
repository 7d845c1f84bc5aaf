import type { LoanEligibilityResponse } from "@canji/api-client";
import type { ReactNode } from "react";

import { AmountText } from "@/components/AmountText";
import { Tile } from "@/components/Tile";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { formatNaira } from "@/utils/formatAmount";

import { useLoanEligibility } from "./useLoanQueries";

export function BorrowTile({ disabled }: { disabled: boolean }) {
  const navigation = useAppNavigation();
  const { data } = useLoanEligibility();

  return (
    <Tile
      icon="creditCard"
      title={data?.activeLoan ? "Your loan" : "Borrow"}
      subtitle={data ? describeBorrowing(data) : "No collateral"}
      background={
        data?.activeLoan?.status === "overdue"
          ? "dangerBackground"
          : "linkBackground"
      }
      disabled={disabled}
      onPress={() => navigation.navigate("Borrow")}
    />
  );
}

function describeBorrowing({
  activeLoan,
  ineligibilityReason,
  limitNgn,
  initialLimitNgn,
}: LoanEligibilityResponse): ReactNode {
  if (activeLoan?.status === "applied") {
    return "Being reviewed";
  }
  if (activeLoan) {
    return (
      <>
        <AmountText
          amount={activeLoan.outstanding}
          code="NGN"
          variant="caption"
          color="textMuted"
          precision="compact"
        />
        {activeLoan.status === "overdue" ? " overdue" : " to repay"}
      </>
    );
  }
  if (ineligibilityReason === "identity_unverified") {
    return `Up to ${formatNaira(initialLimitNgn)}`;
  }
  return ineligibilityReason
    ? "Not available now"
    : `Up to ${formatNaira(limitNgn)}`;
}
