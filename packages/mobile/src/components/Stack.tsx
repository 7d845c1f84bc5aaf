import { View, type ViewProps, type ViewStyle } from "react-native";

import { spacing } from "@/theme";

type StackProps = ViewProps & {
  gap?: keyof typeof spacing;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  flex?: number;
};

export function VStack({
  gap,
  align,
  justify,
  flex,
  style,
  ...props
}: StackProps) {
  const layout = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex,
  };
  return <View style={[layout, style]} {...props} />;
}

export function HStack({
  align = "center",
  wraps = false,
  style,
  ...props
}: StackProps & { wraps?: boolean }) {
  const flexWrap = wraps ? "wrap" : "nowrap";
  return (
    <VStack
      align={align}
      style={[{ flexDirection: "row", flexWrap }, style]}
      {...props}
    />
  );
}
