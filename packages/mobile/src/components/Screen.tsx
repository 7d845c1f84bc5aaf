import { Layout } from "@ui-kitten/components";
import { useState, type PropsWithChildren, type ReactNode } from "react";
import { RefreshControl, StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { spacing, useColors } from "@/theme";

import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";

type ScreenProps = ScreenHeaderProps & {
  hasHeader?: boolean;
  /** Stays above the home bar and the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => unknown;
  /** False if the content is its own list, which then also sets its own edge padding. */
  scrolls?: boolean;
  gap?: keyof typeof spacing;
};

export function Screen({
  hasHeader = true,
  footer,
  onRefresh,
  scrolls = true,
  gap = "lg",
  children,
  ...headerProps
}: PropsWithChildren<ScreenProps>) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  // The tab bar covers the bottom inset.
  const bottomPadding = Math.max(
    headerProps.kind === "tab" ? 0 : insets.bottom,
    spacing.lg,
  );

  return (
    <Layout
      style={[
        styles.fill,
        {
          paddingTop: Math.max(
            insets.top,
            hasHeader ? spacing.sm : spacing.edge,
          ),
        },
      ]}
    >
      {hasHeader && <ScreenHeader {...headerProps} />}
      {scrolls ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          refreshControl={
            onRefresh && (
              <RefreshControl {...refreshProps} tintColor={colors.textMuted} />
            )
          }
          style={styles.fill}
          contentContainerStyle={[
            styles.content,
            {
              gap: spacing[gap],
              paddingBottom: footer ? spacing.xs : bottomPadding,
            },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomPadding - spacing.sm }}>
          <Layout
            style={[styles.footer, { paddingBottom: bottomPadding }]}
            onLayout={(event) =>
              setFooterHeight(event.nativeEvent.layout.height)
            }
          >
            {footer}
          </Layout>
        </KeyboardStickyView>
      )}
    </Layout>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.edge,
    paddingTop: spacing.sm,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.edge,
    paddingTop: spacing.sm,
  },
});
