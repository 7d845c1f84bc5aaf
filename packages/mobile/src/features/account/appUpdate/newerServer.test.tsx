import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { emitAppState, pressControl } from "@testing/actions";
import { createTestServices } from "@testing/createTestServices";
import { openWallet, renderApp, renderOfflineApp } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

import { describeError } from "@/utils/describeError";

const UNKNOWN_VALUES = {
  '"BTC"': '"SOL"',
  '"network":"bitcoin"': '"network":"solana"',
  '"type":"fund"': '"type":"cashback"',
  '"kind":"funding"': '"kind":"card"',
  '"status":"completed"': '"status":"under_appeal"',
  '"step":"completed"': '"step":"appeal_opened"',
  '"category":"transaction"': '"category":"card_payments"',
};

/** Opens a wallet whose server replies with enum values that this build does not have. */
function openWalletOnNewerServer() {
  const { httpClient } = createTestServices();
  httpClient.interceptors.response.use((response) => {
    const text = Object.entries(UNKNOWN_VALUES).reduce(
      (json, [known, unknown]) => json.replaceAll(known, unknown),
      JSON.stringify(response.data),
    );
    return { ...response, data: JSON.parse(text) };
  });
  return openWallet({ balances: { NGN: "5000", BTC: "0.01" } }, { httpClient });
}

it("shows a transaction of an unknown kind, type, status and step", async () => {
  await openWalletOnNewerServer();

  await pressControl(/^Money in/);

  expect(
    await screen.findByRole("heading", { name: "Under appeal" }),
  ).toBeOnTheScreen();
  expect(screen.getByText("to your Naira balance")).toBeOnTheScreen();
});

it("names an unknown asset and network", async () => {
  await openWalletOnNewerServer();

  await pressControl(/^(Received|Incoming) SOL/);

  expect(await screen.findByText("Solana")).toBeOnTheScreen();
});

it("lists a notification category that it does not know", async () => {
  await openWalletOnNewerServer();

  await pressControl(/Settings/);
  await pressControl(/^Notifications/);

  expect(await screen.findByText("Card payments")).toBeOnTheScreen();
});

it("draws unknown values on Home from the cache", async () => {
  const { customer } = await openWalletOnNewerServer();
  await screen.findByText("Money in");
  await waitFor(async () =>
    expect(await AsyncStorage.getItem("persist:canji")).toContain("cashback"),
  );
  screen.unmount();

  await renderOfflineApp(customer);

  expect(await screen.findByText("Money in")).toBeOnTheScreen();
});

it("describes an unknown error code", () => {
  expect(describeError({ code: "card_expired", details: {} })).toBe(
    "We couldn’t do that. Update Canji to see why, or contact support.",
  );
});

it("replaces the wallet with a link to the store below the minimum version", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await renderApp(await simulator.createCustomer(), { appVersion: "0.9.0" });

  await pressControl("Open the App Store");

  expect(openUrl).toHaveBeenCalledWith(
    "https://apps.apple.com/ng/search?term=Canji",
  );
  expect(screen.queryByText("Total balance")).not.toBeOnTheScreen();
});

describe("when the minimum version rises", () => {
  const setMinimumVersion = (version) =>
    simulator.sendRequest("PUT", "/dev/minimum-app-version", { version });

  afterEach(() => setMinimumVersion("1.1.0"));

  it("asks an open app to update on its return to the foreground", async () => {
    await openWallet({}, { liveUpdates: { openSocket: () => () => {} } });
    act(() => emitAppState("background"));
    await setMinimumVersion("9.0.0");

    act(() => emitAppState("active"));

    expect(await screen.findByText("Update Canji")).toBeOnTheScreen();
  });
});
