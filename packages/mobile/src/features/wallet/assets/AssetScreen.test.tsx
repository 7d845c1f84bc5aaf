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
