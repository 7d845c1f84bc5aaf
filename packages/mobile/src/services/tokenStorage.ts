import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

export type TokenStorage = {
  loadToken: () => Promise<string | null>;
  saveToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
};

export const secureTokenStorage = createSecureStorage("accessToken");
export const secureRevocationStorage = createSecureStorage("pendingRevocation");

function createSecureStorage(key: string): TokenStorage {
  return {
    async loadToken() {
      // The iOS keychain survives an uninstall, which must end the session. AsyncStorage does not.
      const isNewInstall = (await AsyncStorage.getAllKeys()).length === 0;
      return isNewInstall ? null : SecureStore.getItemAsync(key);
    },
    saveToken: (token) =>
      SecureStore.setItemAsync(key, token, {
        keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      }),
    deleteToken: () => SecureStore.deleteItemAsync(key),
  };
}
