import { screen } from "@testing-library/react-native";
import { pressControl } from "@testing/actions";
import { openWallet } from "@testing/renderApp";

it("opens filtered by the asset that it was reached from, until the filter is cleared", async () => {
  await openWallet({ balances: { NGN: "5000", BTC: "0.01" } });
  await pressControl(/^Bitcoin/);
  await screen.findByText("Received Bitcoin");
  await pressControl("See all");

  await screen.findByLabelText("Asset: Bitcoin");
  await screen.findByText("Received Bitcoin");
  expect(screen.queryByText("Bank transfer")).toBeNull();

  await pressControl("Asset: Bitcoin");
  await pressControl("All assets", "radio");
  expect(await screen.findByText("Bank transfer")).toBeOnTheScreen();
});
