import { fireEvent, screen } from "@testing-library/react-native";
import { enterPin, fillField, pressControl } from "@testing/actions";
import { openWallet, renderApp } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

async function openBillForm(categoryName: RegExp) {
  const { customer } = await openWallet({ balances: { NGN: "30000" } });
  fireEvent.press(await screen.findByText("Pay bills"));
  await pressControl(categoryName);
  return customer;
}

const findReviewButton = (disabled: boolean) =>
  screen.findByRole("button", { name: "Review payment", disabled });

it("preselects the network but keeps the one that the user picks", async () => {
  await openBillForm(/^Airtime/);
  await fillField("Phone number", "0805");
  await screen.findByRole("radio", { name: "Glo", checked: true });

  await pressControl("Airtel", "radio");
  await fillField("Phone number", "0805 123 4567");

  expect(await screen.findByRole("radio", { name: "Airtel" })).toBeChecked();
});

it("opens a quick top-up with the amount and the user's number filled in", async () => {
  await openBillForm(/^Top up ₦1,000/);

  expect(await findReviewButton(false)).toBeOnTheScreen();
});

it("adds no second Naira sign to a pasted amount", async () => {
  const countNairaSigns = () =>
    screen.queryAllByText("₦", { includeHiddenElements: true }).length;
  await openBillForm(/^Airtime/);
  await fillField("Amount", "2000");
  const signCount = countNairaSigns();

  await fillField("Amount", "₦2,000");

  expect(countNairaSigns()).toBe(signCount - 1);
});

it("drops the checked name as soon as the number changes", async () => {
  await openBillForm(/^TV/);
  await pressControl("GOtv", "radio");
  await pressControl(/^Max/, "radio");
  await fillField("Smartcard number", "7031642203");
  await screen.findByText("Musa Abdullahi");

  await fillField("Smartcard number", "0000000000");

  expect(screen.queryByText("Musa Abdullahi")).not.toBeOnTheScreen();
  await screen.findByText(/doesn’t know that number/);
  expect(await findReviewButton(true)).toBeOnTheScreen();
});

it("renews a smartcard at its own price", async () => {
  const customer = await openBillForm(/^TV/);
  await pressControl("GOtv", "radio");
  await fillField("Smartcard number", "7031642203");

  await pressControl(/^Renew current plan/, "radio");
  await pressControl("Review payment");
  await enterPin(customer.pin);

  await screen.findByText("Back to Home");
  expect(await simulator.listTransactions(customer, "bill")).toMatchObject([
    { amount: "3650.00" },
  ]);
});

it("shows a plan's new price instead of charging it", async () => {
  const customer = await openBillForm(/^Data/);
  await pressControl("My number");
  await pressControl(/^75 GB/, "radio");
  await pressControl("Review payment");
  await simulator.sendRequest("PUT", "/dev/bill-plans/mtn-75-gb", {
    priceNgn: "20000",
  });

  await enterPin(customer.pin);

  expect(
    await screen.findByText(
      "75 GB now costs ₦20,000. Nothing left your wallet.",
    ),
  ).toBeOnTheScreen();
  expect(await simulator.getAvailable(customer, "NGN")).toBe("30000.00");
});

it("disables Review when the amount exceeds the balance", async () => {
  await openBillForm(/^Airtime/);
  await pressControl("My number");
  await fillField("Amount", "30,000");
  await findReviewButton(false);

  await fillField("Amount", "30,000.01");

  expect(await findReviewButton(true)).toBeOnTheScreen();
});

it("pays a recent postpaid bill again", async () => {
  const { customer } = await openWallet({ balances: { NGN: "30000" } });
  await simulator.sendPayment(customer, "/v1/bill-payments", {
    category: "electricity",
    providerCode: "ekedc",
    customerRef: "45028814471",
    meterType: "postpaid",
    amountNgn: "7000",
  });
  await simulator.advanceClock(0);

  fireEvent.press(await screen.findByText("Pay bills"));
  await pressControl(/Meter ··4471/);
  await pressControl("Review payment");
  await enterPin(customer.pin);

  await screen.findByText("Electricity paid");
  expect(screen.queryByText("Your token")).not.toBeOnTheScreen();
  expect(await simulator.getAvailable(customer, "NGN")).toBe("16000.00");
});

it("disables the categories of a frozen account and says why", async () => {
  const customer = await simulator.createCustomer();
  await simulator.sendRequest("POST", "/v1/me/freeze", undefined, customer);
  await renderApp(customer);

  fireEvent.press(await screen.findByText("Pay bills"));

  expect(
    await screen.findByRole("button", { name: /^Airtime/ }),
  ).toBeDisabled();
  expect(screen.getByText("Your account is frozen.")).toBeOnTheScreen();
});

it("offers help on the result of a reversed bill", async () => {
  await simulator.setRailMode("bills", "fail");
  const customer = await openBillForm(/^Top up ₦500/);
  await pressControl("Review payment");

  await enterPin(customer.pin);

  await screen.findByText("Money returned");
  expect(screen.getByRole("button", { name: "Get help" })).toBeOnTheScreen();
});

it("leads from a paid bill back to the bills", async () => {
  const customer = await openBillForm(/^Top up ₦500/);
  await pressControl("Review payment");
  await enterPin(customer.pin);

  await pressControl("Back to bills");

  expect(await screen.findByText("Pay again")).toBeOnTheScreen();
});

it("retries a reversed bill with its number and plan", async () => {
  const customer = await openBillForm(/^TV/);
  await pressControl("GOtv", "radio");
  await pressControl(/^Max/, "radio");
  await fillField("Smartcard number", "7031642203");
  await pressControl("Review payment");
  await simulator.setRailMode("bills", "fail");
  await enterPin(customer.pin);

  await pressControl("Try again");

  expect(await screen.findByLabelText("Smartcard number")).toHaveDisplayValue(
    "7031642203",
  );
  expect(await screen.findByRole("radio", { name: /^Max/ })).toBeChecked();
});
