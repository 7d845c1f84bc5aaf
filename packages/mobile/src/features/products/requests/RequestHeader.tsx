import type { PaymentRequestSummary } from "@canji/api-client";
import { StyleSheet } from "react-native";

import { AmountText } from "@/components/AmountText";
import { PersonAvatar } from "@/components/Avatar";
import { Card } from "@/components/Card";
import { VStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { spacing } from "@/theme";

import { getPartyName } from "./describeRequest";

type RequestHeaderProps = { request: PaymentRequestSummary; heading: string };

export function RequestHeader({ request, heading }: RequestHeaderProps) {
  const isCompact = useIsCompactHeight();
  const name = getPartyName(request);
  return (
    <VStack align="center" gap={isCompact ? "xs" : "sm"}>
      {name !== undefined && (
        <PersonAvatar name={name} size={isCompact ? 48 : 64} />
      )}
      <Text role="heading" variant="button" align="center">
        {heading}
      </Text>
      <AmountText
        amount={request.amount}
        code={request.assetCode}
        variant="display"
        align="center"
        isAlwaysVisible={request.status === "open"}
      />
      {request.note !== null && (
        <Card style={styles.note}>
          <Text variant="label" align="center">
            {request.note}
          </Text>
        </Card>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({ note: { paddingVertical: spacing.sm } });
