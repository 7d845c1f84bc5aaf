import type { AppDriver } from "./AppDriver";

export function openInvestTab(app: AppDriver) {
  return app.pressControl(/Invest$/, "tab");
}
