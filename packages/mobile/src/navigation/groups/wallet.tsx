import { CheckingPaymentScreen } from "@/features/money/payments/CheckingPaymentScreen";
import { ResultScreen } from "@/features/money/transactions/ResultScreen";
import { TradeScreen } from "@/features/products/trade/TradeScreen";
import { AssetScreen } from "@/features/wallet/assets/AssetScreen";
import { PerformanceScreen } from "@/features/wallet/performance/PerformanceScreen";
import { RatesScreen } from "@/features/wallet/rates/RatesScreen";
import { RootStack } from "@/navigation/RootStack";
import { TabNavigator } from "@/navigation/TabNavigator";

export const walletScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Tabs" component={TabNavigator} />
    {/* iOS 26 goes back on a swipe from anywhere, which would compete with scrubbing a chart. */}
    <RootStack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
      <RootStack.Screen name="Asset" component={AssetScreen} />
      <RootStack.Screen name="Performance" component={PerformanceScreen} />
    </RootStack.Group>
    <RootStack.Screen name="Rates" component={RatesScreen} />
    <RootStack.Screen
      name="Trade"
      component={TradeScreen}
      options={{ animation: "slide_from_bottom" }}
    />
    <RootStack.Screen
      name="CheckingPayment"
      component={CheckingPaymentScreen}
      options={{ animation: "fade" }}
    />
    <RootStack.Screen
      name="Result"
      component={ResultScreen}
      options={{ animation: "fade" }}
    />
  </RootStack.Group>
);
