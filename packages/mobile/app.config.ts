import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "ng.canji.wallet";
const BRAND_COLOR = "#1D1A5C";
const CAMERA_PERMISSIONS = {
  cameraPermission: "Canji uses the camera only to scan wallet QR codes.",
  microphonePermission: false,
};

const passkeyRpId = process.env.PASSKEY_RP_ID;

const config: ExpoConfig = {
  name: "Canji",
  slug: "canji",
  scheme: "canji",
  version: "1.0.0",
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: passkeyRpId ? [`webcredentials:${passkeyRpId}`] : [],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    "expo-secure-store",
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
        icon: "./assets/adaptive-icon.png",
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
