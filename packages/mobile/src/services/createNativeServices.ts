import { createHttpClient } from "@canji/api-client";

import { nativeBiometrics } from "./biometrics";
import { nativeDocumentPicker } from "./documentPicker";
import { nativeNetwork } from "./network";
import { nativePasskeys } from "./passkeys";
import { apiPriceSource } from "./priceSource";
import type { Services } from "./Services";
import { nativeSharing } from "./sharing";
import { secureTokenStorage } from "./tokenStorage";

export function createNativeServices(apiUrl: string): Services {
  return {
    httpClient: createHttpClient(apiUrl),
    biometrics: nativeBiometrics,
    documentPicker: nativeDocumentPicker,
    network: nativeNetwork,
    passkeys: nativePasskeys,
    priceSource: apiPriceSource,
    sharing: nativeSharing,
    tokenStorage: secureTokenStorage,
  };
}
