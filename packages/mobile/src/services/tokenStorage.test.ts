import { createTestServices } from "@testing/createTestServices";

import { createStore } from "@/store/createStore";

import { secureTokenStorage } from "./tokenStorage";

jest.mock("expo-secure-store", () => ({
  getItemAsync: async () => "keychain-token",
  deleteItemAsync: async () => {},
}));

async function restoreAccessToken() {
  const { store, persistor, restoration } = createStore({
    ...createTestServices(),
    tokenStorage: secureTokenStorage,
  });
  await restoration;
  await persistor.flush();
  return store.getState().session.accessToken;
}

it("ignores a token that an earlier install left in the keychain", async () => {
  expect(await restoreAccessToken()).toBeNull();
});

it("restores the token on a later launch", async () => {
  await restoreAccessToken();

  expect(await restoreAccessToken()).toBe("keychain-token");
});
