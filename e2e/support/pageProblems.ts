import type { Page } from "@playwright/test";

// Chromium itself logs each refused or failed request, and tests cause those on purpose.
const NETWORK_LOG_PATTERN =
  /^(Failed to load resource|WebSocket connection to)/;

/** Returns a list that grows with the page's uncaught errors, console errors and warnings. */
export function collectPageProblems(page: Page) {
  const problems: string[] = [];
  page.on("pageerror", (error) => problems.push(error.stack ?? error.message));
  page.on("console", (message) => {
    if (
      ["warning", "error"].includes(message.type()) &&
      !NETWORK_LOG_PATTERN.test(message.text())
    ) {
      problems.push(message.text());
    }
  });
  return problems;
}
