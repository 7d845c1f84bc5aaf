import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";
import { enterPin, pressControl } from "@testing/actions";
import { offlineNetwork } from "@testing/createTestServices";
import { renderApp } from "@testing/renderApp";
import { simulator } from "@testing/simulator";
import { reviewSwap } from "@testing/trades";

function failOnConfirm(config) {
  if (config.url.endsWith("/confirm")) {
    throw new Error("connection lost");
  }
  return config;
}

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

  it("says which payment failed once its quote has expired", async () => {
    const { customer } = await loseRequest();
    await simulator.advanceClock(31);

    await renderApp(customer);

    expect(
      await screen.findByText(
        "That quote has expired. Nothing left your wallet.",
      ),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^0\.01 BTC for ₦/)).toBeOnTheScreen();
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
