import type { TransactionSummary } from "@canji/api-client";

import { MenuGroup, MenuRow } from "@/components/Menu";
import { useAppNavigation } from "@/hooks/useAppNavigation";

/** Opens the investment or loan that a transaction belongs to. */
export function RelatedResourceLink({
  details,
}: Pick<TransactionSummary, "details">) {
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
  return null;
}
