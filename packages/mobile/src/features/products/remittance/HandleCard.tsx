import type { RemittanceProfileResponse } from "@canji/api-client";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FittedText } from "@/components/FittedText";
import { IconButton } from "@/components/IconButton";
import { VStack, HStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useCopyText } from "@/hooks/useCopyText";
import { useServices } from "@/hooks/useServices";
import { spacing } from "@/theme";

export function formatPayLinkMessage(payUrl: string): string {
  return `You can send me money with PayPal through Canji: ${payUrl}`;
}

export function HandleCard({
  profile: { handle, payUrl },
}: {
  profile: RemittanceProfileResponse;
}) {
  const { sharing } = useServices();
  const copyText = useCopyText();

  return (
    <Card background="accentBackground" hasMotif gap="md" style={styles.card}>
      <VStack gap="xs">
        <Text variant="caption" color="textMuted">
          Your receive handle
        </Text>
        <FittedText text={handle} variant="amount" />
        <Text variant="caption" color="textMuted">
          Share your link. Friends and family pay with PayPal, and it lands in
          your wallet.
        </Text>
      </VStack>
      <HStack gap="sm">
        <Button
          label="Share my link"
          icon="share"
          size="small"
          fillsRow
          onPress={() => sharing.shareText(formatPayLinkMessage(payUrl))}
        />
        <IconButton
          icon="copy"
          label="Copy my link"
          background="background"
          onPress={() => copyText("Link", payUrl)}
        />
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.edge } });
