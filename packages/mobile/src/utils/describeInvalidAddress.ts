import type { ErrorDetails } from "@canji/api-client";

import { getAssetName } from "./currencies";

const MESSAGES_BY_REASON: Record<string, string> = {
  closed_account: "That address belongs to a closed Canji account.",
  contract_call:
    "That request is for a token or contract that Canji doesn’t support.",
  invalid_amount:
    "We can’t read the amount in that request. Ask for the address on its own.",
  invalid_checksum:
    "That address has a wrong or missing character. Copy or scan it again.",
  lightning:
    "That’s a Lightning invoice. Ask for a regular Bitcoin address instead.",
  missing_address: "That request has no address in it.",
  multiple_addresses:
    "That text has more than one address. Paste only the one you want.",
  token_contract:
    "That’s Tether’s own contract, not a wallet. Coins sent there are lost.",
  unsupported_address_type:
    "We can’t send to that kind of address. Ask for a standard one.",
  unsupported_chain_id:
    "That request is for a network that we can’t send this coin on.",
  unsupported_parameter:
    "We can’t follow that payment request. Ask for the address on its own.",
  unsupported_scheme: "That’s a link, not a wallet address.",
  wrong_chain_type: "That’s a test network address. It can’t hold real coins.",
  wrong_network: "That address is for another network.",
  zero_address: "Nobody owns that address. Coins sent there are lost.",
};

/** The user's words for the `reason` of an `address_invalid` error. */
export function describeInvalidAddress({
  reason,
  assetCode,
}: ErrorDetails): string {
  if (assetCode && reason === "wrong_network") {
    return `That’s ${assetCode === "ETH" ? "an" : "a"} ${getAssetName(assetCode)} address.`;
  }
  if (assetCode && reason === "wrong_asset") {
    return `That request asks for ${assetCode}. Choose ${getAssetName(assetCode)} to pay it.`;
  }
  return MESSAGES_BY_REASON[reason ?? ""] ?? "That isn’t a complete address.";
}
