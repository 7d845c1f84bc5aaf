import { createHttpClient } from "@canji/api-client";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { nativeAppearance } from "@/services/appearance";
import { nativeBiometrics } from "@/services/biometrics";
import { nativeDocumentPicker } from "@/services/documentPicker";
import { createLinks } from "@/services/links";
import { createLiveUpdates } from "@/services/liveUpdates";
import { nativeNetwork } from "@/services/network";
import { apiPriceSource } from "@/services/priceSource";
import { nativeQrScanner } from "@/services/qrScanner";
import { nativeScreenPrivacy } from "@/services/screenPrivacy";
import type { Services } from "@/services/Services";
import { nativeSharing } from "@/services/sharing";
import {
  secureRevocationStorage,
  secureTokenStorage,
} from "@/services/tokenStorage";

import packageJson from "../package.json";
import { browserAppearance } from "./standIns/appearance";
import { browserBiometrics } from "./standIns/biometrics";
import { consoleCrashReporter } from "./standIns/crashReporter";
import { browserDocumentPicker } from "./standIns/documentPicker";
import { simulateFontScale } from "./standIns/fontScale";
import { browserPasskeys, lazyPasskeys } from "./standIns/passkeys";
import { simulatedPushNotifications } from "./standIns/pushNotifications";
import { browserQrScanner } from "./standIns/qrScanner";
import { unavailableScreenPrivacy } from "./standIns/screenPrivacy";
import { browserSharing } from "./standIns/sharing";
import {
  plainRevocationStorage,
  plainTokenStorage,
} from "./standIns/tokenStorage";

const API_PORT = 8000;

export function createDevServices(): Services {
  return Platform.OS === "web"
    ? createBrowserServices()
    : createPhoneServices();
}

function createPhoneServices(): Services {
  const metroHost = Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost";
  const apiUrl = `http://${metroHost}:${API_PORT}`;
  return {
    httpClient: createHttpClient(apiUrl),
    appVersion: packageJson.version,
    appearance: nativeAppearance,
    biometrics: nativeBiometrics,
    crashReporter: consoleCrashReporter,
    documentPicker: nativeDocumentPicker,
    links: createLinks(),
    liveUpdates: createLiveUpdates(apiUrl),
    network: nativeNetwork,
    passkeys: lazyPasskeys,
    priceSource: apiPriceSource,
    pushNotifications: simulatedPushNotifications,
    qrScanner: nativeQrScanner,
    screenPrivacy: nativeScreenPrivacy,
    sharing: nativeSharing,
    tokenStorage: secureTokenStorage,
    revocationStorage: secureRevocationStorage,
  };
}

function createBrowserServices(): Services {
  const fontScale = localStorage.getItem("canji.fontScale");
  if (fontScale) {
    simulateFontScale(Number(fontScale));
  }
  // End-to-end tests set this item, because each of their workers has its own server.
  const apiUrl =
    localStorage.getItem("canji.apiUrl") ??
    `http://${location.hostname}:${API_PORT}`;
  return {
    httpClient: createHttpClient(apiUrl),
    appVersion: packageJson.version,
    appearance: browserAppearance,
    biometrics: browserBiometrics,
    crashReporter: consoleCrashReporter,
    documentPicker: browserDocumentPicker,
    links: createLinks(),
    liveUpdates: createLiveUpdates(apiUrl),
    network: nativeNetwork,
    passkeys: browserPasskeys,
    priceSource: apiPriceSource,
    pushNotifications: simulatedPushNotifications,
    qrScanner: browserQrScanner,
    screenPrivacy: unavailableScreenPrivacy,
    sharing: browserSharing,
    tokenStorage: plainTokenStorage,
    revocationStorage: plainRevocationStorage,
  };
}
