import path from "node:path";

import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page, type ViewportSize } from "@playwright/test";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../screenshots");
// Covers a sheet's animation to its new position.
const RESIZE_DELAY_MS = 450;
const REPAINT_DELAY_MS = 200;

export const PHONE_VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];

/** Saves <name>.<scheme>.<width>.png for each variant, and fails on a serious axe finding. */
export async function captureVariants(
  page: Page,
  name: string,
  viewports: ViewportSize[],
) {
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(RESIZE_DELAY_MS);
    for (const colorScheme of ["dark", "light"] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(REPAINT_DELAY_MS);
      await page.screenshot({
        path: path.join(
          OUTPUT_DIRECTORY,
          `${name}.${colorScheme}.${viewport.width}.png`,
        ),
      });
    }
  }

  // Native scroll views take no keyboard focus, so that rule applies only to the preview.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules("scrollable-region-focusable")
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`),
    );
  expect.soft(findings, `axe findings on ${name}`).toEqual([]);
}
