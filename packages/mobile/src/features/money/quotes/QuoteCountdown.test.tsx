import { screen } from "@testing-library/react-native";
import { pressControl } from "@testing/actions";
import { openWallet } from "@testing/renderApp";

import { Text } from "@/components/Text";

jest.mock("@/components/Text", () => ({
  Text: jest.fn(jest.requireActual("@/components/Text").Text),
}));

it("re-renders only its own text on a tick", async () => {
  await openWallet(
    { balances: { BTC: "0.01" } },
    { liveUpdates: { openSocket: () => () => {} } },
  );
  await screen.findByText(/^Up to ₦/);
  await pressControl("Swap");
  const quoteTime = Date.now();
  const dateSpy = jest.spyOn(Date, "now").mockReturnValue(quoteTime);
  await pressControl("Max");
  await screen.findByText("30s");

  const renderCounts: number[] = [];
  for (let elapsedSeconds = 1; elapsedSeconds <= 10; elapsedSeconds++) {
    jest.mocked(Text).mockClear();
    dateSpy.mockReturnValue(quoteTime + elapsedSeconds * 1_000);
    await screen.findByText(`${30 - elapsedSeconds}s`);
    renderCounts.push(jest.mocked(Text).mock.calls.length);
  }

  // A late reply or a poll can add renders to some ticks, but not to all of them.
  expect(Math.min(...renderCounts)).toBe(1);
});
