import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from "@react-navigation/native";
import { useState } from "react";

import { ConfirmActionSheet } from "./ConfirmActionSheet";

/** Asks before its screen is left with unsaved input. After a save, navigate from an effect. */
export function DiscardChangesSheet({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  // A covered screen cannot show the sheet, and must not block a payment above it from its Result.
  const isFocused = useIsFocused();
  usePreventRemove(hasChanges && isFocused, ({ data }) =>
    setBlockedAction(data.action),
  );

  return (
    <ConfirmActionSheet
      title="Discard what you’ve typed?"
      message="It hasn’t been saved."
      confirmLabel="Discard"
      isOpen={blockedAction !== undefined}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
