import { useEffect } from "react";

import { Text } from "@/components/Text";
import type { CameraPreviewProps, QrScanner } from "@/services/qrScanner";

function CameraPreview({ onScan }: CameraPreviewProps) {
  useEffect(() => {
    function scanPastedText({ clipboardData }: ClipboardEvent) {
      onScan(clipboardData?.getData("text") ?? "");
    }
    document.addEventListener("paste", scanPastedText);
    return () => document.removeEventListener("paste", scanPastedText);
  }, [onScan]);

  return (
    <Text variant="caption" color="onHeaderMuted" align="center">
      {"Paste text to\nsimulate a scan"}
    </Text>
  );
}

/** Takes its answers from localStorage, because the browser's decoder downloads WebAssembly. */
export const browserQrScanner: QrScanner = {
  requestCameraPermission: () =>
    Promise.resolve(
      localStorage.getItem("canji.cameraPermission") !== "denied",
    ),
  CameraPreview,
  scanImage() {
    const text = localStorage.getItem("canji.qrImageText");
    return Promise.resolve(text === null ? [] : [text]);
  },
};
