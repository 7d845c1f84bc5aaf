import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

export type TokenStorage = {
  loadToken: () => Promise<string | null>;
  saveToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
};

const STORAGE_KEY = "accessToken";

export const secureTokenStorage: TokenStorage = {
  async loadToken() {
    // The iOS keychain survives an uninstall, which must end the session. AsyncStorage does not.
    const isNewInstall = (await AsyncStorage.getAllKeys()).length === 0;
    return isNewInstall ? null : SecureStore.getItemAsync(STORAGE_KEY);
  },
  saveToken: (token) =>
    SecureStore.setItemAsync(STORAGE_KEY, token, {
      keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    }),
  deleteToken: () => SecureStore.deleteItemAsync(STORAGE_KEY),
};
