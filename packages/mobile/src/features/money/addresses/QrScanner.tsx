import { Linking, StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { useServices } from "@/hooks/useServices";
import { brandColors, radii } from "@/theme";

import type { QrScan } from "./useQrScan";

const CORNER_MARKS_PATH =
  "M16 30v-8a6 6 0 0 1 6-6h8M70 16h8a6 6 0 0 1 6 6v8M84 70v8a6 6 0 0 1-6 6h-8M30 84h-8a6 6 0 0 1-6-6v-8";

/** The camera sheet or, without a camera, a notice that stays beside the field until it is filled. */
export function QrScanner({
  scan,
  hasAddress,
}: {
  scan: QrScan;
  hasAddress: boolean;
}) {
  const { cameraState } = scan;
  const isDenied = cameraState === "denied";
  const settingsAction = {
    label: "Open settings",
    onPress: () => Linking.openSettings(),
  };

  return (
    <>
      {(isDenied || cameraState === "unavailable") && !hasAddress && (
        <>
          <Banner
            tone="warning"
            icon="camera"
            message={`${isDenied ? "Camera access is off" : "The camera didn’t start"}. Paste the address above instead.`}
            action={isDenied ? settingsAction : undefined}
          />
          <ImageScanButton scan={scan} />
        </>
      )}
      <Sheet
        title="Scan a QR code"
        isOpen={cameraState === "open"}
        onClose={scan.closeCamera}
      >
        <Viewfinder scan={scan} />
        <Text variant="caption" color="textMuted" align="center">
          Point your camera at their QR code.
        </Text>
        <ImageScanButton scan={scan} />
      </Sheet>
    </>
  );
}

function Viewfinder({ scan }: { scan: QrScan }) {
  const { CameraPreview } = useServices().qrScanner;
  return (
    <View
      accessible
      role="img"
      aria-label="Camera view"
      style={styles.viewfinder}
    >
      {scan.cameraState === "open" && (
        <CameraPreview
          onScan={scan.acceptText}
          onError={scan.reportCameraError}
        />
      )}
      <Svg
        viewBox="0 0 100 100"
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      >
        <Path
          d={CORNER_MARKS_PATH}
          fill="none"
          stroke={brandColors.accent}
          strokeWidth={1.4}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

function ImageScanButton({
  scan: { imageError, scanImage },
}: {
  scan: QrScan;
}) {
  return (
    <>
      {imageError && <Banner tone="danger" message={imageError} />}
      <Button
        label="Choose a QR image"
        icon="image"
        variant="secondary"
        size="small"
        onPress={scanImage}
      />
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    aspectRatio: 1,
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: brandColors.header,
  },
});
