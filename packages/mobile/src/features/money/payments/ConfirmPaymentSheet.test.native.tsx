import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { enterPin, pressControl, typeAmount } from "@testing/actions";
import { openWalletWithAccount } from "@testing/naira";
import { createPasskeyServices } from "@testing/passkeys";
import { openWallet } from "@testing/renderApp";
import { simulator } from "@testing/simulator";
import { reviewSwap } from "@testing/trades";

it("shows the attempts left after a wrong PIN", async () => {
  await reviewSwap();

  await enterPin("9999");

  expect(await screen.findByText("Wrong PIN. 4 tries left.")).toBeOnTheScreen();
});

it("shows the unlock time after five wrong PINs", async () => {
  await reviewSwap();

  for (let attemptCount = 0; attemptCount < 5; attemptCount++) {
    await enterPin("9999");
  }

  expect(
    await screen.findByText(/^Too many wrong PINs\. You can try again at \d/),
  ).toBeOnTheScreen();
});

it("offers no passkey on a phone that does not support them", async () => {
  await reviewSwap(createPasskeyServices({ isSupported: async () => false }));

  await screen.findByText("Enter your PIN");

  expect(screen.queryByText("Use passkey")).toBeNull();
});

it("offers no passkey to an account that has none", async () => {
  await reviewSwap({ passkeys: createPasskeyServices().passkeys });

  await screen.findByText("Enter your PIN");

  expect(screen.queryByText("Use passkey")).toBeNull();
});

describe("when another request locks the PIN during a review", () => {
  beforeEach(async () => {
    const { customer } = await openWalletWithAccount({
      balances: { NGN: "5000" },
    });
    await pressControl("Withdraw");
    await pressControl("Max");
    await pressControl("Review withdrawal");
    for (let attemptCount = 0; attemptCount < 5; attemptCount++) {
      await expect(
        simulator.sendPayment(customer, "/v1/loans", {
          principalNgn: "5000",
          tenorDays: 30,
          pin: "9999",
        }),
      ).rejects.toThrow("pin_incorrect");
    }
    await screen.findByText(/^Too many wrong PINs/);
  });

  it("withholds the PIN pad", () => {
    expect(screen.queryByLabelText("PIN")).toBeNull();
  });

  it("shows the PIN pad once the lockout ends", async () => {
    await simulator.advanceClock(30 * 60);

    expect(await screen.findByText("Enter your PIN")).toBeOnTheScreen();
  });
});

describe("when a review of ₦7,000 is dismissed for one of ₦700", () => {
  async function reviewPurchase(overrides) {
    const wallet = await openWallet({ balances: { NGN: "10000" } }, overrides);
    await pressControl("Buy");
    await typeAmount("7000");
    await pressControl("Review purchase");
    return wallet;
  }

  async function reviewSmallerPurchase() {
    await pressControl("Dismiss");
    await screen.findByRole("button", { name: "Review purchase" });
    // The closing sheet is still mounted, with a keypad of its own after the form's.
    fireEvent.press(screen.getAllByLabelText("Delete digit")[0]);
    await pressControl("Review purchase");
    await screen.findByText("₦700.00");
  }

  it("does not pay with a passkey that answers late", async () => {
    let resolveAssertion;
    const { customer, services } = await reviewPurchase(
      createPasskeyServices({
        getAssertion: () =>
          new Promise((resolve) => (resolveAssertion = resolve)),
      }),
    );
    const requestSpy = jest.spyOn(services.httpClient, "request");
    // The button is mounted again when the PIN pad replaces the biometric check.
    await screen.findByText("Enter your PIN");
    await pressControl("Use passkey");
    await waitFor(() => expect(resolveAssertion).toBeDefined());
    await reviewSmallerPurchase();

    await act(async () => resolveAssertion({ id: "id" }));
    await enterPin(customer.pin);
    await screen.findByText("Back to Home");

    expect(
      requestSpy.mock.calls.filter(([{ url }]) => url.endsWith("/confirm")),
    ).toHaveLength(1);
    expect(await simulator.getAvailable(customer, "NGN")).toBe("9300.00");
  });

  it("does not accept the first review's biometric check", async () => {
    const resolvers = [];
    await reviewPurchase({
      biometrics: {
        isEnrolled: async () => true,
        authenticateUser: async (prompt) =>
          prompt !== "Confirm it’s you" ||
          new Promise((resolve) => resolvers.push(resolve)),
      },
    });
    await waitFor(() => expect(resolvers).toHaveLength(1));
    await reviewSmallerPurchase();

    await act(async () => resolvers[0](true));

    expect(screen.queryByLabelText("PIN")).toBeNull();
  });
});

it("withholds the PIN pad when the biometric check fails", async () => {
  await reviewSwap({
    biometrics: {
      isEnrolled: async () => true,
      authenticateUser: async (prompt) => prompt !== "Confirm it’s you",
    },
  });

  await screen.findByText(/^We couldn’t confirm it’s you/);

  expect(screen.queryByLabelText("PIN")).not.toBeOnTheScreen();
});
