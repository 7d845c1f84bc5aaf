import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

export type ScreenPrivacy = {
  /** Hides the screen in the app switcher. On Android this also blocks screenshots. */
  enableCover: () => Promise<void>;
  disableCover: () => Promise<void>;
};

const MAX_BLUR_INTENSITY = 1;

export const nativeScreenPrivacy: ScreenPrivacy =
  Platform.OS === "ios"
    ? {
        enableCover: () =>
          ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
        disableCover: () => ScreenCapture.disableAppSwitcherProtectionAsync(),
      }
    : {
        enableCover: () => ScreenCapture.preventScreenCaptureAsync(),
        disableCover: () => ScreenCapture.allowScreenCaptureAsync(),
      };
