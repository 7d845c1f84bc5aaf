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
  // A covered screen cannot show the sheet.
  const isFocused = useIsFocused();
  usePreventRemove(hasChanges && isFocused, ({ data: { action } }) => {
    // Only a sent payment resets the stack, and its input is then no longer unsaved.
    if (action.type === "RESET") {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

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
