import type { TransactionSummary } from "@canji/api-client";
import { setStringAsync } from "expo-clipboard";
import { Linking } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FittedText } from "@/components/FittedText";
import { VStack, HStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useCopyText } from "@/hooks/useCopyText";
import { useToast } from "@/hooks/useToast";
import { formatTime } from "@/utils/formatDate";

/** Offers the dial string of an unpaid USSD request. Renders nothing for any other transaction. */
export function UssdDialCard({
  transaction: { status, details },
}: {
  transaction: TransactionSummary;
}) {
  const copyText = useCopyText();
  const showToast = useToast();
  if (status !== "pending" || details.kind !== "funding") {
    return null;
  }
  const { dialString, expiresAt, bankName } = details;
  if (!dialString || !expiresAt) {
    return null;
  }

  // Apple documents that the Phone app does not dial a link with * or #, so the code is also copied.
  async function dialCode(code: string) {
    await setStringAsync(code);
    showToast("Code copied. If it doesn’t dial, paste it in Phone.");
    await Linking.openURL(`tel:${encodeURIComponent(code)}`).catch(() =>
      showToast("Code copied. Paste it in your Phone app."),
    );
  }

  return (
    <Card background="header" hasMotif gap="lg">
      <VStack gap="xs">
        <FittedText
          text={dialString}
          accessibilityLabel={Array.from(dialString).join(" ")}
          variant="title"
          color="white"
        />
        <Text variant="caption" color="onHeaderMuted">
          {`Dial before ${formatTime(expiresAt)}, from the phone number that ${bankName} has for you.`}
        </Text>
      </VStack>
      <HStack gap="sm" align="stretch">
        <Button
          label="Dial"
          icon="phoneCall"
          variant="accent"
          size="small"
          fillsRow
          onPress={() => dialCode(dialString)}
        />
        <Button
          label="Copy"
          icon="copy"
          variant="onHeader"
          size="small"
          fillsRow
          onPress={() => copyText("Code", dialString)}
        />
      </HStack>
    </Card>
  );
}
