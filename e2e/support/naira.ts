import type { Customer, CustomerOptions, Simulator } from "@canji/test-server";

import type { AppDriver } from "./AppDriver";

export function saveBankAccount(
  simulator: Simulator,
  customer: Customer,
  account = { bankCode: "058", accountNumber: "0123456789" },
) {
  return simulator.sendRequest("POST", "/v1/bank-accounts", account, customer);
}

/** Opens Home for a new customer whose default account is at GTBank. */
export async function openWalletWithAccount(
  app: AppDriver,
  simulator: Simulator,
  options: CustomerOptions,
) {
  const customer = await simulator.createCustomer(options);
  await saveBankAccount(simulator, customer);
  await app.launchApp(customer);
  return customer;
}

/** From Home: two taps, the amount and the PIN. */
export async function withdrawNaira(
  app: AppDriver,
  customer: Customer,
  amount: string,
) {
  await app.pressControl("Withdraw");
  await app.typeAmount(amount);
  await app.pressControl("Review withdrawal");
  await app.enterPin(customer.pin);
  await app.getControl("Back to Home").waitFor();
}

/** Runs a payout's submission and its first two status queries. */
export async function advanceToDelayNotice(simulator: Simulator) {
  for (const seconds of [0, 5, 30]) {
    await simulator.advanceClock(seconds);
  }
}
