import { Button } from "@/components/Button";
import { HStack } from "@/components/Stack";
import { useCopyText } from "@/hooks/useCopyText";
import { useServices } from "@/hooks/useServices";

export function AddressActions({ address }: { address: string }) {
  const copyText = useCopyText();
  const { sharing } = useServices();
  return (
    <HStack gap="sm" align="stretch">
      {/* The message is the address alone, so that the sender can paste all of it. */}
      <Button
        label="Share"
        icon="share"
        variant="secondary"
        fillsRow
        onPress={() => sharing.shareText(address)}
      />
      <Button
        label="Copy"
        icon="copy"
        fillsRow
        onPress={() => copyText("Address", address)}
      />
    </HStack>
  );
}
