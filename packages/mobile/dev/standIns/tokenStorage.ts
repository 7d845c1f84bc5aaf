import AsyncStorage from "@react-native-async-storage/async-storage";

import type { TokenStorage } from "@/services/tokenStorage";

const STORAGE_KEY = "canji.accessToken";

export const plainTokenStorage: TokenStorage = {
  loadToken: () => AsyncStorage.getItem(STORAGE_KEY),
  saveToken: (token) => AsyncStorage.setItem(STORAGE_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(STORAGE_KEY),
};
