import { screen, waitFor } from "@testing-library/react-native";
import { enterPin, pressControl } from "@testing/actions";
import { openWallet, renderApp } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

import { simulatedPushNotifications } from "../../../../dev/standIns/pushNotifications";

it("asks for permission after the first payment, then registers the device", async () => {
  const requestPermission = jest.fn(
    simulatedPushNotifications.requestPermission,
  );
  const { customer, services } = await openWallet(
    { balances: { BTC: "0.01" } },
    { pushNotifications: { ...simulatedPushNotifications, requestPermission } },
  );
  const sendRequest = jest.spyOn(services.httpClient, "request");
  await pressControl("Swap");
  await pressControl("Max");
  await pressControl("Review swap");
  expect(requestPermission).not.toHaveBeenCalled();

  await enterPin(customer.pin);

  await waitFor(() =>
    expect(sendRequest).toHaveBeenCalledWith(
      expect.objectContaining({ url: "/v1/push-device" }),
    ),
  );
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

it("opens the transaction of the push that launched the app", async () => {
  const customer = await simulator.createCustomer();
  const { userId } = customer;
  await simulator.sendRequest(
    "PUT",
    "/v1/push-device",
    { platform: "ios", deviceToken: userId },
    customer,
  );
  await simulator.sendRequest("POST", "/dev/deposits", {
    userId,
    assetCode: "NGN",
    amount: "7500",
  });
  await simulator.advanceClock(0);
  const { items } = await simulator.sendRequest(
    "GET",
    `/dev/push-messages?to=${userId}`,
  );

  await renderApp(customer, {
    pushNotifications: {
      ...simulatedPushNotifications,
      watchTaps(listener) {
        listener(items[0].data);
        return () => {};
      },
    },
  });

  expect(await screen.findByText("Wallet funded")).toBeOnTheScreen();
});

it("asks for pushes without amounts once balances are hidden", async () => {
  await simulatedPushNotifications.requestPermission();
  const { services } = await openWallet({ balances: { NGN: "5000" } });
  const sendRequest = jest.spyOn(services.httpClient, "request");

  await pressControl(/Hide balances/);

  await waitFor(() =>
    expect(sendRequest).toHaveBeenCalledWith(
      expect.objectContaining({
        url: "/v1/push-device",
        data: expect.objectContaining({ hidesAmounts: true }),
      }),
    ),
  );
});
