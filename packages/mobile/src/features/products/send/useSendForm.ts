import type { CoinCatalogue } from "@/features/money/addresses/CoinsGate";
import {
  useDestination,
  type DestinationInput,
} from "@/features/money/addresses/useDestination";
import { useAmountEntry } from "@/features/money/amounts/useAmountEntry";
import { useDailyLimit } from "@/features/money/amounts/useDailyLimit";
import {
  getMaximumAmount,
  validateAmount,
} from "@/features/money/amounts/validateAmount";
import { usePauseMessage } from "@/features/money/pauses/usePauseMessage";
import { formatAmount } from "@/utils/formatAmount";

import { useRequestedAmount } from "./useRequestedAmount";
import { useSendAvailability } from "./useSendAvailability";

export type SendFormOptions = {
  catalogue: CoinCatalogue;
  initialDestination: DestinationInput;
  initialAmount?: string;
};

export type SendForm = ReturnType<typeof useSendForm>;

export function useSendForm({
  catalogue,
  initialDestination,
  initialAmount,
}: SendFormOptions) {
  const destination = useDestination(catalogue, initialDestination);
  const { coin, network, check } = destination;
  const { assetCode } = coin;
  const entry = useAmountEntry(catalogue.portfolio, assetCode, {
    initialAmount,
  });
  useRequestedAmount(entry, check.requestedAmount);

  const dailyLimitQuery = useDailyLimit(assetCode);
  const dailyLimit = check.result?.countsTowardDailyLimit
    ? dailyLimitQuery.data
    : undefined;
  const amountError = validateAmount(entry, {
    minimum: network?.minimumSend,
    messages: network && {
      below_minimum: `The least you can send is ${formatAmount(network.minimumSend, assetCode)}.`,
    },
    dailyLimit,
    source: coin,
  });
  const hasValidAmount = entry.hasAmount && !amountError;

  const pauseMessage = usePauseMessage({ rail: network?.network });
  const { unavailableMessage, delayMessage } = useSendAvailability(
    network && check.result && hasValidAmount
      ? {
          assetCode,
          network: network.network,
          address: check.result.address,
          amount: entry.amount,
        }
      : undefined,
  );

  return {
    destination,
    entry,
    maximum: getMaximumAmount(coin, dailyLimit),
    amountError,
    delayMessage,
    requirements: {
      assetCodes: [assetCode],
      unavailableMessage: pauseMessage ?? unavailableMessage,
    },
    hasChanges:
      destination.text !== initialDestination.address || entry.text !== "",
    isValid: destination.isComplete && hasValidAmount,
  };
}
