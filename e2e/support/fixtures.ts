import { once } from "node:events";
import { createServer } from "node:http";
import path from "node:path";

import { Simulator } from "@canji/test-server";
import { startServer } from "@canji/test-server/src/startServer";
import { test as base, expect } from "@playwright/test";
import sirv from "sirv";

import { AppDriver } from "./AppDriver";
import { collectPageProblems } from "./pageProblems";

const EXPORT_DIRECTORY = path.resolve(
  __dirname,
  "../../packages/mobile/dev/dist",
);

/** Each worker has its own server. Its clock only moves forward, and its rails reset per test. */
export const test = base.extend<
  { simulator: Simulator; app: AppDriver; pageProblems: string[] },
  { previewUrl: string; apiUrl: string }
>({
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provideValue) => {
      const server = createServer(
        sirv(EXPORT_DIRECTORY, { single: true }),
      ).listen(0, "127.0.0.1");
      await once(server, "listening");
      await provideValue(`http://localhost:${server.address().port}`);
      server.close();
    },
    { scope: "worker" },
  ],
  apiUrl: [
    async ({ previewUrl }, provideValue) => {
      const { url, stopServer } = await startServer([
        "--preview-url",
        previewUrl,
      ]);
      await provideValue(url);
      stopServer();
    },
    { scope: "worker" },
  ],
  async simulator({ apiUrl }, provideValue) {
    const simulator = new Simulator(apiUrl);
    await provideValue(simulator);
    await simulator.resetRails();
  },
  async app({ page, simulator, previewUrl }, provideValue) {
    await provideValue(new AppDriver(page, simulator, previewUrl));
  },
  pageProblems: [
    async ({ page }, provideValue) => {
      const problems = collectPageProblems(page);
      await provideValue(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
