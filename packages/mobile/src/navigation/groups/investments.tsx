import { InvestmentResultScreen } from "@/features/investments/InvestmentResultScreen";
import { InvestmentScreen } from "@/features/investments/InvestmentScreen";
import { InvestmentsScreen } from "@/features/investments/InvestmentsScreen";
import { NewInvestmentScreen } from "@/features/investments/NewInvestmentScreen";

import { RootStack } from "../RootStack";

export type InvestmentsParamList = {
  Investments: undefined;
  NewInvestment: { planId: string };
  Investment: { investmentId: string };
  InvestmentResult: { investmentId: string };
};

export const investmentsScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Investments" component={InvestmentsScreen} />
    <RootStack.Screen name="NewInvestment" component={NewInvestmentScreen} />
    <RootStack.Screen name="Investment" component={InvestmentScreen} />
    <RootStack.Screen
      name="InvestmentResult"
      component={InvestmentResultScreen}
      options={{ animation: "fade" }}
    />
  </RootStack.Group>
);
