export type InvestmentsParamList = {
  InvestmentHistory: undefined;
  NewInvestment: { planId: string };
  Investment: { investmentId: string };
  InvestmentResult: { investmentId: string };
};
