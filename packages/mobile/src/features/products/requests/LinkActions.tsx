import { Button } from "@/components/Button";
import { HStack } from "@/components/Stack";
import { useCopyText } from "@/hooks/useCopyText";
import { useServices } from "@/hooks/useServices";

type LinkActionsProps = {
  url: string;
  /** Introduces `url` in the shared text. */
  message: string;
  disabled?: boolean;
};

export function LinkActions({ url, message, disabled }: LinkActionsProps) {
  const copyText = useCopyText();
  const { sharing } = useServices();
  return (
    <HStack gap="sm" align="stretch">
      <Button
        label="Copy link"
        variant="secondary"
        fillsRow
        disabled={disabled}
        onPress={() => copyText("Link", url)}
      />
      <Button
        label="Share link"
        fillsRow
        disabled={disabled}
        onPress={() => sharing.shareText(`${message}: ${url}`)}
      />
    </HStack>
  );
}
