import type { BillToken, TransactionSummary } from "@canji/api-client";

import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { VStack, HStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { TextButton } from "@/components/TextButton";
import { useCopyText } from "@/hooks/useCopyText";

import { formatToken } from "./billLabels";
import { isVoid } from "./describeTransaction";

/** The tokens of a prepaid electricity payment. Renders nothing for any other transaction. */
export function TokenCard({
  transaction,
}: {
  transaction: TransactionSummary;
}) {
  const { details, status } = transaction;
  if (details.kind !== "bill" || details.meterType !== "prepaid") {
    return null;
  }
  if (status === "pending") {
    return (
      <Banner
        tone="info"
        icon="flash"
        title="Your token isn’t ready yet."
        message="We’ll tell you as soon as it is. You don’t need to pay again."
      />
    );
  }

  const [firstToken, secondToken] = details.tokens;
  if (isVoid(transaction) || !firstToken) {
    return null;
  }
  return (
    <Card background="accentBackground">
      {secondToken ? (
        <TokenList tokens={details.tokens} />
      ) : (
        <SingleToken token={firstToken} />
      )}
    </Card>
  );
}

function SingleToken({ token }: { token: BillToken }) {
  const copyText = useCopyText();
  return (
    <VStack align="center" gap="sm">
      <Text variant="caption" color="textMuted">
        Your token
      </Text>
      <TokenDigits value={token.value} align="center" />
      <Chip
        label="Copy token"
        icon="copy"
        background="background"
        onPress={() => copyText("Token", token.value)}
      />
    </VStack>
  );
}

function TokenList({ tokens }: { tokens: BillToken[] }) {
  const copyText = useCopyText();
  return (
    <VStack gap="sm">
      <Text variant="labelStrong">
        Enter these {tokens.length} tokens in this order
      </Text>
      {tokens.map(({ label, value }) => (
        <VStack key={value}>
          <HStack justify="space-between" gap="sm" wraps>
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
            <TextButton
              label="Copy"
              align="flex-end"
              accessibilityLabel={`Copy ${label.toLowerCase()}`}
              onPress={() => copyText(label, value)}
            />
          </HStack>
          <TokenDigits value={value} align="left" />
        </VStack>
      ))}
    </VStack>
  );
}

function TokenDigits({
  value,
  align,
}: {
  value: string;
  align: "left" | "center";
}) {
  return (
    <Text
      variant="heading"
      align={align}
      // A screen reader would otherwise read each group as a number in the thousands.
      aria-label={value.split("").join(" ")}
    >
      {formatToken(value)}
    </Text>
  );
}
