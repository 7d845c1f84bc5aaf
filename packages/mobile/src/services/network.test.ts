import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

import { nativeNetwork } from "./network";

jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
}));

const listener = jest.fn();
let unwatchConnection;

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  unwatchConnection = nativeNetwork.watchConnection(listener);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  unwatchConnection();
  jest.useRealTimers();
});

it("recovers from an offline event that no later event corrects", async () => {
  jest.mocked(addNetworkStateListener).mock.lastCall[0]({ isConnected: false });

  await jest.advanceTimersByTimeAsync(3_000);

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

it("does not poll while online", async () => {
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getNetworkStateAsync).toHaveBeenCalledTimes(1);
});
