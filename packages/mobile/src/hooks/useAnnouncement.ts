import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Has a screen reader speak `message` whenever it changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  // The context is undefined in toasts and sheets, which render outside the screens.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (!message || navigation?.isFocused() === false) {
      return;
    }
    if (Platform.OS === "ios") {
      // Without the queue, each announcement would interrupt the previous one.
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
    } else {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
}
