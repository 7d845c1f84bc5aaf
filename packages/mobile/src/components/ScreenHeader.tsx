import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAndroidBack } from "@/hooks/useAndroidBack";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { maxFontScales, sizes, spacing } from "@/theme";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

export type ScreenHeaderProps = {
  /** A string is set as the heading; an element is centred as it is. */
  title?: ReactNode;
  /** `tab` is a large title without a back button. */
  kind?: "back" | "close" | "tab";
  /** Replaces going back in the stack, for the button and for Android's back action. */
  onBack?: () => void;
  headerAction?: ReactNode;
};

export function ScreenHeader({
  title,
  kind = "back",
  onBack,
  headerAction,
}: ScreenHeaderProps) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useAndroidBack(isFocused ? onBack : undefined);
  const [actionWidth, setActionWidth] = useState<number>(sizes.touchTarget);
  // The margin centres the title beside a wide action, unless large text needs that width.
  const titleMargin = useIsLargeText() ? 0 : actionWidth - sizes.touchTarget;

  if (kind === "tab") {
    return (
      <View style={[styles.header, styles.tabHeader]}>
        <Text
          role="heading"
          variant="title"
          maxFontSizeMultiplier={maxFontScales.inline}
        >
          {title}
        </Text>
        {headerAction}
      </View>
    );
  }
  return (
    <View style={styles.header}>
      <IconButton
        icon={kind === "close" ? "close" : "arrowBack"}
        label={kind === "close" ? "Close" : "Back"}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={[styles.title, { marginLeft: titleMargin }]}>
        {typeof title === "string" ? (
          <Text
            role="heading"
            variant="button"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScales.inline}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <View
        style={styles.action}
        onLayout={({ nativeEvent: { layout } }) =>
          setActionWidth(Math.max(layout.width, sizes.touchTarget))
        }
      >
        {headerAction}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  tabHeader: {
    justifyContent: "space-between",
    paddingHorizontal: spacing.edge,
  },
  title: { flex: 1, alignItems: "center" },
  action: { minWidth: sizes.touchTarget },
});
