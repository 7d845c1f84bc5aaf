import { screen } from "@testing-library/react-native";
import { pressControl } from "@testing/actions";
import { renderApp } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

it("shows neither the rate nor ₦10 as zero in a base currency of USD", async () => {
  const customer = await simulator.createCustomer({ balances: { NGN: "10" } });
  await simulator.sendRequest(
    "PATCH",
    "/v1/me",
    { baseCurrency: "USD" },
    customer,
  );
  await renderApp(customer);

  await pressControl(/^Naira/);

  expect(await screen.findAllByText("$1 = ₦1,550")).not.toHaveLength(0);
  expect(screen.getAllByText("<$0.01")).not.toHaveLength(0);
  expect(screen.queryByText(/^\$0(\.00)?$/)).toBeNull();
});

it("shows only prices, and no figure of a position, while balances are hidden", async () => {
  const customer = await simulator.createCustomer({
    balances: { NGN: "15500" },
  });
  const terms = {
    type: "swap",
    fromAsset: "NGN",
    toAsset: "USD",
    fromAmount: "15500",
  };
  const quote = await simulator.sendRequest(
    "POST",
    "/v1/quotes",
    terms,
    customer,
  );
  await simulator.sendPayment(customer, `/v1/quotes/${quote.id}/confirm`);
  await renderApp(customer);

  await pressControl("Hide balances");
  await pressControl(/^US Dollar/);

  await screen.findByText("Average price paid");
  for (const figure of screen.getAllByText(/₦\d|\d%/)) {
    expect(figure).toHaveTextContent(/^(₦1,550$|₦0 \(0%\))/);
  }
});
