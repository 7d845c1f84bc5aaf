import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

type TouchableProps = Omit<PressableProps, "style" | "onPress"> & {
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a role and press feedback. */
export function Touchable({
  role = "button",
  style,
  onPress,
  ...props
}: TouchableProps) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      onPress={() => onPress?.()}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
