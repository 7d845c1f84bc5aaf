import { screen } from "@testing-library/react-native";
import { pressControl, typeAmount } from "@testing/actions";
import { openWallet } from "@testing/renderApp";

import { Text } from "./Text";

jest.mock("./Text", () => ({
  Text: jest.fn(jest.requireActual("./Text").Text),
}));

function listRenderedTexts() {
  return jest.mocked(Text).mock.calls.map(([props]) => props.children);
}

it("re-renders no key on a press", async () => {
  await openWallet({ balances: { NGN: "5000" } });
  await pressControl("Buy");
  await screen.findByText("Review purchase");
  expect(listRenderedTexts()).toContain("7");
  jest.mocked(Text).mockClear();

  await typeAmount("42");
  await screen.findByLabelText("You pay: 42 NGN");

  expect(listRenderedTexts()).not.toContain("7");
});
