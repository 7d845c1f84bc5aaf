import type { CustomerOptions } from "@canji/test-server";

import type { Services } from "@/services/Services";

import { openWallet } from "./renderApp";
import { simulator } from "./simulator";

/** Opens Home for a new customer whose default account is at GTBank. */
export async function openWalletWithAccount(
  options: CustomerOptions,
  overrides: Partial<Services> = {},
) {
  const wallet = await openWallet(options, overrides);
  await simulator.sendRequest(
    "POST",
    "/v1/bank-accounts",
    { bankCode: "058", accountNumber: "0123456789" },
    wallet.customer,
  );
  return wallet;
}
