import { fireEvent, screen } from "@testing-library/react-native";
import { fillField, pressControl } from "@testing/actions";
import { openWallet } from "@testing/renderApp";

describe("when reached from an asset", () => {
  beforeEach(async () => {
    await openWallet({ balances: { NGN: "5000", BTC: "0.01" } });
    await pressControl(/^Bitcoin/);
    await screen.findByText("Received Bitcoin");
    await pressControl("See all");
    await screen.findByLabelText("Asset: Bitcoin");
    await screen.findByText("Received Bitcoin");
  });

  it("lists only that asset", () => {
    expect(screen.queryByText("From Adaeze Okafor")).toBeNull();
  });

  it("lists every asset once the filter is cleared", async () => {
    await pressControl("Asset: Bitcoin");
    await pressControl("All assets", "radio");

    expect(await screen.findByText("From Adaeze Okafor")).toBeOnTheScreen();
  });
});

it("lists only the chosen days, until the date filter is cleared", async () => {
  await openWallet({ balances: { BTC: "0.01" } });
  await pressControl("See all");
  await pressControl("Date: Any date");
  await pressControl("Last month");

  await pressControl("Show these days");
  await screen.findByText("Nothing matches");

  await pressControl(/^Date: 1 /);
  await pressControl("Any date");
  expect(await screen.findByText("Received Bitcoin")).toBeOnTheScreen();
});

it("clears an old search when it is opened with See all", async () => {
  await openWallet({ balances: { NGN: "5000" } });
  await pressControl("See all");
  await fillField("Search name, amount or note", "Chidi");
  await screen.findByText("Nothing matches");
  fireEvent.press(screen.getByText("Home"));

  await pressControl("See all");

  expect(
    await screen.findByLabelText("Search name, amount or note"),
  ).toHaveDisplayValue("");
});

it("says that a search of 150 characters is too long", async () => {
  await openWallet({ balances: { NGN: "5000" } });
  await pressControl("See all");

  await fillField("Search name, amount or note", "a".repeat(150));

  expect(await screen.findByText("That search is too long")).toBeOnTheScreen();
});
