import {
  useListTransactionsQuery,
  type AssetCode,
  type TransactionSummary,
} from "@canji/api-client";
import { useState } from "react";

import { useFallbackPolling } from "@/hooks/useFallbackPolling";

import { DepositCard } from "./DepositCard";

const POLL_INTERVAL_MS = 15_000;

/** Each deposit that has been pending since this mounted, so that its card stays to show how it ended. */
export function IncomingDeposits({ assetCode }: { assetCode: AssetCode }) {
  const { currentData } = useListTransactionsQuery(
    { type: ["receive"], status: "pending", assetCode, excludeDust: true },
    useFallbackPolling(POLL_INTERVAL_MS),
  );
  const [deposits, setDeposits] = useState<TransactionSummary[]>([]);
  const newDeposits = (currentData?.items ?? []).filter(
    ({ id }) => !deposits.some((deposit) => deposit.id === id),
  );
  if (newDeposits.length > 0) {
    setDeposits([...newDeposits, ...deposits]);
  }

  return deposits.map((deposit) => (
    <DepositCard key={deposit.id} initialDeposit={deposit} />
  ));
}
