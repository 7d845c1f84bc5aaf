import type { TransactionSummary } from "@canji/api-client";

import { isolateText } from "@/utils/formatText";

/** The user's nickname for the other party, or else its name. A nickname is not for sharing. */
export function getCounterpartyName({
  nickname,
  counterparty,
}: TransactionSummary): string | undefined {
  const name = nickname ?? counterparty;
  return name ? isolateText(name) : undefined;
}
