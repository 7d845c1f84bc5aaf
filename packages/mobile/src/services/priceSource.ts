import type { BalanceResponse } from "@canji/api-client";

/** Supplies prices for display and estimates. Only a quote sets the price of a trade. */
export type PriceSource = {
  /** Returns the base-currency price of one unit of the balance's asset. */
  getPrice: (balance: BalanceResponse) => string | null;
};

export const apiPriceSource: PriceSource = {
  getPrice: (balance) => balance.price,
};
