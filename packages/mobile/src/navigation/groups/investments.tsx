import { InvestmentHistoryScreen } from "@/features/products/investments/InvestmentHistoryScreen";
import { InvestmentResultScreen } from "@/features/products/investments/InvestmentResultScreen";
import { InvestmentScreen } from "@/features/products/investments/InvestmentScreen";
import { NewInvestmentScreen } from "@/features/products/investments/NewInvestmentScreen";
import { RootStack } from "@/navigation/RootStack";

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
