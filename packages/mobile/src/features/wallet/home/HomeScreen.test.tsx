import { screen } from "@testing-library/react-native";
import { pressControl } from "@testing/actions";
import { openWallet, renderApp } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

import { Text } from "@/components/Text";

jest.mock("@/components/Text", () => ({
  Text: jest.fn(jest.requireActual("@/components/Text").Text),
}));

const SECTION_TEXTS = [
  "Total balance",
  "Receive",
  "Your assets",
  "From abroad",
  "Recent activity",
  "Rates",
];

function listRenderedSections() {
  const texts = jest.mocked(Text).mock.calls.map(([props]) => props.children);
  return SECTION_TEXTS.filter((text) => texts.includes(text));
}

it("re-renders no section when another screen opens", async () => {
  await openWallet(
    { balances: { BTC: "0.01" } },
    { liveUpdates: { openSocket: () => () => {} } },
  );
  await screen.findByText("Recent activity");
  await screen.findByText("Rates");
  expect(listRenderedSections()).toEqual(SECTION_TEXTS);
  jest.mocked(Text).mockClear();

  await pressControl("Swap");
  await screen.findByText("Review swap");

  expect(listRenderedSections()).toEqual([]);
});

it("leads from an empty wallet to its pending deposit", async () => {
  const customer = await simulator.createCustomer();
  await simulator.sendRequest(
    "POST",
    "/v1/ussd-requests",
    { bankCode: "058", amount: "5000" },
    customer,
  );
  await renderApp(customer);

  await pressControl("See progress");

  expect(await screen.findByText("Dial to pay")).toBeOnTheScreen();
});
