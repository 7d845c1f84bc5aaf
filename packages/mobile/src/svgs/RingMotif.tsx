import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Svg, { Circle } from "react-native-svg";

const SOLID_RADII = [12, 40, 68, 96];
const DOTTED_RADII = [26, 54, 82];
const DOT_SPACING = 7;

type RingMotifProps = {
  size: number;
  color: string;
  style: StyleProp<ViewStyle>;
};

/** Concentric rings from resist-dyed cloth. `style` positions it in its parent. */
export function RingMotif({ size, color, style }: RingMotifProps) {
  return (
    <View aria-hidden style={[styles.motif, style]}>
      <Svg
        width={size}
        height={size}
        viewBox="-100 -100 200 200"
        fill="none"
        stroke={color}
      >
        {SOLID_RADII.map((radius) => (
          <Circle key={radius} r={radius} strokeWidth={0.7} />
        ))}
        {DOTTED_RADII.map((radius) => (
          <Circle
            key={radius}
            r={radius}
            strokeWidth={2}
            strokeLinecap="round"
            strokeDasharray={[0.01, DOT_SPACING]}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  motif: { position: "absolute", opacity: 0.2, pointerEvents: "none" },
});
