import { RootStack } from "../RootStack";

export type GrowthParamList = {
  Loans: undefined;
  Loan: { loanId: string };
  Investment: { investmentId: string };
  InvestmentResult: { investmentId: string };
};

export const growthScreens = <RootStack.Group>{null}</RootStack.Group>;
