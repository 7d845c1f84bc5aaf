import { HeroScreenSkeleton } from "@/components/HeroCard";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { TextButton } from "@/components/TextButton";
import type { ScreenProps } from "@/routes";

import { IneligibleState } from "./IneligibleState";
import { LoanApplicationForm } from "./LoanApplicationForm";
import { LoanView } from "./LoanView";
import { useLoanEligibility } from "./useLoanQueries";

/** Shows the active loan, the application form, or why the user cannot apply. */
export function BorrowScreen({ navigation }: ScreenProps<"Borrow">) {
  const query = useLoanEligibility();
  const eligibility = query.data;
  const historyButton = (
    <TextButton
      label="History"
      onPress={() => navigation.navigate("LoanHistory")}
    />
  );

  if (eligibility?.activeLoan) {
    return (
      <LoanView
        loan={eligibility.activeLoan}
        updatedAt={query.fulfilledTimeStamp}
        headerAction={historyButton}
        onRefresh={query.refetch}
      />
    );
  }
  if (eligibility?.ineligibilityReason === null) {
    return (
      <LoanApplicationForm
        eligibility={eligibility}
        headerAction={historyButton}
      />
    );
  }
  return (
    <Screen
      title="Borrow"
      headerAction={historyButton}
      onRefresh={query.refetch}
    >
      <QueryView
        query={query}
        subject="your loan offer"
        skeleton={<HeroScreenSkeleton />}
      >
        {(data) => <IneligibleState eligibility={data} />}
      </QueryView>
    </Screen>
  );
}
