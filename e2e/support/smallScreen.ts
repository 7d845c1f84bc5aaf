import { expect, type Locator, type Page } from "@playwright/test";

import { PHONE_VIEWPORTS } from "./captureVariants";

const [{ insets, ...viewport }] = PHONE_VIEWPORTS;

/** Makes `page` the smallest supported phone. Call it before the app is launched. */
export async function emulateSmallScreen(page: Page, fontScale = 1) {
  await page.setViewportSize(viewport);
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await page.addInitScript(
    (value) => localStorage.setItem("canji.fontScale", value),
    String(fontScale),
  );
}

/** Asserts that each element is wholly visible without scrolling, and above the home bar. */
export async function expectInView(...locators: Locator[]) {
  for (const locator of locators) {
    await expect(locator).toBeInViewport({ ratio: 0.99 });
    await expect
      .poll(() =>
        locator.evaluate((element) => element.getBoundingClientRect().bottom),
      )
      .toBeLessThanOrEqual(viewport.height - insets.bottom);
  }
}
