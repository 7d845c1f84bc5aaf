import type { Instruction, OrderResponse } from "@canji/api-client";

import { AmountText, useMaskedText } from "@/components/AmountText";
import { IconBadge } from "@/components/Badge";
import type { IconName } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { StatusTag } from "@/components/StatusTag";
import { Text } from "@/components/Text";
import { useAppNavigation } from "@/hooks/useAppNavigation";

import { describeInstruction, findStatusTag } from "./describeInstruction";
import { InstructionIcon } from "./InstructionIcon";
import { describeDistance } from "./triggerPrice";
import { useCurrentPrice } from "./useCurrentPrice";

export type RowLabels = { icon: IconName; title: string; subtitle: string };

type InstructionRowProps = {
  instruction: Instruction;
  /** A list that already names the asset passes its own labels. */
  labels?: RowLabels;
};

export function InstructionRow({ instruction, labels }: InstructionRowProps) {
  const navigation = useAppNavigation();
  const description = { ...describeInstruction(instruction), ...labels };
  const title = useMaskedText(description.title);
  const subtitle = useMaskedText(description.subtitle);
  const tag = findStatusTag(instruction);

  return (
    <ListRow
      leading={
        labels ? (
          <IconBadge icon={labels.icon} />
        ) : (
          <InstructionIcon instruction={instruction} />
        )
      }
      title={title}
      subtitle={subtitle}
      trailing={
        <>
          {description.cost && (
            <AmountText
              {...description.cost}
              color={tag ? "textMuted" : "text"}
            />
          )}
          {tag && <StatusTag {...tag} />}
          {!tag && !labels && instruction.kind === "order" && (
            <OrderDistance order={instruction} />
          )}
        </>
      }
      hasChevron={!description.cost && !tag}
      onPress={() =>
        navigation.navigate("Instruction", { instructionId: instruction.id })
      }
    />
  );
}

function OrderDistance({ order }: { order: OrderResponse }) {
  const currentPrice = useCurrentPrice(order);
  return currentPrice ? (
    <Text variant="caption" color="textMuted">
      {describeDistance(order, currentPrice)}
    </Text>
  ) : null;
}
