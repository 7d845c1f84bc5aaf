import { screen } from "@testing-library/react-native";
import { pressControl } from "@testing/actions";
import { openWallet } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

function sendPayPalPayment({ userId }, amount: string) {
  return simulator.sendRequest("POST", "/dev/paypal/payments", {
    userId,
    amount,
  });
}

it("shares a link that ends in the handle", async () => {
  const { services } = await openWallet();
  await pressControl(/^From abroad/);

  await pressControl("Share my link");

  const [message] = services.sharing.shareText.mock.lastCall;
  expect(screen.getByText(message.split("/pay/")[1])).toBeOnTheScreen();
});

it("converts later payments once Convert to Naira is chosen", async () => {
  const { customer } = await openWallet();
  await pressControl(/^From abroad/);

  await pressControl("Convert to Naira", "tab");
  await screen.findByRole("tab", {
    name: "Convert to Naira",
    selected: true,
    disabled: false,
  });
  await sendPayPalPayment(customer, "100");

  expect(await simulator.getAvailable(customer, "NGN")).toBe("146237.85");
});

it("restores the preference when saving it fails", async () => {
  const { services } = await openWallet();
  await pressControl(/^From abroad/);
  services.httpClient.interceptors.request.use((request) =>
    request.method === "patch"
      ? Promise.reject(new Error("connection refused"))
      : request,
  );

  await pressControl("Convert to Naira", "tab");

  await screen.findByText(/We couldn’t reach Canji/);
  expect(screen.getByRole("tab", { name: "Keep as dollars" })).toBeSelected();
});

it("explains a held transfer and offers no Convert button", async () => {
  const { customer } = await openWallet({ balances: { USD: "50" } });
  await sendPayPalPayment(customer, "500");

  await pressControl(/^From abroad/);
  await pressControl(/On hold/);

  expect(await screen.findByText(/in your wallet by/)).toBeOnTheScreen();
  expect(
    screen.queryByRole("button", { name: "Convert" }),
  ).not.toBeOnTheScreen();
});

it("lists a held transfer at what a partial refund leaves", async () => {
  const { customer } = await openWallet();
  const { captureId } = await sendPayPalPayment(customer, "300");
  await simulator.sendRequest(
    "POST",
    `/dev/paypal/payments/${captureId}/events`,
    { event: "refunded", amount: "200" },
  );

  await pressControl(/^From abroad/);

  expect(
    await screen.findByRole("button", { name: /On hold/ }),
  ).toHaveTextContent(/\$86\.50/);
});
