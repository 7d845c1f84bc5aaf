import { test } from "../support/fixtures";
import { saveBankAccount } from "../support/naira";

const RUN_COUNT = 5;

/** Runs in the page. A duration starts at the last click, or once the bundle has been evaluated. */
function installTimer() {
  let startTime = 0;
  for (const type of ["DOMContentLoaded", "click"]) {
    addEventListener(type, (event) => (startTime = event.timeStamp), true);
  }

  window.waitForPaint = async (text) => {
    const deadline = performance.now() + 30_000;
    do {
      if (performance.now() > deadline) {
        throw new Error(`text=${text} was not painted`);
      }
      await new Promise(requestAnimationFrame);
    } while (!document.body?.textContent.includes(text));
    // A task that is queued in a frame callback runs after that frame is painted.
    await new Promise((resolve) => setTimeout(resolve));
    return performance.now() - startTime;
  };
  window.pendingPaint = window.waitForPaint("Your assets");
}

/** Each step has a name, the text that ends it, and the action whose last click starts it. */
function listSteps(app, pin) {
  const pressControl = (name, role?) => () => app.pressControl(name, role);
  return [
    ["Open Swap", "Review swap", pressControl("Swap")],
    ["Get a quote", "Fee (1%)", pressControl("Max")],
    ["Open the PIN sheet", "Enter your PIN", pressControl("Review swap")],
    ["Confirm a swap", "Swap complete", () => app.enterPin(pin)],
    ["Open Withdraw", "Review withdrawal", pressControl("Withdraw")],
    ["Type a digit", "₦4,321", () => app.typeAmount("4321")],
    [
      "Confirm a withdrawal",
      "Withdrawal paid",
      async () => {
        await app.pressControl("Review withdrawal");
        await app.enterPin(pin);
      },
    ],
    [
      "Open Activity",
      "TypeAssetStatusDateToday",
      async () => {
        await app.pressControl("Back to Home");
        await app.pressControl(/Activity/, "tab");
      },
    ],
  ];
}

/** Does not use `launchApp`, whose fake clock would replace `performance.now`. */
async function fillCache(page, simulator, previewUrl) {
  const customer = await simulator.createCustomer({
    balances: { NGN: "5000", USD: "20", BTC: "0.01", ETH: "0.2", DASH: "3" },
  });
  await saveBankAccount(simulator, customer);
  await page.goto(`${previewUrl}/metadata.json`);
  await page.evaluate(
    (items) => {
      localStorage.clear();
      Object.assign(localStorage, items);
    },
    {
      "canji.apiUrl": simulator.url,
      "canji.accessToken": customer.accessToken,
    },
  );
  await page.goto(previewUrl);
  await page.waitForFunction(() =>
    localStorage.getItem("persist:canji")?.includes("totalValue"),
  );
  return customer;
}

test("main flows", async ({ app, page, simulator, previewUrl }) => {
  await page.addInitScript(installTimer);
  const durationsByStep = {};
  async function recordDuration(name, getDuration = () => window.pendingPaint) {
    const durationMs = await page.evaluate(getDuration);
    (durationsByStep[name] ??= []).push(Math.round(durationMs));
  }

  for (let runIndex = 0; runIndex < RUN_COUNT; runIndex++) {
    const { pin } = await fillCache(page, simulator, previewUrl);
    await page.reload();
    await recordDuration(
      "Load the bundle",
      () =>
        performance.getEntriesByType("navigation")[0]
          .domContentLoadedEventStart,
    );
    await recordDuration("Draw Home from cache");
    for (const [name, expectedText, runAction] of listSteps(app, pin)) {
      await page.evaluate((text) => {
        window.pendingPaint = window.waitForPaint(text);
      }, expectedText);
      await runAction();
      await recordDuration(name);
    }
  }

  for (const [name, durations] of Object.entries(durationsByStep)) {
    durations.sort((left, right) => left - right);
    console.log(
      `${name}: median ${durations[Math.floor(RUN_COUNT / 2)]} ms (${durations[0]} to ${durations.at(-1)})`,
    );
  }
});
