import type { ComponentProps } from "react";
import { View } from "react-native";

import { OfflineBanner } from "@/components/Banner";
import { PinPad } from "@/components/PinPad";
import { Screen } from "@/components/Screen";
import type { ScreenHeaderProps } from "@/components/ScreenHeader";
import { ScreenIntro } from "@/components/ScreenIntro";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { useIsOnline } from "@/hooks/useIsOnline";
import { spacing } from "@/theme";

export type PinStepText = {
  header: ScreenHeaderProps;
  title: string;
  message: string;
};

/** A whole screen that takes one PIN on the round keypad. */
export function PinStep({
  header,
  title,
  message,
  disabled,
  ...pinPadProps
}: PinStepText & ComponentProps<typeof PinPad>) {
  const isOnline = useIsOnline();
  const paddingTop = useIsCompactHeight() ? 0 : spacing.xl;
  // The title changes between entries without a navigation that a screen reader would notice.
  useAnnouncement(title);

  return (
    <Screen {...header}>
      <View style={{ paddingTop }}>
        <ScreenIntro title={title} message={message} align="center" />
      </View>
      <OfflineBanner message="Reconnect to continue." />
      <PinPad shape="round" disabled={disabled || !isOnline} {...pinPadProps} />
    </Screen>
  );
}
