import type { TransactionSummary } from "@canji/api-client";

import { AssetIcon } from "@/components/AssetIcon";
import { BankMonogram } from "@/components/Avatar";
import { IconBadge, Monogram } from "@/components/Badge";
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
  return (
    <MarkedBadge icon={getDirectionIcon(transaction)}>
      <SubjectBadge transaction={transaction} />
    </MarkedBadge>
  );
}

function SubjectBadge({
  transaction: { details, type, assetCode, toAssetCode, counterparty },
}: {
  transaction: TransactionSummary;
}) {
  switch (details.kind) {
    case "withdrawal":
      return <BankMonogram bankName={details.bankName} />;
    case "transfer":
      return <Monogram name={counterparty} />;
    case "bill":
      return <IconBadge icon={BILL_ICONS[details.category] ?? "fileText"} />;
    case "investment":
      return <IconBadge icon="trendingUp" />;
    case "loan":
      return <IconBadge icon="creditCard" />;
    case "adjustment":
    case "chain":
    case "funding":
    case "remittance":
    case "trade":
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
