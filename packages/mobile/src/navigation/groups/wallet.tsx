import type { AssetCode, TradeType } from "@canji/api-client";
import type { NavigatorScreenParams } from "@react-navigation/native";

import { AssetScreen } from "@/features/assets/AssetScreen";
import { CheckingPaymentScreen } from "@/features/payments/CheckingPaymentScreen";
import { TradeScreen } from "@/features/trade/TradeScreen";
import { ResultScreen } from "@/features/transactions/ResultScreen";

import { RootStack } from "../RootStack";
import { TabNavigator, type TabParamList } from "../TabNavigator";

export type WalletParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Asset: { assetCode: AssetCode };
  Trade: { type: TradeType; assetCode?: AssetCode; amount?: string };
  CheckingPayment: undefined;
  Result: { transactionId: string };
};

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
