import type { AppDriver } from "./AppDriver";

export function openBillsTab(app: AppDriver) {
  return app.pressControl(/Pay bills/, "tab");
}

export async function enterMeter(app: AppDriver, meterNumber: string) {
  await app.pressControl(/^Provider:/);
  await app.pressControl("Ikeja Electric", "radio");
  await app.fillField("Meter number", meterNumber);
}

export async function confirmBill(app: AppDriver, pin: string) {
  await app.pressControl("Review payment");
  await app.enterPin(pin);
}
