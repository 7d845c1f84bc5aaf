import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { useIsFocused } from "@react-navigation/native";
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import useLatestCallback from "use-latest-callback";

import { useAndroidBack } from "@/hooks/useAndroidBack";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { useModalScope } from "@/hooks/useModalScope";
import {
  brandColors,
  MOTION_DURATION_MS,
  radii,
  spacing,
  useColors,
} from "@/theme";

import { VStack, HStack } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

export type SheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  titleAccessory?: ReactNode;
  /** Content with its own heading hides the title, which screen readers still announce. */
  isTitleHidden?: boolean;
  isDismissible?: boolean;
};

/** A bottom sheet. It closes on Android back and when its screen loses focus. */
export function Sheet({
  isOpen,
  onClose,
  title,
  titleAccessory,
  isTitleHidden = false,
  isDismissible = true,
  children,
}: PropsWithChildren<SheetProps>) {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isVisible = useIsFocused() && isOpen;
  const isLargeText = useIsLargeText();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useAndroidBack(isVisible ? () => isDismissible && onClose() : undefined);
  useModalScope(isVisible);
  useAnnouncement(isVisible ? title : undefined);

  // Without this, a screen that regains focus during the closing animation would reopen its sheet.
  const reportFocusLoss = useEffectEvent(() => isOpen && onClose());

  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
      isPresentedRef.current = true;
      modalRef.current?.present();
    } else if (isPresentedRef.current) {
      modalRef.current?.dismiss();
      reportFocusLoss();
    }
  }, [isVisible]);

  // The owner learns of a dismissal when it starts, so a closing sheet accepts no more input.
  const requestClose = useLatestCallback(
    () => isOpen && isDismissible && onClose(),
  );
  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <SheetBackdrop
        {...props}
        isDismissible={isDismissible}
        onPress={requestClose}
      />
    ),
    [isDismissible, requestClose],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      enablePanDownToClose={isDismissible}
      stackBehavior="push"
      // An open sheet is misplaced if its `topInset` changes, as it can in split screen.
      maxDynamicContentSize={height - insets.top - spacing.sm}
      onAnimate={(_fromIndex, toIndex) => toIndex === -1 && requestClose()}
      onDismiss={() => {
        isPresentedRef.current = false;
        onClose();
      }}
    >
      <BottomSheetScrollView>
        <VStack
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={isDismissible ? onClose : undefined}
          gap="md"
          style={[
            styles.content,
            { paddingBottom: Math.max(insets.bottom, spacing.lg) },
          ]}
        >
          {!isTitleHidden && (
            <HStack justify="space-between" gap="md" wraps={isLargeText}>
              <Text role="heading" variant="heading" style={styles.title}>
                {title}
              </Text>
              {titleAccessory}
            </HStack>
          )}
          {children}
        </VStack>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackdrop({
  isDismissible,
  onPress,
  style,
  ...props
}: BottomSheetBackdropProps & { isDismissible: boolean; onPress: () => void }) {
  // A screen reader activates the library's backdrop by tapping its centre, which the sheet covers.
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      pressBehavior="none"
      style={[style, styles.backdrop]}
    >
      <Touchable
        aria-label="Dismiss"
        disabled={!isDismissible}
        onAccessibilityTap={onPress}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </BottomSheetBackdrop>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const colors = useColors();
  return (
    <View
      style={[
        style,
        styles.background,
        { backgroundColor: colors.background, borderColor: colors.border },
      ]}
    />
  );
}

function SheetHandle() {
  const colors = useColors();
  return (
    <View style={styles.handleArea}>
      <View style={[styles.handle, { backgroundColor: colors.border }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: brandColors.scrim },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
  },
  handleArea: {
    alignItems: "center",
    paddingTop: 10,
    paddingBottom: spacing.md,
  },
  handle: { width: 40, height: 4, borderRadius: 2 },
  content: { paddingHorizontal: spacing.edge },
  title: { flexShrink: 1 },
});
