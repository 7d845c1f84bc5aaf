import { expect, test } from "../support/fixtures";

async function openSharedLink(app, context) {
  await app.pressControl("Copy my link");
  const payUrl = await app.page.evaluate(() => navigator.clipboard.readText());
  const senderPage = await context.newPage();
  await senderPage.goto(payUrl);
  return senderPage;
}

test("credits a payment that a sender makes through the shared link", async ({
  app,
  context,
  simulator,
}) => {
  const customer = await app.openWallet();
  await app.pressControl(/^From abroad/);
  const senderPage = await openSharedLink(app, context);

  await senderPage.getByLabel("You send").fill("100");
  await expect(senderPage.getByRole("status")).toHaveText(
    "$100.00 is about ₦153,450.00",
  );
  await senderPage.getByRole("button", { name: "Continue to PayPal" }).click();
  await senderPage.getByRole("button", { name: "Approve" }).click();

  await expect(senderPage.getByRole("heading")).toHaveText("Money sent");
  await expect(
    app.getControl(/^Chidi Okafor .* \$95\.30 Credited$/),
  ).toBeVisible();
  expect(await simulator.getAvailable(customer, "USD")).toBe("95.30");
});

test("tells a sender who cancels that nothing was charged", async ({
  app,
  context,
}) => {
  await app.openWallet();
  await app.pressControl(/^From abroad/);
  const senderPage = await openSharedLink(app, context);

  await senderPage.getByLabel("You send").fill("100");
  await senderPage.getByRole("button", { name: "Continue to PayPal" }).click();
  await senderPage.getByRole("link", { name: "Cancel" }).click();

  await expect(senderPage.getByText("You weren’t charged")).toBeVisible();
});

test("converts a credited transfer at a quote", async ({ app, simulator }) => {
  const customer = await app.openWallet();
  await simulator.sendRequest("POST", "/dev/paypal/payments", {
    userId: customer.userId,
    amount: "100",
  });

  await app.pressControl(/^From abroad/);
  await app.pressControl(/^Chidi Okafor/);
  await app.pressControl("Convert");
  await app.pressControl("Review swap");
  await app.enterPin(customer.pin);

  await expect(app.getText("Swap complete")).toBeVisible();
  expect(await simulator.getAvailable(customer, "NGN")).toBe("146237.85");
});

test("the pay page keeps the amount on Back from PayPal", async ({
  page,
  simulator,
}) => {
  const customer = await simulator.createCustomer();
  const { payUrl } = await simulator.sendRequest(
    "GET",
    "/v1/remittance-profile",
    undefined,
    customer,
  );
  await page.goto(payUrl);
  await page.getByRole("textbox").fill("200");
  await page.getByRole("button", { name: "Continue to PayPal" }).click();
  await page.getByRole("button", { name: "Approve" }).waitFor();

  await page.goBack();

  await expect(page.getByRole("textbox")).toHaveValue("200");
  await expect(page.getByText(/^\$200.00 is about/)).toBeVisible();
});
