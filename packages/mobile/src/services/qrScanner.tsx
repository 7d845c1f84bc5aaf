import { Camera, CameraView, scanFromURLAsync } from "expo-camera";
import { launchImageLibraryAsync } from "expo-image-picker";
import type { ComponentType } from "react";
import { StyleSheet } from "react-native";

export type CameraPreviewProps = {
  /** Called for every frame that shows a QR code. */
  onScan: (text: string) => void;
  onError: () => void;
};

export type QrScanner = {
  requestCameraPermission: () => Promise<boolean>;
  /** Fills its parent. */
  CameraPreview: ComponentType<CameraPreviewProps>;
  /** Returns the text of each QR code in an image that the user picks, or null on cancel. */
  scanImage: () => Promise<string[] | null>;
};

function CameraPreview({ onScan, onError }: CameraPreviewProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}

export const nativeQrScanner: QrScanner = {
  async requestCameraPermission() {
    return (await Camera.requestCameraPermissionsAsync()).granted;
  },
  CameraPreview,
  async scanImage() {
    // The system picker needs no permission, because it shares only the picked image.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: "images" });
    if (!assets?.[0]) {
      return null;
    }
    const results = await scanFromURLAsync(assets[0].uri, ["qr"]);
    return results.map(({ data }) => data);
  },
};
