export type LoansParamList = {
  Borrow: undefined;
  LoanHistory: undefined;
  Loan: { loanId: string; isNewApplication?: boolean };
  LoanRepayments: { loanId: string };
  RepayLoan: { loanId: string };
};
