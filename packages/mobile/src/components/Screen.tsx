import { Divider, Layout } from "@ui-kitten/components";
import {
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { RefreshControl, StyleSheet } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FontScaleLimitContext } from "@/hooks/useFontScale";
import { useHasContentBelow } from "@/hooks/useHasContentBelow";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { maxFontScales, spacing, useColors } from "@/theme";

import { BannerLayoutContext } from "./Banner";
import { ViewportContext } from "./KeepInView";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";

type ScreenProps = ScreenHeaderProps & {
  hasHeader?: boolean;
  /** Stays above the home bar and the keyboard. */
  footer?: ReactNode;
  /** The terms or error of a keypad form follow the content, or stay above the footer if space is short. */
  terms?: ReactNode;
  onRefresh?: () => unknown;
  /** False if the content is its own list, which then also sets its own edge padding. */
  scrolls?: boolean;
  gap?: keyof typeof spacing;
};

export function Screen({
  hasHeader = true,
  footer,
  terms,
  onRefresh,
  scrolls = true,
  gap = "lg",
  children,
  ...headerProps
}: PropsWithChildren<ScreenProps>) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactHeight();
  const refreshProps = usePullToRefresh(onRefresh);
  const { hasContentBelow, viewportHeight, scrollProps } = useHasContentBelow();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const viewport = useMemo(
    () => ({
      height: viewportHeight,
      scrollTo: (y: number) =>
        scrollRef.current?.scrollTo({ y, animated: false }),
    }),
    [viewportHeight],
  );
  const fontScaleLimit =
    terms === undefined ? maxFontScales.body : maxFontScales.inline;
  const pinsTerms = isCompact && terms !== undefined;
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
          {...scrollProps}
          ref={scrollRef}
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
              paddingTop: pinsTerms ? spacing.xs : spacing.sm,
              paddingBottom: footer ? spacing.xs : bottomPadding,
            },
          ]}
        >
          <FontScaleLimitContext value={fontScaleLimit}>
            <ViewportContext value={viewport}>{children}</ViewportContext>
            {!pinsTerms && (
              <BannerLayoutContext value="inline">{terms}</BannerLayoutContext>
            )}
          </FontScaleLimitContext>
        </KeyboardAwareScrollView>
      ) : (
        // Above a footer with a text field, the list handles the keyboard itself.
        <KeyboardAvoidingView
          behavior="padding"
          enabled={!footer}
          style={styles.fill}
        >
          {children}
        </KeyboardAvoidingView>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomPadding - spacing.sm }}>
          <Layout
            style={[
              styles.footer,
              pinsTerms && styles.denseFooter,
              { paddingBottom: bottomPadding },
            ]}
            onLayout={(event) =>
              setFooterHeight(event.nativeEvent.layout.height)
            }
          >
            {hasContentBelow && <Divider style={styles.footerEdge} />}
            {pinsTerms && (
              <FontScaleLimitContext value={fontScaleLimit}>
                <BannerLayoutContext value="dense">{terms}</BannerLayoutContext>
              </FontScaleLimitContext>
            )}
            {footer}
          </Layout>
        </KeyboardStickyView>
      )}
    </Layout>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.edge },
  // The divider is positioned absolutely, so that showing it does not resize the scroll view.
  footerEdge: { position: "absolute", top: 0, left: 0, right: 0 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.edge,
    paddingTop: spacing.sm,
  },
  denseFooter: { gap: spacing.xs, paddingTop: spacing.xs },
});
