import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { emitAppState, pressControl } from "@testing/actions";
import { offlineNetwork } from "@testing/createTestServices";
import { openWallet, renderApp } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

function createBiometrics(...results) {
  return {
    isEnrolled: async () => true,
    authenticateUser: jest.fn(async () => results.shift()),
  };
}

function leaveApp(durationMs) {
  return act(async () => {
    const startTime = Date.now();
    const dateSpy = jest.spyOn(Date, "now").mockReturnValue(startTime);
    emitAppState("background");
    dateSpy.mockReturnValue(startTime + durationMs);
    emitAppState("active");
    dateSpy.mockRestore();
  });
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

it("hides the wallet at launch until the biometric check passes", async () => {
  await renderApp(await simulator.createCustomer(), {
    biometrics: createBiometrics(false),
  });

  await screen.findByText("Canji is locked");

  expect(screen.queryByText("Total balance")).not.toBeOnTheScreen();
});

it("unlocks while offline", async () => {
  await renderApp(await simulator.createCustomer(), {
    biometrics: createBiometrics(false, true),
    network: offlineNetwork,
  });

  await pressControl("Unlock");

  expect(await screen.findByText("Total balance")).toBeOnTheScreen();
});

it.each([
  [299_999, "Total balance"],
  [300_000, "Canji is locked"],
])(
  "after %d ms in the background shows %p",
  async (durationMs, expectedText) => {
    await openWallet({}, { biometrics: createBiometrics(true, false) });

    await leaveApp(durationMs);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it("covers Home in the app switcher", async () => {
  const { services } = await openWallet();

  expect(services.screenPrivacy.enableCover).toHaveBeenCalledTimes(1);
  expect(services.screenPrivacy.disableCover).not.toHaveBeenCalled();
});
