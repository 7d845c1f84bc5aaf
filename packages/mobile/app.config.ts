import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "ng.canji.wallet";
// Both stores require a higher number for each upload.
const BUILD_NUMBER = 3;
const BRAND_COLOR = "#1D1A5C";
const HOST_PATTERN = /^[a-z\d.-]+$/;
// The paths of src/routes/links.ts. iOS reads them from the server instead.
const LINK_PATH_PREFIXES = ["/r/", "/request/"];
const CAMERA_PERMISSIONS = {
  cameraPermission: "Canji uses the camera only to scan wallet QR codes.",
  microphonePermission: false,
};

// Libraries declare these for features that the app does not use.
// DETECT_SCREEN_CAPTURE must stay: expo-screen-capture uses it at start-up on Android 14.
const UNUSED_ANDROID_PERMISSIONS = [
  "READ_EXTERNAL_STORAGE",
  "READ_MEDIA_IMAGES",
  "SYSTEM_ALERT_WINDOW",
  "WRITE_EXTERNAL_STORAGE",
];

function requireSetting(
  name: string,
  value: string | undefined,
  pattern: RegExp,
): string {
  if (!value) {
    throw new Error(`${name} is not set; see .env.example`);
  }
  if (!pattern.test(value)) {
    throw new Error(`${name}=${value} does not match ${pattern}`);
  }
  return value;
}

// index.ts reads these two. Checking them here fails the build instead of the launch.
const apiUrl = requireSetting(
  "EXPO_PUBLIC_API_URL",
  process.env.EXPO_PUBLIC_API_URL,
  process.env.NODE_ENV === "production"
    ? /^https:\/\/\S+$/
    : /^https?:\/\/\S+$/,
);
requireSetting(
  "EXPO_PUBLIC_BUGSNAG_API_KEY",
  process.env.EXPO_PUBLIC_BUGSNAG_API_KEY,
  /^[\da-f]{32}$/i,
);
const passkeyRpId = requireSetting(
  "PASSKEY_RP_ID",
  process.env.PASSKEY_RP_ID,
  HOST_PATTERN,
);
const linkHost = requireSetting(
  "LINK_HOST",
  process.env.LINK_HOST || new URL(apiUrl).hostname,
  HOST_PATTERN,
);

const config: ExpoConfig = {
  name: "Canji",
  slug: "canji",
  scheme: "canji",
  version: "2.0.0",
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    associatedDomains: [
      `webcredentials:${passkeyRpId}`,
      `applinks:${linkHost}`,
    ],
    infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map(
      (name) => `android.permission.${name}`,
    ),
    intentFilters: [
      {
        action: "VIEW",
        autoVerify: true,
        category: ["BROWSABLE", "DEFAULT"],
        data: LINK_PATH_PREFIXES.map((pathPrefix) => ({
          scheme: "https",
          host: linkHost,
          pathPrefix,
        })),
      },
    ],
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    "expo-secure-store",
    // An app built with Xcode 27 does not launch without the scene life cycle.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-camera", { ...CAMERA_PERMISSIONS, recordAudioAndroid: false }],
    [
      "expo-image-picker",
      {
        ...CAMERA_PERMISSIONS,
        photosPermission: "Canji reads a wallet QR code from a photo you pick.",
      },
    ],
    [
      "expo-local-authentication",
      {
        faceIDPermission:
          "Canji uses Face ID to unlock the app and before you pay.",
      },
    ],
    [
      "expo-notifications",
      {
        icon: "./assets/notification-icon.png",
        color: BRAND_COLOR,
        defaultChannel: "account",
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/adaptive-icon.png",
        imageWidth: 220,
        backgroundColor: BRAND_COLOR,
      },
    ],
  ],
};

export default config;
