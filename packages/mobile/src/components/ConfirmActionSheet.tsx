import { ErrorBanner } from "./Banner";
import { Button } from "./Button";
import { Sheet, type SheetProps } from "./Sheet";
import { Text } from "./Text";

type ConfirmActionSheetProps = SheetProps & {
  message: string;
  confirmLabel: string;
  dismissLabel?: string;
  onConfirm: () => unknown;
  isLoading?: boolean;
  error?: unknown;
};

/** Asks before an action that is hard to undo. */
export function ConfirmActionSheet({
  message,
  confirmLabel,
  dismissLabel = "Cancel",
  onConfirm,
  isLoading,
  error,
  ...sheetProps
}: ConfirmActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <Text color="textMuted">{message}</Text>
      <ErrorBanner error={error} />
      <Button
        label={confirmLabel}
        variant="danger"
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button
        label={dismissLabel}
        variant="secondary"
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
