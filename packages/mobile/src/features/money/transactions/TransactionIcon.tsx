import type { TransactionSummary } from "@canji/api-client";

import { AssetIcon } from "@/components/AssetIcon";
import {
  BankMonogram,
  BillerMonogram,
  PersonAvatar,
} from "@/components/Avatar";
import { IconBadge } from "@/components/Badge";
import type { IconName } from "@/components/Icon";
import { MarkedBadge } from "@/components/MarkedBadge";

export const BILL_ICONS = {
  airtime: "smartphone",
  data: "wifi",
  electricity: "flash",
  tv: "tv",
} satisfies Record<string, IconName>;

const TRADE_ICONS = {
  buy: "plus",
  sell: "minus",
  swap: "swap",
} satisfies Record<string, IconName>;

export function TransactionIcon({
  transaction,
}: {
  transaction: TransactionSummary;
}) {
  const { details, nickname, counterparty } = transaction;
  if (details.kind === "bill") {
    return <BillerMonogram providerName={details.providerName} />;
  }
  if (
    (details.kind === "withdrawal" || details.kind === "funding") &&
    details.bankName
  ) {
    return <BankMonogram bankName={details.bankName} />;
  }
  if (details.kind === "transfer" && !details.address) {
    return <PersonAvatar name={nickname ?? counterparty} />;
  }
  return (
    <MarkedBadge icon={getDirectionIcon(transaction)}>
      <SubjectBadge transaction={transaction} />
    </MarkedBadge>
  );
}

function SubjectBadge({
  transaction: { details, type, assetCode, toAssetCode },
}: {
  transaction: TransactionSummary;
}) {
  switch (details.kind) {
    case "investment":
      return <IconBadge icon="trendingUp" />;
    case "loan":
      return <IconBadge icon="creditCard" />;
    case "adjustment":
    case "bill":
    case "chain":
    case "funding":
    case "remittance":
    case "trade":
    case "transfer":
    case "withdrawal":
    default:
      return (
        <AssetIcon
          code={type === "buy" && toAssetCode ? toAssetCode : assetCode}
        />
      );
  }
}

function getDirectionIcon({ type, isCredit }: TransactionSummary): IconName {
  if (type === "buy" || type === "sell" || type === "swap") {
    return TRADE_ICONS[type];
  }
  return isCredit ? "arrowDown" : "arrowUp";
}
