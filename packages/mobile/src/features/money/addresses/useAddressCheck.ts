import {
  hasErrorCode,
  toApiError,
  useParseAddressQuery,
  type AssetCode,
  type AssetNetworkResponse,
  type Network,
} from "@canji/api-client";

import { useDebouncedInput } from "@/hooks/useDebouncedInput";
import { describeError } from "@/utils/describeError";

const FORMAT_DESCRIPTIONS: Record<Network, string> = {
  bitcoin: "A Bitcoin address starts with bc1, 1 or 3.",
  ethereum: "An Ethereum address starts with 0x and has 42 characters.",
  dash: "A Dash address starts with X or 7.",
  litecoin: "A Litecoin address starts with ltc1, L or M.",
  tron: "A Tron address starts with T and has 34 characters.",
  bsc: "A BNB Smart Chain address starts with 0x and has 42 characters.",
};
const TETHER_FORMAT_DESCRIPTION = "A Tether address starts with T or 0x.";

type AddressCheckOptions = {
  assetCode: AssetCode;
  /** The networks of `assetCode`. */
  networks: AssetNetworkResponse[];
  text: string;
  /** The chosen network applies only to an address that fits it and another network. */
  chosenNetwork: Network | undefined;
};

/** Has the server parse `text`. Every returned value belongs to the current options. */
export function useAddressCheck({
  assetCode,
  networks,
  text,
  chosenNetwork,
}: AddressCheckOptions) {
  const debouncedText = useDebouncedInput(text);
  const isEmpty = text.trim() === "";
  const request = { assetCode, addressOrUri: text };
  const detection = useParseAddressQuery(
    { addressParseRequest: request },
    { skip: isEmpty || text !== debouncedText },
  );
  const detected = detection.currentData;
  const usesChoice =
    detected?.network === null &&
    detected.networks.some((network) => network === chosenNetwork);
  // Whether the address is saved or was paid depends on its network.
  const choice = useParseAddressQuery(
    { addressParseRequest: { ...request, network: chosenNetwork } },
    { skip: !usesChoice },
  );
  const {
    currentData: result,
    refetch,
    ...query
  } = usesChoice ? choice : detection;
  // A failed background refetch must not close an open review. The send validates again.
  const error = result ? undefined : query.error;
  const isRetryable = hasErrorCode(
    error,
    "unreachable",
    "server_error",
    "rate_limited",
  );

  return {
    result,
    detectedNetwork: detected?.network,
    matchingNetworks: detected?.networks,
    requestedAmount: detected?.amount ?? undefined,
    errorMessage:
      error && !isRetryable ? describeAddressError(error, networks) : undefined,
    requestError: isRetryable ? error : undefined,
    isChecking: !isEmpty && !result && !error,
    retryCheck: refetch,
  };
}

function describeAddressError(
  error: unknown,
  [firstNetwork, ...otherNetworks]: AssetNetworkResponse[],
): string {
  const { reason } = toApiError(error).details;
  if (
    !firstNetwork ||
    (reason !== "invalid_format" && reason !== "wrong_network")
  ) {
    return describeError(error);
  }
  const format =
    otherNetworks.length > 0
      ? TETHER_FORMAT_DESCRIPTION
      : (FORMAT_DESCRIPTIONS[firstNetwork.network] ?? "");
  return `${describeError(error)} ${format}`;
}
