import { BorrowScreen } from "@/features/loans/BorrowScreen";
import { LoanHistoryScreen } from "@/features/loans/LoanHistoryScreen";
import { LoanRepaymentsScreen } from "@/features/loans/LoanRepaymentsScreen";
import { LoanScreen } from "@/features/loans/LoanScreen";
import { RepayLoanScreen } from "@/features/loans/RepayLoanScreen";

import { RootStack } from "../RootStack";

export type LoansParamList = {
  Borrow: undefined;
  LoanHistory: undefined;
  Loan: { loanId: string; isNewApplication?: boolean };
  LoanRepayments: { loanId: string };
  RepayLoan: { loanId: string };
};

export const loansScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Borrow" component={BorrowScreen} />
    <RootStack.Screen name="LoanHistory" component={LoanHistoryScreen} />
    <RootStack.Screen name="Loan" component={LoanScreen} />
    <RootStack.Screen name="LoanRepayments" component={LoanRepaymentsScreen} />
    <RootStack.Screen name="RepayLoan" component={RepayLoanScreen} />
  </RootStack.Group>
);
