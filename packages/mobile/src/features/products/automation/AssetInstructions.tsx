import type { AssetCode, Instruction } from "@canji/api-client";
import { useState } from "react";

import { QueryView } from "@/components/QueryView";
import { Section } from "@/components/Section";
import { ListSkeleton } from "@/components/Skeleton";
import { Text } from "@/components/Text";
import { describeBankAccount } from "@/features/money/bankAccounts/accountNumber";
import { formatDate } from "@/utils/formatDate";

import { AddInstructionSheet } from "./AddInstructionSheet";
import { getOrderVerb } from "./describeInstruction";
import { getConditionIcon } from "./InstructionIcon";
import { InstructionRow, type RowLabels } from "./InstructionRow";
import { PriceAlertRow } from "./PriceAlertRow";
import { getFrequencyLabel } from "./recurrence";
import { formatPrice } from "./triggerPrice";
import { useOverview } from "./useOverview";

/** The orders, repeated buys, cash-out rule and alerts of one asset. */
export function AssetInstructions({ assetCode }: { assetCode: AssetCode }) {
  const query = useOverview();
  const [isAdding, setIsAdding] = useState(false);
  const addAction = {
    label: "Add",
    accessibilityLabel: "Add an order or alert",
    onPress: () => setIsAdding(true),
  };

  return (
    <Section title="Orders and alerts" action={query.data && addAction}>
      <QueryView
        query={query}
        subject="your orders"
        isInline
        skeleton={<ListSkeleton rowCount={1} />}
      >
        {({ orders, schedules, cashOutRules, priceAlerts, rules }) => {
          const instructions = [
            ...orders,
            ...schedules,
            ...cashOutRules,
          ].filter((instruction) => findTradedAsset(instruction) === assetCode);
          const alerts = priceAlerts.filter(
            (alert) => alert.assetCode === assetCode,
          );
          return (
            <>
              {instructions.map((instruction) => (
                <InstructionRow
                  key={instruction.id}
                  instruction={instruction}
                  labels={findLabels(instruction)}
                />
              ))}
              {alerts.map((alert) => (
                <PriceAlertRow
                  key={alert.id}
                  alert={alert}
                  namesAsset={false}
                />
              ))}
              {instructions.length + alerts.length === 0 && (
                <Text variant="caption" color="textMuted">
                  Name your price, buy a little every month, or hear when the
                  price moves.
                </Text>
              )}
              <AddInstructionSheet
                assetCode={assetCode}
                earliestRunDate={rules.earliestRunDate}
                isOpen={isAdding}
                onClose={() => setIsAdding(false)}
              />
            </>
          );
        }}
      </QueryView>
    </Section>
  );
}

function findTradedAsset(instruction: Instruction): AssetCode | undefined {
  if (instruction.kind !== "schedule") {
    return instruction.assetCode;
  }
  return instruction.payment.kind === "buy"
    ? instruction.payment.assetCode
    : undefined;
}

function findLabels(instruction: Instruction): RowLabels | undefined {
  switch (instruction.kind) {
    case "order":
      return {
        icon: getConditionIcon(instruction.condition),
        // With the verb before it, a Bitcoin price would be truncated on a narrow phone.
        title: `At ${formatPrice(instruction.triggerPrice, instruction.currency)}`,
        subtitle: `${getOrderVerb(instruction)} · until ${formatDate(instruction.expiresAt)}`,
      };
    case "schedule":
      return {
        icon: "repeat",
        title: `Buy ${getFrequencyLabel(instruction.frequency).toLowerCase()}`,
        subtitle: instruction.nextRunAt
          ? `Next on ${formatDate(instruction.nextRunAt)}`
          : "No buy is due",
      };
    case "cash_out_rule":
      return {
        icon: "arrowCircleUp",
        title: "Cash out deposits",
        subtitle: `To ${describeBankAccount(instruction.bankAccount)}`,
      };
    default:
      return undefined;
  }
}
