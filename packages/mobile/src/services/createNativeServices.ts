import { createHttpClient } from "@canji/api-client";
import { nativeApplicationVersion } from "expo-application";

import { nativeAppearance } from "./appearance";
import { nativeBiometrics } from "./biometrics";
import { startBugsnag } from "./crashReporter";
import { nativeDocumentPicker } from "./documentPicker";
import { createLinks } from "./links";
import { createLiveUpdates } from "./liveUpdates";
import { nativeNetwork } from "./network";
import { nativePasskeys } from "./passkeys";
import { apiPriceSource } from "./priceSource";
import { nativePushNotifications } from "./pushNotifications";
import { nativeQrScanner } from "./qrScanner";
import { nativeScreenPrivacy } from "./screenPrivacy";
import type { Services } from "./Services";
import { nativeSharing } from "./sharing";
import { secureRevocationStorage, secureTokenStorage } from "./tokenStorage";

export function createNativeServices(
  apiUrl: string,
  bugsnagApiKey: string,
): Services {
  return {
    httpClient: createHttpClient(apiUrl),
    appVersion: nativeApplicationVersion ?? "0.0.0", // The value is null only in a browser.
    appearance: nativeAppearance,
    biometrics: nativeBiometrics,
    crashReporter: startBugsnag(bugsnagApiKey),
    documentPicker: nativeDocumentPicker,
    links: createLinks(),
    liveUpdates: createLiveUpdates(apiUrl),
    network: nativeNetwork,
    passkeys: nativePasskeys,
    priceSource: apiPriceSource,
    pushNotifications: nativePushNotifications,
    qrScanner: nativeQrScanner,
    screenPrivacy: nativeScreenPrivacy,
    sharing: nativeSharing,
    tokenStorage: secureTokenStorage,
    revocationStorage: secureRevocationStorage,
  };
}
