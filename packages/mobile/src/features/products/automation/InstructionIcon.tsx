import type {
  Instruction,
  PriceCondition,
  ScheduledPayment,
} from "@canji/api-client";

import { AssetIcon } from "@/components/AssetIcon";
import {
  BankMonogram,
  BillerMonogram,
  PersonAvatar,
} from "@/components/Avatar";
import { IconBadge } from "@/components/Badge";
import type { IconName } from "@/components/Icon";
import { MarkedBadge } from "@/components/MarkedBadge";

import { isFalling } from "./triggerPrice";

export function InstructionIcon({ instruction }: { instruction: Instruction }) {
  switch (instruction.kind) {
    case "order":
      return (
        <MarkedBadge icon={getConditionIcon(instruction.condition)}>
          <AssetIcon code={instruction.assetCode} />
        </MarkedBadge>
      );
    case "schedule":
      return instruction.payment.kind === "buy" ? (
        <MarkedBadge icon="repeat">
          <AssetIcon code={instruction.payment.assetCode} />
        </MarkedBadge>
      ) : (
        <PaymentIcon
          payment={instruction.payment}
          nickname={instruction.nickname}
        />
      );
    case "cash_out_rule":
      return (
        <MarkedBadge icon="arrowUp">
          <AssetIcon code={instruction.assetCode} />
        </MarkedBadge>
      );
    default:
      return <IconBadge icon="calendar" />;
  }
}

export function PaymentIcon({
  payment,
  nickname,
  size,
}: {
  payment: ScheduledPayment;
  nickname?: string | null;
  size?: number;
}) {
  switch (payment.kind) {
    case "buy":
      return <AssetIcon code={payment.assetCode} size={size} />;
    case "bill":
      return <BillerMonogram providerName={payment.providerName} size={size} />;
    case "withdrawal":
      return (
        <BankMonogram bankName={payment.bankAccount.bankName} size={size} />
      );
    case "transfer":
      return (
        <PersonAvatar name={nickname ?? payment.recipientName} size={size} />
      );
    default:
      return <IconBadge icon="calendar" size={size} />;
  }
}

export function getConditionIcon(condition: PriceCondition): IconName {
  return isFalling(condition) ? "trendingDown" : "trendingUp";
}
