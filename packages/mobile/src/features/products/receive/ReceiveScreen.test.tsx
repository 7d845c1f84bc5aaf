import { screen } from "@testing-library/react-native";
import { pressControl } from "@testing/actions";
import { openWallet } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

it("shares the address without its display spaces", async () => {
  const { customer, services } = await openWallet();
  const { address } = await simulator.sendRequest(
    "GET",
    "/v1/deposit-addresses/BTC",
    undefined,
    customer,
  );
  await pressControl("Receive");
  await pressControl("Coins", "tab");

  await pressControl("Share");

  expect(services.sharing.shareText).toHaveBeenCalledWith(address);
});

it("lets the whole address wrap, so that large text cannot truncate it", async () => {
  await openWallet();

  await pressControl("Receive");
  await pressControl("Coins", "tab");

  expect(await screen.findByText(/^bc1q( \w{4}){9} \w{2}$/)).not.toHaveProp(
    "numberOfLines",
  );
});

it("never shows one coin's address under another coin", async () => {
  const { services } = await openWallet();
  await pressControl("Receive");
  await pressControl("Coins", "tab");
  await screen.findByText(/^bc1q /);
  services.httpClient.interceptors.request.use(() =>
    Promise.reject(new Error("unreachable")),
  );

  await pressControl(/Change coin$/);
  await pressControl(/Dash/, "radio");

  expect(
    await screen.findByText("We couldn’t load your address"),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/^bc1q /)).toBeNull();
});

it("shows no Tether address until a network is chosen", async () => {
  await openWallet();
  await pressControl("Receive");
  await pressControl("Coins", "tab");
  await pressControl(/Change coin$/);
  await pressControl(/Tether/, "radio");
  await screen.findByRole("button", {
    name: "Show my address",
    disabled: true,
  });

  await pressControl(/^Tron/, "radio");
  await pressControl("Show my address");

  expect(
    await screen.findByText(/^T\w{3}( \w{4}){7} \w{2}$/),
  ).toBeOnTheScreen();
});

it("says that a pending deposit was dropped", async () => {
  const { customer } = await openWallet();
  const { transactionHash } = await simulator.sendRequest(
    "POST",
    "/dev/chain-deposits",
    {
      userId: customer.userId,
      assetCode: "BTC",
      amount: "0.004",
    },
  );
  await pressControl("Receive");
  await pressControl("Coins", "tab");
  await screen.findByText("0 of 3");

  await simulator.sendRequest(
    "POST",
    `/dev/chain-deposits/${transactionHash}/drop`,
  );

  expect(await screen.findByText("0.004 BTC didn’t arrive")).toBeOnTheScreen();
});

it("hides the address as soon as its network is paused", async () => {
  await openWallet();
  await pressControl("Receive");
  await pressControl("Coins", "tab");
  const address = await screen.findByText(/^bc1q /);

  try {
    await simulator.sendRequest("PUT", "/dev/pauses/bitcoin", { paused: true });

    await screen.findByText("Receiving is paused");
    expect(address).not.toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Copy" })).toBeNull();
  } finally {
    await simulator.sendRequest("PUT", "/dev/pauses/bitcoin", {
      paused: false,
    });
  }
});

it("hides the address as soon as its coin is paused", async () => {
  const { customer, services } = await openWallet();
  await pressControl("Receive");
  await pressControl("Coins", "tab");
  const address = await screen.findByText(/^bc1q /);
  services.httpClient.interceptors.response.use((response) => {
    for (const balance of response.data.balances ?? []) {
      balance.enabled = balance.assetCode !== "BTC";
    }
    return response;
  });

  // The deposit makes the portfolio reload, as a pause by staff does.
  await simulator.depositFunds(customer, "100");

  await screen.findByText("Receiving is paused");
  expect(address).not.toBeOnTheScreen();
});

it("reopens on the last chosen method", async () => {
  await openWallet();
  await pressControl("Receive");
  await pressControl("PayPal", "tab");
  await pressControl("Back");

  await pressControl("Receive");

  expect(await screen.findByRole("tab", { name: "PayPal" })).toBeSelected();
});
