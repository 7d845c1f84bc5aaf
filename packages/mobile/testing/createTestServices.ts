import { createHttpClient } from "@canji/api-client";
import NodeWebSocket from "ws";

import { createLiveUpdates } from "@/services/liveUpdates";
import { apiPriceSource } from "@/services/priceSource";
import type { Services } from "@/services/Services";

import { simulator } from "./simulator";
import { unavailableBiometrics } from "../dev/standIns/biometrics";
import { simulatedPushNotifications } from "../dev/standIns/pushNotifications";
import {
  plainRevocationStorage,
  plainTokenStorage,
} from "../dev/standIns/tokenStorage";

export function createTestServices(): Services {
  const httpClient = createHttpClient(simulator.url);
  // Node would otherwise reuse a connection that the server is closing for being idle.
  httpClient.defaults.headers.common.Connection = "close";

  return {
    httpClient,
    appVersion: "2.0.0",
    appearance: { setColorScheme: jest.fn() },
    biometrics: unavailableBiometrics,
    crashReporter: { setUserId: jest.fn(), reportError: jest.fn() },
    documentPicker: { pickDocument: async () => null },
    links: { watchUrls: () => () => {} },
    liveUpdates: createLiveUpdates(simulator.url, NodeWebSocket),
    network: { watchConnection: () => () => {} },
    passkeys: {
      isSupported: async () => false,
      createCredential: async () => null,
      getAssertion: async () => null,
    },
    priceSource: apiPriceSource,
    pushNotifications: simulatedPushNotifications,
    qrScanner: {
      requestCameraPermission: async () => false,
      CameraPreview: () => null,
      scanImage: async () => null,
    },
    screenPrivacy: { enableCover: jest.fn(), disableCover: jest.fn() },
    sharing: { shareText: jest.fn(), shareFile: jest.fn() },
    tokenStorage: plainTokenStorage,
    revocationStorage: plainRevocationStorage,
  };
}

export const offlineNetwork: Services["network"] = {
  watchConnection(listener) {
    listener(false);
    return () => {};
  },
};
