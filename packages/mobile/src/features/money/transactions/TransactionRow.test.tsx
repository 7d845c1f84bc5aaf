import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openWallet } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

import { TransactionIcon } from "./TransactionIcon";

// Each render of a row renders its icon once.
jest.mock("./TransactionIcon", () => ({
  ...jest.requireActual("./TransactionIcon"),
  TransactionIcon: jest.fn(() => null),
}));

// Home stays mounted under Activity.
const INCLUDE_HIDDEN = { includeHiddenElements: true };

async function publishBitcoinPrice(value) {
  await simulator.sendRequest("PUT", "/dev/prices/BTC", { value });
  await simulator.advanceClock(60);
}

afterEach(() => publishBitcoinPrice("96400"));

it("does not re-render on Home or Activity when a price changes", async () => {
  const { customer } = await openWallet({ balances: { BTC: "0.01" } });
  fireEvent.press(screen.getByText("Activity"));
  await simulator.depositFunds(customer, "7500");
  await waitFor(() =>
    expect(screen.getAllByText("+₦7,500.00", INCLUDE_HIDDEN)).toHaveLength(2),
  );
  expect(TransactionIcon).toHaveBeenCalled();
  jest.mocked(TransactionIcon).mockClear();

  await publishBitcoinPrice("100000");
  await screen.findByText("₦1,550,000.00", INCLUDE_HIDDEN);

  expect(TransactionIcon).not.toHaveBeenCalled();
});
