import { CheckingPaymentScreen } from "@/features/money/payments/CheckingPaymentScreen";
import { ResultScreen } from "@/features/money/transactions/ResultScreen";
import { TradeScreen } from "@/features/products/trade/TradeScreen";
import { AssetScreen } from "@/features/wallet/assets/AssetScreen";
import { RootStack } from "@/navigation/RootStack";
import { TabNavigator } from "@/navigation/TabNavigator";

export const walletScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Tabs" component={TabNavigator} />
    <RootStack.Screen
      name="Asset"
      component={AssetScreen}
      // iOS 26 goes back on a swipe from anywhere, which would compete with scrubbing the chart.
      options={{ fullScreenGestureEnabled: false }}
    />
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
