import { Button } from "@/components/Button";
import { HStack } from "@/components/Stack";
import { useServices } from "@/hooks/useServices";

type ReceiveActionsProps = {
  /** The message is undefined while there is nothing to share. */
  shareMessage: string | undefined;
  canRequest: boolean;
  onRequest: () => void;
};

export function ReceiveActions({
  shareMessage,
  canRequest,
  onRequest,
}: ReceiveActionsProps) {
  const { sharing } = useServices();
  return (
    <HStack gap="sm" align="stretch">
      <Button
        label="Share"
        icon="share"
        variant="secondary"
        fillsRow
        disabled={shareMessage === undefined}
        onPress={() => shareMessage && sharing.shareText(shareMessage)}
      />
      <Button
        label="Request"
        fillsRow
        disabled={!canRequest}
        onPress={onRequest}
      />
    </HStack>
  );
}
