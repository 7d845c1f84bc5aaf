import { NavigationContainerRefContext } from "@react-navigation/native";
import { useCallback, useContext, useSyncExternalStore } from "react";

import { sizes, spacing } from "@/theme";

const ICON_BUTTON_INSET = spacing.edge + sizes.touchTarget + spacing.xs;
const TEXT_BUTTON_INSET = 92;
const LABELLED_BUTTON_INSET = 146;
// These tabs have their title on the left, and at most one labelled button on the right.
const LARGE_TITLE_ROUTES = ["Bills", "Invest", "Activity"];

/** Returns the horizontal insets that leave the buttons of the current header uncovered. */
export function useHeaderInsets() {
  const container = useContext(NavigationContainerRefContext);
  const subscribe = useCallback(
    (onChange: () => void) =>
      container?.addListener("state", onChange) ?? (() => {}),
    [container],
  );
  const routeName = useSyncExternalStore(
    subscribe,
    () => container?.getCurrentRoute()?.name ?? "",
  );

  if (routeName === "Receive") {
    return { left: ICON_BUTTON_INSET, right: TEXT_BUTTON_INSET };
  }
  return LARGE_TITLE_ROUTES.includes(routeName)
    ? { left: spacing.lg, right: LABELLED_BUTTON_INSET }
    : { left: ICON_BUTTON_INSET, right: ICON_BUTTON_INSET };
}
