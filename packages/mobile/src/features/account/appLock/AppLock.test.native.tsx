import { screen, waitFor } from "@testing-library/react-native";
import { enterReceivedCode } from "@testing/accountActions";
import { fillField, pressControl } from "@testing/actions";
import { offlineNetwork } from "@testing/createTestServices";
import { leaveApp } from "@testing/deviceEvents";
import { openWallet, renderApp } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

function createBiometrics(...results) {
  return {
    isEnrolled: async () => true,
    hasScreenLock: async () => true,
    authenticateUser: jest.fn(async () => results.shift()),
  };
}

it("hides the wallet at launch until the biometric check passes", async () => {
  await renderApp(await simulator.createCustomer(), {
    biometrics: createBiometrics(false),
  });

  await screen.findByText("Canji is locked");

  expect(screen.queryByText("Total balance")).not.toBeOnTheScreen();
});

it("locks on a phone with a screen lock but no biometrics", async () => {
  await renderApp(await simulator.createCustomer(), {
    biometrics: { ...createBiometrics(false), isEnrolled: async () => false },
  });

  expect(await screen.findByText("Canji is locked")).toBeOnTheScreen();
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

it("uncovers Receive in the launch that signed in", async () => {
  const { email } = await simulator.createCustomer();
  const { screenPrivacy } = await renderApp();
  await pressControl("Sign in");
  await fillField("E-mail", email);
  await pressControl("E-mail me a code");
  await enterReceivedCode("Check your e-mail", email);

  await pressControl("Receive");

  await waitFor(() =>
    expect(screenPrivacy.disableCover).toHaveBeenCalledTimes(1),
  );
});
