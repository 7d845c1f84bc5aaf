import { InvestmentResultScreen } from "@/features/investments/InvestmentResultScreen";
import { InvestmentScreen } from "@/features/investments/InvestmentScreen";
import { InvestmentsScreen } from "@/features/investments/InvestmentsScreen";
import { NewInvestmentScreen } from "@/features/investments/NewInvestmentScreen";
import { BorrowScreen } from "@/features/loans/BorrowScreen";
import { LoanHistoryScreen } from "@/features/loans/LoanHistoryScreen";
import { LoanRepaymentsScreen } from "@/features/loans/LoanRepayments";
import { LoanScreen } from "@/features/loans/LoanScreen";
import { RepayLoanScreen } from "@/features/loans/RepayLoanScreen";

import { RootStack } from "../RootStack";

export type GrowthParamList = {
  Investments: undefined;
  NewInvestment: { planId: string };
  Investment: { investmentId: string };
  InvestmentResult: { investmentId: string };
  Loans: undefined;
  LoanHistory: undefined;
  Loan: { loanId: string; isNewApplication?: boolean };
  LoanRepayments: { loanId: string };
  RepayLoan: { loanId: string };
};

export const growthScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Investments" component={InvestmentsScreen} />
    <RootStack.Screen name="NewInvestment" component={NewInvestmentScreen} />
    <RootStack.Screen name="Investment" component={InvestmentScreen} />
    <RootStack.Screen
      name="InvestmentResult"
      component={InvestmentResultScreen}
      options={{ animation: "fade" }}
    />
    <RootStack.Screen name="Loans" component={BorrowScreen} />
    <RootStack.Screen name="LoanHistory" component={LoanHistoryScreen} />
    <RootStack.Screen name="Loan" component={LoanScreen} />
    <RootStack.Screen name="LoanRepayments" component={LoanRepaymentsScreen} />
    <RootStack.Screen name="RepayLoan" component={RepayLoanScreen} />
  </RootStack.Group>
);
