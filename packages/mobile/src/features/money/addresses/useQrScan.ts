import { selectionAsync } from "expo-haptics";
import { useState } from "react";

import { useServices } from "@/hooks/useServices";

type CameraState = "closed" | "open" | "denied" | "unavailable";

export type QrScan = ReturnType<typeof useQrScan>;

export function useQrScan(onScan: (text: string) => void) {
  const { qrScanner } = useServices();
  const [cameraState, setCameraState] = useState<CameraState>("closed");
  const [imageError, setImageError] = useState<string>();

  async function openCamera() {
    setImageError(undefined);
    setCameraState(
      (await qrScanner.requestCameraPermission()) ? "open" : "denied",
    );
  }

  function acceptText(text: string) {
    void selectionAsync();
    setCameraState("closed");
    onScan(text);
  }

  function acceptImageTexts([text, ...otherTexts]: string[]) {
    if (text === undefined) {
      setImageError(
        "We couldn’t find a QR code in that image. Crop it closer, or paste the address.",
      );
    } else if (otherTexts.some((otherText) => otherText !== text)) {
      setImageError(
        "That image has more than one QR code. Crop it to the one you want.",
      );
    } else {
      acceptText(text);
    }
  }

  async function scanImage() {
    setImageError(undefined);
    try {
      const texts = await qrScanner.scanImage();
      if (texts) {
        acceptImageTexts(texts);
      }
    } catch {
      setImageError(
        "We couldn’t open that image. Try another, or paste the address.",
      );
    }
  }

  return {
    cameraState,
    imageError,
    openCamera,
    // The sheet also reports its closing after a camera error, whose notice must stay.
    closeCamera: () =>
      setCameraState((state) => (state === "open" ? "closed" : state)),
    reportCameraError: () => setCameraState("unavailable"),
    acceptText,
    scanImage,
  };
}
