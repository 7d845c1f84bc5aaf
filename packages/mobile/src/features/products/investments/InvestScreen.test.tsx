import { fireEvent, screen } from "@testing-library/react-native";
import { enterPin, pressControl, typeAmount } from "@testing/actions";
import { openWallet, renderApp } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

async function openWalletWithInvestment() {
  const customer = await simulator.createCustomer({ balances: { USD: "500" } });
  const { items: plans } = await simulator.sendRequest(
    "GET",
    "/v1/investment-plans",
    undefined,
    customer,
  );
  await simulator.sendPayment(customer, "/v1/investments", {
    planId: plans[2].id,
    principal: "500",
    currency: "USD",
  });
  await renderApp(customer);
  return customer;
}

async function openInvestTab() {
  fireEvent.press(await screen.findByText("Invest"));
  await screen.findByText("Plans");
}

it("states the minimum in Naira to a user who holds only Naira", async () => {
  await openWallet({ balances: { NGN: "20000" } });
  await openInvestTab();
  await pressControl(/^Starter/);

  await typeAmount("15499");

  expect(
    await screen.findByText("The minimum for this plan is ₦15,500."),
  ).toBeOnTheScreen();
});

it("buys nothing if the plan changed after it was loaded", async () => {
  const { customer, services } = await openWallet({ balances: { USD: "10" } });
  services.httpClient.interceptors.response.use((response) => {
    if (response.config.url === "/v1/investment-plans") {
      response.data.items[0].version -= 1;
    }
    return response;
  });
  await openInvestTab();
  await pressControl(/^Starter/);
  await pressControl("Max");
  await pressControl("Review investment");
  await pressControl("I understand");

  await enterPin(customer.pin);

  expect(
    await screen.findAllByText(/^This plan has just changed/),
  ).not.toHaveLength(0);
  expect(await simulator.getAvailable(customer, "USD")).toBe("10.00");
});

describe("an early withdrawal", () => {
  async function reviewWithdrawal() {
    const customer = await openWalletWithInvestment();
    await openInvestTab();
    await pressControl(/^Steady · /);
    await pressControl("Withdraw early");
    return customer;
  }

  it("shows the interest given up before the PIN", async () => {
    await reviewWithdrawal();

    expect(await screen.findByText("−$29.58")).toBeOnTheScreen();
  });

  it("returns only the principal", async () => {
    const customer = await reviewWithdrawal();

    await enterPin(customer.pin);

    await screen.findByText("Withdrawn early");
    expect(await simulator.getAvailable(customer, "USD")).toBe("500.00");
  });
});

it("leads from a finished investment to its plan", async () => {
  const customer = await openWalletWithInvestment();
  await openInvestTab();
  await pressControl(/^Steady · /);
  await pressControl("Withdraw early");
  await enterPin(customer.pin);
  await pressControl("Back to Home");
  await openInvestTab();
  await pressControl("History");
  await pressControl(/^Steady · /);

  await pressControl("Invest again");

  expect(await screen.findByText("Minimum $50")).toBeOnTheScreen();
});

it("hides investment amounts while balances are hidden", async () => {
  await openWalletWithInvestment();

  await pressControl("Hide balances");
  await openInvestTab();

  expect(screen.getByText("My investments")).toBeOnTheScreen();
  expect(screen.queryByText(/\$5\d\d/)).toBeNull();
});

it("says that the account is frozen instead of asking for an early withdrawal's PIN", async () => {
  const customer = await openWalletWithInvestment();
  await openInvestTab();
  await pressControl(/^Steady · /);
  await simulator.sendRequest("POST", "/v1/me/freeze", undefined, customer);

  await pressControl("Withdraw early");

  expect(await screen.findByText("Your account is frozen.")).toBeOnTheScreen();
  expect(screen.queryByLabelText("PIN")).toBeNull();
});

it("says who pays the return and the risk before the PIN", async () => {
  await openWallet({ balances: { USD: "10" } });
  await openInvestTab();
  await pressControl(/^Starter/);
  await pressControl("Max");

  await pressControl("Review investment");

  expect(
    await screen.findByText("Return paid by: Sample Operator Ltd"),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^Risk: Sample text/)).toBeOnTheScreen();
});
