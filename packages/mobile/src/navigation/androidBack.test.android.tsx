import { screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { enterPin, pressControl } from "@testing/actions";
import { leaveApp, pressAndroidBack } from "@testing/deviceEvents";
import { openWallet } from "@testing/renderApp";

it("closes a sheet before its screen", async () => {
  await openWallet();
  await pressControl("Settings");
  await pressControl("Sign out");
  await screen.findByText("Sign out?");

  await pressAndroidBack();

  expect(await screen.findByText("Change PIN")).toBeOnTheScreen();
});

it("returns from the second PIN entry to the first", async () => {
  const { customer } = await openWallet();
  await pressControl("Settings");
  await pressControl("Change PIN");
  await enterPin(customer.pin);
  await screen.findByText("Choose a new PIN");
  await enterPin("7391");
  await screen.findByText("Enter it again");

  await pressAndroidBack();

  expect(await screen.findByText("Choose a new PIN")).toBeOnTheScreen();
});

it("exits from the lock screen instead of closing the screen under it", async () => {
  const authenticateUser = jest
    .fn(async () => false)
    .mockResolvedValueOnce(true);
  await openWallet(
    {},
    {
      biometrics: {
        isEnrolled: async () => true,
        hasScreenLock: async () => true,
        authenticateUser,
      },
    },
  );
  await pressControl("Settings");
  await leaveApp(300_000);
  await screen.findByText("Canji is locked");
  const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation();

  await pressAndroidBack();

  expect(exitApp).toHaveBeenCalledTimes(1);
});
