import {
  hasErrorCode,
  toApiError,
  useParseAddressQuery,
  type BalanceResponse,
  type Network,
} from "@canji/api-client";
import { useDebounce } from "use-debounce";

import { getNetworkName } from "@/utils/currencies";
import { describeError } from "@/utils/describeError";

import { getNetwork } from "./coins";

const DEBOUNCE_MS = 300;

const FORMAT_HINTS: Record<Network, string> = {
  bitcoin: "A Bitcoin address starts with bc1, 1 or 3.",
  ethereum: "An Ethereum address starts with 0x and has 42 characters.",
  dash: "A Dash address starts with X or 7.",
  litecoin: "A Litecoin address starts with ltc1, L or M.",
  tron: "A Tron address starts with T and has 34 characters.",
  bsc: "A BNB Smart Chain address starts with 0x and has 42 characters.",
};

export type AddressCheck = ReturnType<typeof useAddressCheck>;

/** Has the server parse `text`. `result` is defined only while it matches `coin` and `text`. */
export function useAddressCheck(coin: BalanceResponse, text: string) {
  const network = getNetwork(coin);
  const [debouncedText] = useDebounce(text, DEBOUNCE_MS);
  const isEmpty = text.trim() === "";
  const { currentData, refetch, ...query } = useParseAddressQuery(
    {
      addressParseRequest: {
        assetCode: coin.assetCode,
        network,
        addressOrUri: text,
      },
    },
    { skip: isEmpty || text !== debouncedText },
  );
  // A failed background refetch must not close an open review. The send validates again.
  const error = currentData ? undefined : query.error;
  const isRetryable = hasErrorCode(
    error,
    "unreachable",
    "server_error",
    "rate_limited",
  );

  return {
    networkName: getNetworkName(network),
    result: currentData,
    refusalMessage:
      error && !isRetryable ? describeRefusal(error, network) : undefined,
    requestError: isRetryable ? error : undefined,
    isChecking: !isEmpty && !currentData && !error,
    retryCheck: refetch,
  };
}

function describeRefusal(error: unknown, network: Network): string {
  const { reason } = toApiError(error).details;
  return reason === "invalid_format" || reason === "wrong_network"
    ? `${describeError(error)} ${FORMAT_HINTS[network]}`
    : describeError(error);
}
