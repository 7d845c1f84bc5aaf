import type { Customer, Simulator } from "@canji/test-server";

export const BITCOIN_DIP = {
  assetCode: "BTC",
  condition: "at_or_below",
  triggerPrice: "141949000",
  currency: "NGN",
};

export function getOverview(simulator: Simulator, customer: Customer) {
  return simulator.sendRequest("GET", "/v1/instructions", undefined, customer);
}

export function placeOrder(
  simulator: Simulator,
  customer: Customer,
  fromAmount: string,
) {
  return simulator.sendPayment(customer, "/v1/orders", {
    ...BITCOIN_DIP,
    type: "buy",
    fromAmount,
  });
}

/** Starts on the first possible day, or on the next `dayOfMonth` in `fields`. */
export async function createSchedule(
  simulator: Simulator,
  customer: Customer,
  payment: object,
  fields: object = {},
) {
  const { rules } = await getOverview(simulator, customer);
  return simulator.sendPayment(customer, "/v1/schedules", {
    payment,
    frequency: "monthly",
    startDate: rules.earliestRunDate,
    ...fields,
  });
}

export async function advanceToNextRun(
  simulator: Simulator,
  customer: Customer,
) {
  const { schedules } = await getOverview(simulator, customer);
  const { now } = await simulator.advanceClock(0);
  await simulator.advanceClock(
    Math.ceil((Date.parse(schedules[0].nextRunAt) - Date.parse(now)) / 1000),
  );
}

/** Lets one refresh see Bitcoin at `priceUsd`, then restores the price for the worker's other tests. */
export async function spikeBitcoinPrice(
  simulator: Simulator,
  priceUsd: string,
) {
  for (const value of [priceUsd, "96400"]) {
    await simulator.sendRequest("PUT", "/dev/prices/BTC", { value });
    await simulator.advanceClock(60);
  }
}
