import * as SecureStore from "expo-secure-store";

export type TokenStorage = {
  loadToken: () => Promise<string | null>;
  saveToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
};

const STORAGE_KEY = "accessToken";

export const secureTokenStorage: TokenStorage = {
  loadToken: () => SecureStore.getItemAsync(STORAGE_KEY),
  saveToken: (token) =>
    SecureStore.setItemAsync(STORAGE_KEY, token, {
      keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    }),
  deleteToken: () => SecureStore.deleteItemAsync(STORAGE_KEY),
};
