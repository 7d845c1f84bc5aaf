import { screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";
import NodeWebSocket from "ws";
import { emitAppState } from "@testing/actions";
import { openWallet } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

import { createLiveUpdates } from "@/services/liveUpdates";

// React Native has no MessageEvent, so this file runs on the app's polyfill instead of Node's.
jest.mock("@/services/messageEventPolyfill", () => {
  delete globalThis.MessageEvent;
  return jest.requireActual("@/services/messageEventPolyfill");
});

async function openSubscribedWallet() {
  const subscribedSockets = [];
  class RecordedWebSocket extends NodeWebSocket {
    constructor(url) {
      super(url);
      this.once("message", () => subscribedSockets.push(this));
    }
  }
  jest.mocked(AppState.addEventListener).mockClear();
  const liveUpdates = createLiveUpdates(simulator.url, RecordedWebSocket);
  const { customer } = await openWallet({}, { liveUpdates });
  await waitFor(() => expect(subscribedSockets.length).toBe(1));
  return { customer, socket: subscribedSockets[0] };
}

function depositNaira({ userId }) {
  return simulator.sendRequest("POST", "/dev/deposits", {
    userId,
    assetCode: "NGN",
    amount: "7500",
  });
}

it("shows a deposit without a refresh", async () => {
  const { customer } = await openSubscribedWallet();

  await depositNaira(customer);

  expect(await screen.findByText("+₦7,500.00")).toBeOnTheScreen();
});

it("closes the socket in the background", async () => {
  const { socket } = await openSubscribedWallet();

  emitAppState("background");

  await waitFor(() => expect(socket.readyState).toBe(NodeWebSocket.CLOSED));
});
