import type {
  CashOutRuleResponse,
  Instruction,
  OrderResponse,
  ScheduleResponse,
} from "@canji/api-client";
import type { PropsWithChildren } from "react";

import { useMaskedText } from "@/components/AmountText";
import { AssetIcon } from "@/components/AssetIcon";
import { IconBadge } from "@/components/Badge";
import { AmountRow, DetailRow } from "@/components/DetailList";
import { StatusTag } from "@/components/StatusTag";
import { Text } from "@/components/Text";
import { getAssetName } from "@/utils/currencies";
import { formatDateTime } from "@/utils/formatDate";
import { formatUnknownValue, joinParts } from "@/utils/formatText";

import { describeInstruction, findStatusTag } from "./describeInstruction";
import { PaymentIcon } from "./InstructionIcon";
import { formatRunDate } from "./recurrence";
import { getCost, getPaymentNoun, getRepeatLabel } from "./scheduledPayment";
import {
  BankAccountRows,
  getTriggerLabel,
  PayeeRows,
  TERMS_ICON_SIZE,
  TermsCard,
} from "./TermsCard";
import {
  describeDistance,
  formatMarketPrice,
  formatPrice,
} from "./triggerPrice";
import { useCurrentPrice } from "./useCurrentPrice";

/** The terms that the user approved, and the instruction's status. */
export function InstructionTerms({
  instruction,
}: {
  instruction: Instruction;
}) {
  switch (instruction.kind) {
    case "order":
      return <OrderTerms order={instruction} />;
    case "schedule":
      return <ScheduleTerms schedule={instruction} />;
    case "cash_out_rule":
      return (
        <CashOutTerms rule={instruction}>
          <StatusRow instruction={instruction} />
        </CashOutTerms>
      );
    default:
      return <UnknownTerms instruction={instruction} />;
  }
}

/** Renders a `kind` that only a newer server knows. */
function UnknownTerms({ instruction }: { instruction: Instruction }) {
  return (
    <TermsCard
      leading={<IconBadge icon="calendar" size={TERMS_ICON_SIZE} />}
      label={formatUnknownValue(instruction.kind)}
    >
      <StatusRow instruction={instruction} />
      <Text color="textMuted">Update Canji to see, change or stop it.</Text>
    </TermsCard>
  );
}

function OrderTerms({ order }: { order: OrderResponse }) {
  const { title, cost } = describeInstruction(order);
  const currentPrice = useCurrentPrice(order);
  const triggerPrice = useMaskedText(
    formatPrice(order.triggerPrice, order.currency),
  );
  const isOpen = order.status === "open";

  return (
    <TermsCard
      leading={<AssetIcon code={order.assetCode} size={TERMS_ICON_SIZE} />}
      label={title}
      cost={cost}
    >
      <StatusRow instruction={order} />
      <DetailRow label={getTriggerLabel(order)} value={triggerPrice} />
      {isOpen && currentPrice && (
        <DetailRow
          label="Price now"
          value={joinParts(
            formatMarketPrice(currentPrice, order.currency),
            describeDistance(order, currentPrice),
          )}
        />
      )}
      {isOpen && (
        <DetailRow label="Open until" value={formatDateTime(order.expiresAt)} />
      )}
    </TermsCard>
  );
}

function ScheduleTerms({ schedule }: { schedule: ScheduleResponse }) {
  const { payment, frequency, nextRunDate } = schedule;
  return (
    <TermsCard
      leading={<PaymentIcon payment={payment} size={TERMS_ICON_SIZE} />}
      label={getRepeatLabel(payment, frequency)}
      cost={getCost(payment)}
    >
      <StatusRow instruction={schedule} />
      <PayeeRows payment={payment} />
      {nextRunDate && (
        <DetailRow
          label={`Next ${getPaymentNoun(payment)}`}
          value={formatRunDate(nextRunDate)}
        />
      )}
    </TermsCard>
  );
}

type CashOutTermsProps = PropsWithChildren<{
  rule: Pick<
    CashOutRuleResponse,
    "assetCode" | "bankAccount" | "minimumRateNgn"
  >;
  isAlwaysVisible?: boolean;
}>;

/** `children` are extra `DetailRow`s. */
export function CashOutTerms({
  rule: { assetCode, bankAccount, minimumRateNgn },
  isAlwaysVisible,
  children,
}: CashOutTermsProps) {
  return (
    <TermsCard
      leading={<AssetIcon code={assetCode} size={TERMS_ICON_SIZE} />}
      label={`Sell each ${getAssetName(assetCode)} deposit`}
    >
      <BankAccountRows account={bankAccount} />
      {minimumRateNgn ? (
        <AmountRow
          label="Lowest rate"
          amount={minimumRateNgn}
          code="NGN"
          isAlwaysVisible={isAlwaysVisible}
        />
      ) : (
        <DetailRow label="Rate" value="The price when it arrives" />
      )}
      {children}
    </TermsCard>
  );
}

function StatusRow({ instruction }: { instruction: Instruction }) {
  const tag = findStatusTag(instruction);
  return tag && <DetailRow label="Status" value={<StatusTag {...tag} />} />;
}
