import { createContext, useContext } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useIsOnline } from "@/hooks/useIsOnline";
import {
  maxFontScales,
  radii,
  sizes,
  spacing,
  tones,
  useColors,
} from "@/theme";
import { describeError } from "@/utils/describeError";
import { formatLastUpdated } from "@/utils/formatDate";

import { Icon, type IconName } from "./Icon";
import { VStack } from "./Stack";
import { Text } from "./Text";
import { TextButton } from "./TextButton";
import { Touchable } from "./Touchable";

const DEFAULT_ICONS = {
  info: "info",
  success: "checkCircle",
  warning: "alertTriangle",
  danger: "alertCircle",
} satisfies Record<string, IconName>;

/**
 * `stacked` puts a banner's action under its message. With `inline` the action continues the
 * message, and the whole banner is its touch target. `dense` is `inline` with less padding.
 */
export const BannerLayoutContext = createContext<
  "stacked" | "inline" | "dense"
>("stacked");

export type BannerProps = {
  tone: keyof typeof DEFAULT_ICONS;
  message: string;
  title?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
};

export function Banner({
  tone,
  message,
  title,
  icon = DEFAULT_ICONS[tone],
  action,
}: BannerProps) {
  const colors = useColors();
  const layout = useContext(BannerLayoutContext);
  const color = tone === "info" ? "text" : tones[tone].foreground;
  // A banner can be pinned above or below the content, which must keep room to scroll.
  const textProps = {
    color,
    maxFontSizeMultiplier: maxFontScales.prominent,
  } as const;
  useAnnouncement(tone === "info" ? undefined : message);

  const style = [
    styles.banner,
    layout === "dense" && styles.dense,
    { backgroundColor: colors[tones[tone].background] },
  ];
  const messageText = (
    <Text variant="caption" style={styles.message} {...textProps}>
      {title !== undefined && (
        <Text variant="labelStrong" {...textProps}>{`${title} `}</Text>
      )}
      {message}
    </Text>
  );

  if (action && layout !== "stacked") {
    return (
      <Touchable
        aria-label={action.label}
        accessibilityHint={message}
        onPress={action.onPress}
        style={style}
      >
        <Icon name={icon} size={20} color={color} />
        <Text variant="caption" style={styles.fill} {...textProps}>
          {messageText}{" "}
          <Text variant="labelStrong" style={styles.link} {...textProps}>
            {action.label.replaceAll(" ", "\u00A0")}
          </Text>
        </Text>
      </Touchable>
    );
  }
  return (
    <View style={style}>
      <Icon name={icon} size={20} color={color} />
      <VStack flex={1} gap="xs" align="flex-start">
        {messageText}
        {action && <TextButton {...action} color={color} isUnderlined />}
      </VStack>
    </View>
  );
}

/** Shows an API error in the user's words, or nothing if there is none. */
export function ErrorBanner({
  error,
  onRetry,
  action = onRetry && { label: "Try again", onPress: onRetry },
}: {
  error: unknown;
  onRetry?: () => unknown;
  action?: BannerProps["action"];
}) {
  return error ? (
    <Banner tone="danger" message={describeError(error)} action={action} />
  ) : null;
}

/** Shows only while the phone is offline. */
export function OfflineBanner({
  message = "Payments are paused until you reconnect.",
  updatedAt,
  action,
}: {
  message?: string;
  /** When the data on the screen was loaded. */
  updatedAt?: number;
  action?: BannerProps["action"];
}) {
  return useIsOnline() ? null : (
    <Banner
      tone="warning"
      icon="wifiOff"
      title="You’re offline."
      action={action}
      message={
        updatedAt ? `${formatLastUpdated(updatedAt)}. ${message}` : message
      }
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
  },
  dense: {
    minHeight: sizes.touchTarget,
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
  fill: { flex: 1 },
  link: { textDecorationLine: "underline" },
  // The fixed width makes a long word, such as an e-mail address, break.
  message: { alignSelf: "stretch" },
});
