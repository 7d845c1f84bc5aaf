import type { TransactionResponse } from "@canji/api-client";

import { MenuGroup, MenuRow } from "@/components/Menu";
import { useAppNavigation } from "@/hooks/useAppNavigation";

/** Opens a transaction's investment or loan, its correction, or what it corrects. */
export function RelatedResourceLink({
  transaction: { details, latePayment },
}: {
  transaction: TransactionResponse;
}) {
  const navigation = useAppNavigation();

  if (details.kind === "investment") {
    const { investmentId } = details;
    return (
      <MenuGroup>
        <MenuRow
          icon="trendingUp"
          label="View investment"
          onPress={() => navigation.navigate("Investment", { investmentId })}
        />
      </MenuGroup>
    );
  }
  if (details.kind === "loan") {
    const { loanId } = details;
    return (
      <MenuGroup>
        <MenuRow
          icon="creditCard"
          label="View loan"
          onPress={() => navigation.navigate("Loan", { loanId })}
        />
      </MenuGroup>
    );
  }
  if (details.kind === "adjustment" && details.originalTransactionId) {
    return (
      <TransactionLink
        label="View original payment"
        transactionId={details.originalTransactionId}
      />
    );
  }
  return latePayment?.correctionId ? (
    <TransactionLink
      label="View correction"
      transactionId={latePayment.correctionId}
    />
  ) : null;
}

function TransactionLink({
  label,
  transactionId,
}: {
  label: string;
  transactionId: string;
}) {
  const navigation = useAppNavigation();
  return (
    <MenuGroup>
      <MenuRow
        icon="fileText"
        label={label}
        onPress={() => navigation.push("Transaction", { transactionId })}
      />
    </MenuGroup>
  );
}
