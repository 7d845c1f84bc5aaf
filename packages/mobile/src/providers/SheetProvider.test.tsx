import { screen } from "@testing-library/react-native";
import { pressControl } from "@testing/actions";
import { openWallet } from "@testing/renderApp";

async function openCurrencySheet() {
  await openWallet();
  await pressControl("Base currency: NGN");
  await screen.findByText("British Pound");
}

it("hides the screen under an open sheet from screen readers", async () => {
  await openCurrencySheet();

  expect(screen.queryByText("Total balance")).not.toBeOnTheScreen();
});

it("shows the screen again when the sheet closes", async () => {
  await openCurrencySheet();

  await pressControl(/^British Pound/, "radio");

  expect(await screen.findByText("Total balance")).toBeOnTheScreen();
});
