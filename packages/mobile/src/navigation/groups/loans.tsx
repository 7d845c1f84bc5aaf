import { BorrowScreen } from "@/features/products/loans/BorrowScreen";
import { LoanHistoryScreen } from "@/features/products/loans/LoanHistoryScreen";
import { LoanRepaymentsScreen } from "@/features/products/loans/LoanRepaymentsScreen";
import { LoanScreen } from "@/features/products/loans/LoanScreen";
import { RepayLoanScreen } from "@/features/products/loans/RepayLoanScreen";
import { RootStack } from "@/navigation/RootStack";

export const loansScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Borrow" component={BorrowScreen} />
    <RootStack.Screen name="LoanHistory" component={LoanHistoryScreen} />
    <RootStack.Screen name="Loan" component={LoanScreen} />
    <RootStack.Screen name="LoanRepayments" component={LoanRepaymentsScreen} />
    <RootStack.Screen name="RepayLoan" component={RepayLoanScreen} />
  </RootStack.Group>
);
