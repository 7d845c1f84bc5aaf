import { act, screen } from "@testing-library/react-native";
import { enterReceivedCode } from "@testing/accountActions";
import { enterPin, fillField, pressControl } from "@testing/actions";
import { openWallet, renderApp } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

import { simulatedPushNotifications } from "../../../../dev/standIns/pushNotifications";

async function createRequest(payerPhone?: string) {
  const requester = await simulator.createCustomer({
    kycTier: 1,
    legalName: "Amina Bello",
  });
  const terms = { payerPhone, assetCode: "NGN", amount: "12000" };
  return simulator.sendRequest(
    "POST",
    "/v1/payment-requests",
    terms,
    requester,
  );
}

function createLaunchLink(url: string) {
  return {
    watchUrls(listener) {
      listener(url);
      return () => {};
    },
  };
}

function createPayer(amountNgn = "20000") {
  return simulator.createCustomer({ balances: { NGN: amountNgn } });
}

it("pays a request with a tap on its push, one more tap and the PIN", async () => {
  const watchTaps = jest.fn(() => () => {});
  const { customer } = await openWallet(
    { balances: { NGN: "20000" } },
    { pushNotifications: { ...simulatedPushNotifications, watchTaps } },
  );
  const { id } = await createRequest(customer.phone);

  act(() =>
    watchTaps.mock.lastCall[0]({
      notificationId: id,
      category: "payment_request",
      resourceId: id,
    }),
  );
  await pressControl("Pay ₦12,000");
  await enterPin(customer.pin);

  await screen.findByText("Money sent");
  expect(await simulator.getAvailable(customer, "NGN")).toBe("8000.00");
});

it("holds a link until sign-in, and then pays nothing", async () => {
  const [payer, { url }] = await Promise.all([createPayer(), createRequest()]);
  await renderApp(undefined, { links: createLaunchLink(url) });
  await screen.findByText("Sign in or sign up to open that link");

  await pressControl("Sign in");
  await fillField("E-mail", payer.email);
  await pressControl("E-mail me a code");
  await enterReceivedCode("Check your e-mail", payer.email);

  expect(await screen.findByText("Amina B. asks for")).toBeOnTheScreen();
  expect(await simulator.getAvailable(payer, "NGN")).toBe("20000.00");
});

it("holds a link until the app is unlocked", async () => {
  const [payer, { url }] = await Promise.all([createPayer(), createRequest()]);
  await renderApp(payer, {
    links: createLaunchLink(url),
    biometrics: {
      isEnrolled: async () => true,
      hasScreenLock: async () => true,
      authenticateUser: jest
        .fn()
        .mockResolvedValueOnce(false)
        .mockResolvedValue(true),
    },
  });
  await screen.findByText("Your assets", { includeHiddenElements: true });
  expect(
    screen.queryByText("Request", { includeHiddenElements: true }),
  ).toBeNull();

  await pressControl("Unlock");

  expect(await screen.findByText("Amina B. asks for")).toBeOnTheScreen();
});

it("disables Pay when the balance is too low", async () => {
  const [payer, { url }] = await Promise.all([
    createPayer("500"),
    createRequest(),
  ]);

  await renderApp(payer, { links: createLaunchLink(url) });

  await screen.findByText("That’s more than your Naira balance.");
  expect(screen.getByRole("button", { name: "Pay ₦12,000" })).toBeDisabled();
});
