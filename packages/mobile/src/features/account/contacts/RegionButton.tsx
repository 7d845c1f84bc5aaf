import type { CountryCode } from "libphonenumber-js/mobile";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { maxFontScales, spacing, useColors } from "@/theme";

import { getRegion } from "./regions";

type RegionButtonProps = { region: CountryCode; onPress: () => void };

export function RegionButton({ region, onPress }: RegionButtonProps) {
  const colors = useColors();
  const { name, callingCode } = getRegion(region);
  return (
    <Touchable
      aria-label={`Country: ${name}, ${callingCode}`}
      onPress={onPress}
      style={styles.button}
    >
      <Text
        variant="bodyStrong"
        maxFontSizeMultiplier={maxFontScales.inline}
      >{`${region} ${callingCode}`}</Text>
      <Icon name="chevronDown" size={18} />
      <View style={[styles.divider, { backgroundColor: colors.border }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingRight: spacing.xs,
  },
  divider: { width: 1, height: 24 },
});
