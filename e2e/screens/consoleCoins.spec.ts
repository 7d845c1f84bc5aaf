import { test } from "../support/consoleFixtures";
import { DEDICATED_SERVER } from "../support/dedicatedServer";

test.use(DEDICATED_SERVER);

test("console assets", async ({ staff }) => {
  await staff.openSection("Assets");
  await staff.captureScreen("assets");

  await staff.openLink("Dash");
  await staff.submitDecision("Pause Dash", "The node is syncing again.");
  await staff.openLink("Dash");
  await staff.captureScreen("asset-paused");
});

test("console send held by a restore", async ({ simulator, staff }) => {
  const [reference] = await simulator.sendRequest("POST", "/dev/sends/hold");
  await staff.openPath(`/flagged?search=${reference}`);
  await staff.captureScreen("restored-send");

  await staff.submitDecision("Record as paid", "Found in the worker’s log.", {
    "Hash that paid it": "4a5e1e4b",
  });
  await staff.captureScreen("restored-send-refused");
});
