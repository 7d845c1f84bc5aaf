import { PayPalLinkScreen } from "@/features/products/receive/PayPalLinkScreen";
import { BlockedRequestersScreen } from "@/features/products/requests/BlockedRequestersScreen";
import { PaymentRequestScreen } from "@/features/products/requests/PaymentRequestScreen";
import { PaymentRequestsScreen } from "@/features/products/requests/PaymentRequestsScreen";
import { RootStack } from "@/navigation/RootStack";

export const requestsScreens = (
  <RootStack.Group>
    <RootStack.Screen
      name="PaymentRequest"
      component={PaymentRequestScreen}
      options={{ animation: "slide_from_bottom" }}
    />
    <RootStack.Screen
      name="PaymentRequests"
      component={PaymentRequestsScreen}
    />
    <RootStack.Screen
      name="BlockedRequesters"
      component={BlockedRequestersScreen}
    />
    <RootStack.Screen name="PayPalLink" component={PayPalLinkScreen} />
  </RootStack.Group>
);
