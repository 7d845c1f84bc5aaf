import { defineConfig } from "@playwright/test";
import { sync as findExecutable } from "which";

export default defineConfig({
  timeout: 240_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  forbidOnly: true,
  reporter: "list",
  use: {
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    timezoneId: "Africa/Lagos",
    permissions: ["clipboard-read", "clipboard-write"],
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findExecutable("chromium"),
      args: ["--disable-gpu"],
    },
  },
  projects: [
    { name: "flows", testDir: "flows" },
    { name: "screens", testDir: "screens" },
    { name: "timings", testDir: "timings", workers: 1 },
  ],
});
