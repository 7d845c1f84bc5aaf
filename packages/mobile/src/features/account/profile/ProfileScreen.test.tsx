import { screen } from "@testing-library/react-native";
import { enterReceivedCode } from "@testing/accountActions";
import { enterPin, fillField, pressControl } from "@testing/actions";
import { openWallet } from "@testing/renderApp";

it("shows the new e-mail after the PIN and its code", async () => {
  const { customer } = await openWallet();
  const newEmail = `new.${customer.email}`;
  await pressControl("Settings");
  await pressControl(/\+234/);
  await pressControl("Change e-mail");

  await fillField("New e-mail", newEmail);
  await pressControl("Continue");
  await enterPin(customer.pin);
  await enterReceivedCode("Check your e-mail", newEmail);

  expect(await screen.findByText(newEmail)).toBeOnTheScreen();
});
