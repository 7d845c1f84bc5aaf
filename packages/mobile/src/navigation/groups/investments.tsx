import { InvestmentHistoryScreen } from "@/features/investments/InvestmentHistoryScreen";
import { InvestmentResultScreen } from "@/features/investments/InvestmentResultScreen";
import { InvestmentScreen } from "@/features/investments/InvestmentScreen";
import { NewInvestmentScreen } from "@/features/investments/NewInvestmentScreen";

import { RootStack } from "../RootStack";

export type InvestmentsParamList = {
  InvestmentHistory: undefined;
  NewInvestment: { planId: string };
  Investment: { investmentId: string };
  InvestmentResult: { investmentId: string };
};

export const investmentsScreens = (
  <RootStack.Group>
    <RootStack.Screen
      name="InvestmentHistory"
      component={InvestmentHistoryScreen}
    />
    <RootStack.Screen name="NewInvestment" component={NewInvestmentScreen} />
    <RootStack.Screen name="Investment" component={InvestmentScreen} />
    <RootStack.Screen
      name="InvestmentResult"
      component={InvestmentResultScreen}
      options={{ animation: "fade" }}
    />
  </RootStack.Group>
);
