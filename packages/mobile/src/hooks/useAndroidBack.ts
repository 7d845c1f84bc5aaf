import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Replaces Android's back action while `onBack` is defined. The latest to be enabled wins. */
export function useAndroidBack(onBack: (() => unknown) | undefined): void {
  const isEnabled = Platform.OS === "android" && onBack !== undefined;
  const handleBackPress = useEffectEvent(() => {
    onBack?.();
    return true;
  });

  useEffect(() => {
    if (isEnabled) {
      const subscription = BackHandler.addEventListener(
        "hardwareBackPress",
        () => handleBackPress(),
      );
      return () => subscription.remove();
    }
  }, [isEnabled]);
}
