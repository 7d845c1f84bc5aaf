import { usePreviewOrderQuery } from "@canji/api-client";
import { skipToken } from "@reduxjs/toolkit/query";

import { useDebouncedInput } from "@/hooks/useDebouncedInput";
import { useFallbackPolling } from "@/hooks/useFallbackPolling";
import type { OrderTrigger } from "@/routes/automation";
import { isPositive } from "@/utils/decimal";

import { POLL_INTERVAL_MS } from "./useOverview";

export type OrderPreviewQuery = ReturnType<typeof useOrderPreview>;

/** What the order gets at its trigger price, or why the server would refuse it. */
export function useOrderPreview(
  trigger: OrderTrigger | undefined,
  fromAmount: string,
) {
  const debouncedAmount = useDebouncedInput(fromAmount);
  const isSettled = isPositive(fromAmount) && fromAmount === debouncedAmount;
  const { currentData, error, refetch } = usePreviewOrderQuery(
    trigger && isSettled ? { ...trigger, fromAmount } : skipToken,
    useFallbackPolling(POLL_INTERVAL_MS),
  );
  return { preview: currentData, error, refetch };
}
