import type { OrderResponse } from "@canji/api-client";
import { StyleSheet } from "react-native";

import { AmountText, useMaskedText } from "@/components/AmountText";
import { AssetIcon } from "@/components/AssetIcon";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { ProgressBar } from "@/components/ProgressBar";
import { HStack, VStack } from "@/components/Stack";
import { StatusTag } from "@/components/StatusTag";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { spacing } from "@/theme";
import { formatDate } from "@/utils/formatDate";

import {
  describeInstruction,
  findStatusTag,
  getOrderVerb,
} from "./describeInstruction";
import {
  formatMarketPrice,
  formatPrice,
  getTriggerProgress,
} from "./triggerPrice";
import { useCurrentPrice } from "./useCurrentPrice";

/** An open order, with how close the price has come to its trigger. */
export function OrderCard({ order }: { order: OrderResponse }) {
  const navigation = useAppNavigation();
  const currentPrice = useCurrentPrice(order);
  const triggerPrice = useMaskedText(
    formatPrice(order.triggerPrice, order.currency),
  );
  const tag = findStatusTag(order);

  return (
    <Touchable
      onPress={() =>
        navigation.navigate("Instruction", { instructionId: order.id })
      }
    >
      <Card isOutlined gap="xs" style={styles.card}>
        <ListRow
          leading={<AssetIcon code={order.assetCode} />}
          title={describeInstruction(order).title}
          subtitle={`Until ${formatDate(order.expiresAt)}`}
          trailing={
            <>
              <AmountText amount={order.fromAmount} code={order.fromAsset} />
              {tag ? (
                <StatusTag {...tag} />
              ) : (
                <Text variant="caption" color="textMuted">
                  Set aside
                </Text>
              )}
            </>
          }
        />
        <VStack gap="sm">
          {currentPrice && (
            <ProgressBar
              label="Progress toward your price"
              fraction={getTriggerProgress(order, currentPrice)}
            />
          )}
          <HStack justify="space-between" gap="xs" wraps>
            {currentPrice && (
              <Text
                variant="caption"
                color="textMuted"
              >{`Now ${formatMarketPrice(currentPrice, order.currency)}`}</Text>
            )}
            <Text variant="label">{`${getOrderVerb(order)}s at ${triggerPrice}`}</Text>
          </HStack>
        </VStack>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.xs } });
