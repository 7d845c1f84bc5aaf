import type { Services } from "@/services/Services";

import { pressControl } from "./actions";
import { openWallet } from "./renderApp";

/** Opens the review of a swap of 0.01 BTC, half of a new customer's balance. */
export async function reviewSwap(overrides: Partial<Services> = {}) {
  const wallet = await openWallet({ balances: { BTC: "0.02" } }, overrides);
  await pressControl("Swap");
  await pressControl("50%");
  await pressControl("Review swap");
  return wallet;
}
