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
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  brandColors,
  MOTION_DURATION_MS,
  radii,
  spacing,
  useColors,
} from "@/theme";

import { Column, Row } from "./Stack";
import { Text } from "./Text";

const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };

export type SheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  titleAccessory?: ReactNode;
  isDismissible?: boolean;
};

/** A bottom sheet. It closes on Android back and when its screen loses focus. */
export function Sheet({
  isOpen,
  onClose,
  title,
  titleAccessory,
  isDismissible = true,
  children,
}: PropsWithChildren<SheetProps>) {
  const insets = useSafeAreaInsets();
  const isVisible = useIsFocused() && isOpen;
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  const handleBackPress = useEffectEvent(() => {
    if (isDismissible) {
      onClose();
    }
    return true;
  });

  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
      isPresentedRef.current = true;
      modalRef.current?.present();
      const subscription = BackHandler.addEventListener(
        "hardwareBackPress",
        () => handleBackPress(),
      );
      return () => subscription.remove();
    }
    if (isPresentedRef.current) {
      modalRef.current?.dismiss();
    }
  }, [isVisible]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessibilityLabel="Dismiss"
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.6}
        style={[props.style, styles.backdrop]}
        pressBehavior={isDismissible ? "close" : "none"}
      />
    ),
    [isDismissible],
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
      topInset={insets.top + spacing.sm}
      onDismiss={() => {
        isPresentedRef.current = false;
        onClose();
      }}
    >
      <BottomSheetScrollView>
        <Column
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
          <Row justify="space-between" gap="md">
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            {titleAccessory}
          </Row>
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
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
