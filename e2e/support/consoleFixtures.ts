import { ConsoleDriver, DESKTOP_VIEWPORT } from "./ConsoleDriver";
import { test as base, expect } from "./fixtures";
import { collectPageProblems } from "./pageProblems";

/** Adds a signed-in staff member in a browser context apart from the customer's. */
export const test = base.extend<{ staff: ConsoleDriver }>({
  async staff({ browser, simulator }, provideValue) {
    const page = await browser.newPage({ viewport: DESKTOP_VIEWPORT });
    const problems = collectPageProblems(page);
    const staff = new ConsoleDriver(page, simulator);
    await staff.signIn();
    await provideValue(staff);
    await page.close();
    expect(problems).toEqual([]);
  },
});

export { expect };
