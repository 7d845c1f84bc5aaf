import path from "node:path";

import { expect, type Page, type ViewportSize } from "@playwright/test";

import { checkAccessibility } from "./accessibility";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../screenshots");
const LAYOUT_DELAY_MS = 400;
const REPAINT_DELAY_MS = 200;

type Viewport = ViewportSize & { insets?: { top: number; bottom: number } };

/** A small Android phone with gesture navigation, and an iPhone 14. */
export const PHONE_VIEWPORTS: Viewport[] = [
  { width: 360, height: 640, insets: { top: 24, bottom: 24 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];

/** Saves <name>.<scheme>.<width>.png for each variant, and checks both schemes with axe. */
export async function captureVariants(
  page: Page,
  name: string,
  viewports: Viewport[],
) {
  const session = await page.context().newCDPSession(page);
  for (const viewport of viewports) {
    const { width, height, insets = {} } = viewport;
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
    await page.setViewportSize({ width, height });
    await waitForLayout(page);
    await expect
      .poll(() => getSheetOffset(page), `sheet offset on ${name}.${width}`)
      .toBeLessThan(1);
    for (const colorScheme of ["dark", "light"] as const) {
      const variantName = `${name}.${colorScheme}.${width}`;
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(REPAINT_DELAY_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${variantName}.png`),
      });
      if (viewport === viewports.at(-1)) {
        await checkAccessibility(page, variantName);
      }
    }
  }
}

async function waitForLayout(page: Page) {
  // In a browser, the app receives new insets at the end of a CSS transition.
  await page.evaluate(async () => {
    const transitions = document
      .getAnimations()
      .filter((animation) => animation instanceof CSSTransition);
    await Promise.allSettled(transitions.map(({ finished }) => finished));
  });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

/** The largest distance between a sheet's bottom and the window's, which is 0 once it stops sliding. */
function getSheetOffset(page: Page) {
  return page.locator('[role="dialog"]').evaluateAll((dialogs) => {
    const offsets = dialogs.map((dialog) => {
      const scrollView = dialog.parentElement.parentElement;
      return Math.abs(scrollView.getBoundingClientRect().bottom - innerHeight);
    });
    return Math.max(0, ...offsets);
  });
}
