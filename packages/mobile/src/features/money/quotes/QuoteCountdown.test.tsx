import { screen } from "@testing-library/react-native";
import { pressControl } from "@testing/actions";
import { openWallet } from "@testing/renderApp";
import { createSuspendableClient } from "@testing/requests";

import { Text } from "@/components/Text";

jest.mock("@/components/Text", () => ({
  Text: jest.fn(jest.requireActual("@/components/Text").Text),
}));

it("re-renders only its own text on a tick", async () => {
  const { httpClient, suspendRequests } = createSuspendableClient();
  await openWallet(
    { balances: { BTC: "0.01" } },
    { httpClient, liveUpdates: { openSocket: () => () => {} } },
  );
  await screen.findByText(/^Up to ₦/);
  await pressControl("Swap");
  const quoteTime = Date.now();
  const dateSpy = jest.spyOn(Date, "now").mockReturnValue(quoteTime);
  await pressControl("Max");
  await screen.findByText("30s");
  await suspendRequests();
  dateSpy.mockReturnValue(quoteTime + 1_000);
  await screen.findByText("29s");
  jest.mocked(Text).mockClear();

  dateSpy.mockReturnValue(quoteTime + 2_000);
  await screen.findByText("28s");

  expect(jest.mocked(Text).mock.calls.map(([props]) => props.children)).toEqual(
    ["28s"],
  );
});
