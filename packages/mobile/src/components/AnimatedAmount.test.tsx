import { act, render, screen } from "@testing-library/react-native";
import { useReducedMotion } from "react-native-reanimated";

import { AnimatedAmount } from "./AnimatedAmount";

jest.mock("@react-navigation/native", () => ({ useIsFocused: () => true }));
jest.mock("react-native-reanimated", () => ({
  ...jest.requireActual("react-native-reanimated"),
  useReducedMotion: jest.fn(),
}));
jest.mock("./AmountText", () => ({ AmountText: "AmountText" }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  {
    amount: "9000",
    code: "NGN",
    isReduced: false,
    elapsedMs: 0,
    expected: "1000",
  },
  {
    amount: "9000.01",
    code: "NGN",
    isReduced: false,
    elapsedMs: 700,
    expected: "9000.01",
  },
  {
    amount: "9000",
    code: "NGN",
    isReduced: true,
    elapsedMs: 0,
    expected: "9000",
  },
  {
    amount: "9000",
    code: "KES",
    isReduced: false,
    elapsedMs: 0,
    expected: "9000",
  },
  {
    amount: "400",
    code: "NGN",
    isReduced: false,
    elapsedMs: 0,
    expected: "400",
  },
])(
  "after ₦1,000, shows %j",
  async ({ amount, code, isReduced, elapsedMs, expected }) => {
    jest.mocked(useReducedMotion).mockReturnValue(isReduced);
    render(<AnimatedAmount amount="1000" code="NGN" />);

    screen.rerender(<AnimatedAmount amount={amount} code={code} />);
    await act(async () => jest.advanceTimersByTime(elapsedMs));

    expect(screen.root).toHaveProp("amount", expected);
  },
);
