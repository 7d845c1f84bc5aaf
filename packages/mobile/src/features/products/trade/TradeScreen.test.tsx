import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";
import { enterPin, pressControl, typeAmount } from "@testing/actions";
import { openWallet } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

import { createFixedPriceSource } from "../../../../dev/standIns/priceSource";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn() }));

it("buys a coin with Naira", async () => {
  const { customer } = await openWallet({ balances: { NGN: "200000" } });

  await pressControl("Buy");
  await typeAmount("150000");
  await pressControl("Review purchase");
  await enterPin(customer.pin);

  expect(await screen.findByText("You bought Bitcoin")).toBeOnTheScreen();
  expect(await simulator.getAvailable(customer, "BTC")).toBe("0.00099384");
});

it("sells the exact balance with Max", async () => {
  const { customer } = await openWallet({
    balances: { ETH: "0.019919999999999999" },
  });

  await pressControl("Sell");
  await pressControl("Max");
  await pressControl("Review sale");
  await enterPin(customer.pin);
  await screen.findByText("Sale complete");

  expect(await simulator.getAvailable(customer, "ETH")).toBe(
    "0.000000000000000000",
  );
});

it("still sells the whole balance after Max and the base-currency toggle", async () => {
  const { customer } = await openWallet({ balances: { BTC: "0.00099384" } });
  await pressControl("Sell");
  await pressControl("Max");

  await pressControl(/Type in NGN/);
  await pressControl("Review sale");
  await enterPin(customer.pin);
  await screen.findByText("Back to Home");

  expect(await simulator.getAvailable(customer, "BTC")).toBe("0.00000000");
});

it("takes the 8 seconds of a slow reply off the countdown", async () => {
  const { services } = await openWallet({ balances: { BTC: "0.01" } });
  await pressControl("Sell");
  const dateSpy = jest.spyOn(Date, "now");
  services.httpClient.interceptors.request.use((config) => {
    if (config.url === "/v1/quotes") {
      dateSpy.mockReturnValue(Date.now() + 8_000);
    }
    return config;
  });

  await pressControl("Max");

  const timer = await screen
    .findByRole("timer")
    .finally(() => dateSpy.mockRestore());
  expect(timer).toHaveAccessibleName(/^2[12] seconds left$/);
});

it("says why a remainder worth less than a kobo cannot be sold", async () => {
  await openWallet({ balances: { ETH: "0.000000000000000009" } });
  await pressControl("Sell");

  await pressControl("Max");

  expect(
    await screen.findByText(/worth too little to trade/),
  ).toBeOnTheScreen();
});

it("quotes the cost of a typed amount to receive", async () => {
  await openWallet({ balances: { NGN: "200000" } });

  await pressControl("Buy");
  await pressControl("You get: 0 BTC");
  await typeAmount("0.001");

  expect(
    await screen.findByLabelText("You pay: 150,929.30 NGN"),
  ).toBeOnTheScreen();
});

it("converts a value typed in the base currency at the price source's price", async () => {
  await openWallet(
    { balances: { BTC: "0.01" } },
    { priceSource: createFixedPriceSource({ BTC: "100000000" }) },
  );

  await pressControl("Sell");
  await pressControl(/Type in NGN/);
  await typeAmount("50000");

  expect(
    await screen.findByLabelText("About 0.0005 BTC. Type in BTC"),
  ).toBeOnTheScreen();
});

it("pastes a formatted amount on a long press", async () => {
  jest.mocked(getStringAsync).mockResolvedValue("NGN 2,500.00");
  await openWallet({ balances: { NGN: "5000" } });
  await pressControl("Buy");

  fireEvent(await screen.findByLabelText("You pay: 0 NGN"), "longPress");

  expect(await screen.findByLabelText("You pay: 2,500 NGN")).toBeOnTheScreen();
});

it("clears the amount on a long press of Delete", async () => {
  await openWallet({ balances: { ETH: "0.019919999999999999" } });
  await pressControl("Sell");
  await pressControl("Max");

  fireEvent(screen.getByLabelText("Delete digit"), "longPress");

  expect(await screen.findByLabelText("You pay: 0 ETH")).toBeOnTheScreen();
});

it("disables Review when the amount exceeds the balance", async () => {
  await openWallet({ balances: { NGN: "5000" } });

  await pressControl("Buy");
  await typeAmount("5000.01");
  await screen.findByLabelText("You get: 0.00003312 BTC");

  expect(
    screen.getByText("That’s more than your Naira balance."),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole("button", { name: "Review purchase" }),
  ).toBeDisabled();
});

it("disables Review while the account is frozen", async () => {
  const { customer } = await openWallet({ balances: { BTC: "0.01" } });
  await pressControl("Sell");
  await pressControl("Max");
  await screen.findByLabelText("You get: 1,479,258.00 NGN");

  await simulator.sendRequest("POST", "/v1/me/freeze", undefined, customer);

  await screen.findByText("Your account is frozen.");
  expect(screen.getByRole("button", { name: "Review sale" })).toBeDisabled();
});

it("ignores a quote that arrives after the quote for a later amount", async () => {
  const { customer, services } = await openWallet({ balances: { DASH: "10" } });
  let releaseFirstReply;
  services.httpClient.interceptors.response.use(async (response) => {
    if (response.data.fromAmount === "1.00000000") {
      await new Promise((resolve) => (releaseFirstReply = resolve));
    }
    return response;
  });
  await pressControl("Sell");
  await typeAmount("1");
  await waitFor(() => expect(releaseFirstReply).toBeDefined());
  await typeAmount("0");
  await screen.findByLabelText("You get: 586,179.00 NGN");

  releaseFirstReply();
  await pressControl("Review sale");
  await enterPin(customer.pin);
  await screen.findByText("Sale complete");

  expect(await simulator.getAvailable(customer, "NGN")).toBe("586179.00");
});

it("says that trading is paused while prices are stale", async () => {
  await openWallet({ balances: { BTC: "0.01" } });
  await simulator.setRailMode("prices", "fail");
  await simulator.advanceClock(121);

  await pressControl("Sell");
  await pressControl("Max");

  expect(await screen.findByText(/^Trading is paused/)).toBeOnTheScreen();
});

describe("with little Bitcoin left to sell", () => {
  // The tests of one worker share a server.
  afterEach(() => simulator.setInventory("BTC", "20"));

  it("offers what is left after a refused confirmation", async () => {
    const { customer } = await openWallet({ balances: { NGN: "200000" } });
    await pressControl("Buy");
    await typeAmount("200000");
    await pressControl("Review purchase");
    await simulator.setInventory("BTC", "0.001");

    await enterPin(customer.pin);
    await screen.findByText(
      "Only 0.001 BTC is available for trades right now.",
    );
    await pressControl("Use this amount");
    await pressControl("Review purchase");
    await enterPin(customer.pin);

    expect(await screen.findByText("You bought Bitcoin")).toBeOnTheScreen();
    expect(await simulator.getAvailable(customer, "BTC")).toBe("0.00100000");
  });
});

it("offers the same coin again after a purchase", async () => {
  const { customer } = await openWallet({ balances: { NGN: "20000" } });
  await pressControl("Buy");
  await pressControl(/^You get in/);
  await pressControl(/Litecoin/, "radio");
  await typeAmount("5000");
  await pressControl("Review purchase");
  await enterPin(customer.pin);

  await pressControl("Buy again");

  expect(
    await screen.findByRole("button", { name: /^You get in Litecoin/ }),
  ).toBeOnTheScreen();
});
