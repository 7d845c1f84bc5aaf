import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { enterPin, pressControl, typeAmount } from "@testing/actions";
import { offlineNetwork } from "@testing/createTestServices";
import { openWalletWithAccount } from "@testing/naira";
import { openWallet, renderApp } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

async function reviewSwap(overrides = {}) {
  const wallet = await openWallet({ balances: { BTC: "0.02" } }, overrides);
  await pressControl("Swap");
  await pressControl("50%");
  await pressControl("Review swap");
  return wallet;
}

function failOnConfirm(config) {
  if (config.url.endsWith("/confirm")) {
    throw new Error("connection lost");
  }
  return config;
}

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

it("shows a lockout on the open sheet, and the PIN pad once it ends", async () => {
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
  expect(screen.queryByLabelText("PIN")).toBeNull();

  await simulator.advanceClock(30 * 60);

  expect(await screen.findByText("Enter your PIN")).toBeOnTheScreen();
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
    const { customer, services } = await reviewPurchase({
      passkeys: {
        isSupported: async () => true,
        getAssertion: () =>
          new Promise((resolve) => (resolveAssertion = resolve)),
      },
    });
    services.httpClient.interceptors.response.use((response) => {
      response.data.allowCredentials?.push({ id: "id", type: "public-key" });
      return response;
    });
    const requestSpy = jest.spyOn(services.httpClient, "request");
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

it("finds the result of a payment whose reply was lost", async () => {
  const { customer, services } = await reviewSwap();
  services.httpClient.interceptors.response.use(
    (response) => failOnConfirm(response.config) && response,
  );

  await enterPin(customer.pin);

  expect(await screen.findByText("Swap complete")).toBeOnTheScreen();
});

it("persists the request and its key, but not the PIN, before sending", async () => {
  const { customer, services } = await reviewSwap();
  let storedPayment;
  services.httpClient.interceptors.request.use(async (config) => {
    if (config.url.endsWith("/confirm")) {
      storedPayment = JSON.parse(
        JSON.parse(await AsyncStorage.getItem("persist:canji")).payment,
      ).sentPayments[0];
    }
    return config;
  });

  await enterPin(customer.pin);
  await screen.findByText("Swap complete");

  expect(storedPayment).toEqual({
    userId: customer.userId,
    idempotencyKey: expect.any(String),
    path: expect.stringMatching(/\/confirm$/),
    body: {},
    resourceType: "transaction",
    description: "0.01 BTC for ₦1,479,258.00",
  });
});

it("reuses the idempotency key when a lost request is sent again after a restart", async () => {
  const { customer, services } = await reviewSwap();
  let firstKey;
  services.httpClient.interceptors.request.use((config) => {
    firstKey ??= config.headers["Idempotency-Key"];
    return failOnConfirm(config);
  });
  await enterPin(customer.pin);
  await screen.findByText("Checking your payment");
  screen.unmount();

  await renderApp(customer);
  await pressControl("Send it again");
  await enterPin(customer.pin);
  await screen.findByText("Swap complete");

  const payment = await simulator.sendRequest(
    "GET",
    `/v1/payments/${firstKey}`,
    undefined,
    customer,
  );
  expect(await simulator.listTransactions(customer, "swap")).toMatchObject([
    { id: payment.resourceId },
  ]);
});

describe("after a request that never reached the server", () => {
  // The restart removes the first sheet, whose closing animation needs a native layout.
  async function loseRequest() {
    const { customer, services } = await reviewSwap();
    const requestSpy = jest.spyOn(services.httpClient, "request");
    services.httpClient.interceptors.request.use(failOnConfirm);
    await enterPin(customer.pin);
    await screen.findByText("Checking your payment");
    screen.unmount();
    const [request] = requestSpy.mock.calls.find(([{ url }]) =>
      url.endsWith("/confirm"),
    );
    return { customer, request };
  }

  async function openRetrySheet() {
    const { customer } = await loseRequest();
    const restartedServices = await renderApp(customer);
    await pressControl("Send it again");
    return { customer, services: restartedServices };
  }

  it("keeps the result that the lookup found when the retry's reply is then lost", async () => {
    const { customer, services } = await openRetrySheet();
    let rejectReply;
    services.httpClient.interceptors.response.use((response) =>
      response.config.url.endsWith("/confirm")
        ? new Promise((_resolve, reject) => {
            rejectReply = reject;
          })
        : response,
    );
    await enterPin(customer.pin);
    await screen.findByText("Swap complete");

    await act(async () => rejectReply(new Error("timeout")));

    expect(screen.getByText("Swap complete")).toBeOnTheScreen();
  });

  it("resumes checking when its user signs in after a 401", async () => {
    const { customer } = await loseRequest();
    await renderApp({ ...customer, accessToken: "revoked" });
    await screen.findByText(/signed out/);
    screen.unmount();

    await renderApp(customer);

    expect(
      await screen.findByText("0.01 BTC for ₦1,479,258.00"),
    ).toBeOnTheScreen();
  });

  it("says that it failed once its quote has expired", async () => {
    const { customer } = await loseRequest();
    await simulator.advanceClock(31);

    await renderApp(customer);

    expect(
      await screen.findByText(
        "That quote has expired. Nothing left your wallet.",
      ),
    ).toBeOnTheScreen();
  });

  it("reports its late arrival without replacing a new trade", async () => {
    const { customer, request } = await loseRequest();
    let reportConnection;
    const { httpClient } = await renderApp(customer, {
      network: {
        watchConnection(listener) {
          reportConnection = listener;
          return offlineNetwork.watchConnection(listener);
        },
      },
    });
    await pressControl("Back to Home");
    reportConnection(true);
    await pressControl("Sell");
    await pressControl("25%");
    await pressControl("Review sale");

    await httpClient.request({ ...request, signal: undefined });

    expect(
      await screen.findByText(/^Your last payment did reach us/),
    ).toBeOnTheScreen();
    expect(screen.getByText("Confirm sale")).toBeOnTheScreen();
  });

  it("keeps checking when the retry is rate-limited", async () => {
    const { customer, services } = await openRetrySheet();
    services.httpClient.interceptors.request.use((config) =>
      config.url.endsWith("/confirm")
        ? Promise.reject({
            isAxiosError: true,
            response: {
              status: 429,
              data: { code: "rate_limited", details: {} },
            },
          })
        : config,
    );

    await enterPin(customer.pin);
    await screen.findByText(/^Too many tries/);

    expect(
      screen.queryByText("This payment didn’t go through"),
    ).not.toBeOnTheScreen();
  });
});

it("says that the payment was accepted when its receipt does not load", async () => {
  const { customer, services } = await reviewSwap();
  services.httpClient.interceptors.request.use((config) =>
    config.url.startsWith("/v1/transactions/")
      ? Promise.reject(new Error("connection lost"))
      : config,
  );

  await enterPin(customer.pin);

  expect(
    await screen.findByText(/^It reached Canji, so don’t send it again/),
  ).toBeOnTheScreen();
});
