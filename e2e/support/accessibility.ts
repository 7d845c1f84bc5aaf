import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

/** Fails the test, without stopping it, on a serious or critical axe finding. */
export async function checkAccessibility(page: Page, screenName: string) {
  // Native scroll views take no keyboard focus, so that rule applies only to the preview.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .disableRules("scrollable-region-focusable")
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`),
    );
  expect.soft(findings, `axe findings on ${screenName}`).toEqual([]);
}
