import type { HttpClient } from "@canji/api-client";

import type { Appearance } from "./appearance";
import type { Biometrics } from "./biometrics";
import type { CrashReporter } from "./crashReporter";
import type { DocumentPicker } from "./documentPicker";
import type { Links } from "./links";
import type { LiveUpdates } from "./liveUpdates";
import type { Network } from "./network";
import type { Passkeys } from "./passkeys";
import type { PriceSource } from "./priceSource";
import type { PushNotifications } from "./pushNotifications";
import type { QrScanner } from "./qrScanner";
import type { ScreenPrivacy } from "./screenPrivacy";
import type { Sharing } from "./sharing";
import type { TokenStorage } from "./tokenStorage";

/** Everything that an entry point builds and passes to the app. */
export type Services = {
  httpClient: HttpClient;
  /** The installed version, such as "2.0.0". */
  appVersion: string;
  appearance: Appearance;
  biometrics: Biometrics;
  crashReporter: CrashReporter;
  documentPicker: DocumentPicker;
  links: Links;
  liveUpdates: LiveUpdates;
  network: Network;
  passkeys: Passkeys;
  priceSource: PriceSource;
  pushNotifications: PushNotifications;
  qrScanner: QrScanner;
  screenPrivacy: ScreenPrivacy;
  sharing: Sharing;
  tokenStorage: TokenStorage;
  /** Holds the token of a signed-out session until the server has revoked it. */
  revocationStorage: TokenStorage;
};
