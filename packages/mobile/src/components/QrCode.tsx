import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { brandColors, radii, spacing } from "@/theme";

export const QUIET_ZONE = spacing.edge;

type QrCodeProps = { label: string; value: string; size: number };

/** Scanners need dark modules on white in both colour schemes. `size` excludes the quiet zone. */
export function QrCode({ label, value, size }: QrCodeProps) {
  return (
    <View accessible role="img" aria-label={label} style={styles.code}>
      <QRCode value={value} size={size} color={brandColors.ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  code: {
    alignSelf: "center",
    padding: QUIET_ZONE,
    borderRadius: radii.card,
    backgroundColor: brandColors.white,
  },
});
