import type { Customer, Simulator } from "@canji/test-server";

import type { AppDriver } from "./AppDriver";

const SECONDS_PER_DAY = 86_400;

/** Advances the clock, then restarts the app with a new session, since the old one can expire. */
export async function relaunchAfterDays(
  app: AppDriver,
  simulator: Simulator,
  customer: Customer,
  dayCount: number,
) {
  await app.page.goto("about:blank");
  await simulator.advanceClock(dayCount * SECONDS_PER_DAY);
  Object.assign(
    customer,
    await simulator.sendRequest("POST", `/dev/users/${customer.userId}/tokens`),
  );
  await app.launchApp(customer);
}
