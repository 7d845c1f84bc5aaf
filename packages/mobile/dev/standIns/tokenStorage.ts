import AsyncStorage from "@react-native-async-storage/async-storage";

import type { TokenStorage } from "@/services/tokenStorage";

export const plainTokenStorage = createPlainStorage("canji.accessToken");
export const plainRevocationStorage = createPlainStorage(
  "canji.pendingRevocation",
);

function createPlainStorage(key: string): TokenStorage {
  return {
    loadToken: () => AsyncStorage.getItem(key),
    saveToken: (token) => AsyncStorage.setItem(key, token),
    deleteToken: () => AsyncStorage.removeItem(key),
  };
}
