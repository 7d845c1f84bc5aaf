import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";
import failOnConsole from "jest-fail-on-console";
import { setUpTests } from "react-native-reanimated";

import { simulator } from "./simulator";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual(
    "@react-native-async-storage/async-storage/jest/async-storage-mock",
  ),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-crypto", () => ({
  randomUUID: jest.requireActual("node:crypto").randomUUID,
}));
// The jestSetup that FlashList 2.0 publishes mocks an export that the package does not have.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual(
    "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
  ),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 62 }),
}));
// The test renderer has no native views, and the sheet warns without a handle for its scroll view.
jest.mock("@gorhom/bottom-sheet/src/utilities/findNodeHandle", () => ({
  findNodeHandle: () => 1,
}));

const mockPersistors = [];
jest.mock("redux-persist", () => ({
  ...jest.requireActual("redux-persist"),
  persistStore(store) {
    const persistor = jest.requireActual("redux-persist").persistStore(store);
    mockPersistors.push(persistor);
    return persistor;
  },
}));

// Jest raises this to 100, which slows React, because it captures a stack for each element.
Error.stackTraceLimit = 10;

setUpTests();
failOnConsole();
configure({ asyncUtilTimeout: 30_000 });

beforeEach(async () => {
  // Replies come from a real server, so state updates cannot be confined to act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await AsyncStorage.clear();
});

afterEach(async () => {
  // A store outlives its test, and would save a late reply as the next test's cached wallet.
  for (const persistor of mockPersistors.splice(0)) {
    persistor.pause();
    void persistor.flush();
  }
  await simulator.resetRails();
});
