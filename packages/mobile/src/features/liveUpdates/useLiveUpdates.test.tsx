import { screen } from "@testing-library/react-native";

import { openWallet } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

// React Native has no MessageEvent, so this file runs on the app's polyfill instead of Node's.
jest.mock("@/services/messageEventPolyfill", () => {
  delete globalThis.MessageEvent;
  return jest.requireActual("@/services/messageEventPolyfill");
});

it("shows a deposit without a refresh", async () => {
  const { customer } = await openWallet();

  await simulator.sendRequest("POST", "/dev/deposits", {
    userId: customer.userId,
    assetCode: "NGN",
    amount: "7500",
  });

  expect(await screen.findByText("+₦7,500.00")).toBeOnTheScreen();
});
