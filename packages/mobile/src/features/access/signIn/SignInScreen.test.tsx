import { screen } from "@testing-library/react-native";
import { fillField, pressControl } from "@testing/actions";
import { renderApp } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

async function requestCode(email) {
  await pressControl("Sign in");
  await fillField("E-mail", email);
  await pressControl("E-mail me a code");
  await screen.findByText("Check your e-mail");
}

it("accepts a code that is pasted with a space", async () => {
  const { email } = await simulator.createCustomer();
  await renderApp();
  await requestCode(email);
  const code = await simulator.getLatestCode(email);

  await fillField("6-digit code", `${code.slice(0, 3)} ${code.slice(3)}`);

  expect(
    await screen.findByText("Fund your wallet to get started."),
  ).toBeOnTheScreen();
});

it("returns to the code that was already sent after going back", async () => {
  const { email } = await simulator.createCustomer();
  await renderApp();
  await requestCode(email);
  const code = await simulator.getLatestCode(email);
  await pressControl("Change e-mail");
  await pressControl("Back");

  await requestCode(email);
  await fillField("6-digit code", code);

  expect(
    await screen.findByText("Fund your wallet to get started."),
  ).toBeOnTheScreen();
});

it("opens after a 401 and deletes the stored token", async () => {
  const customer = await simulator.createCustomer();
  await simulator.sendRequest(
    "DELETE",
    "/v1/sessions/current",
    undefined,
    customer,
  );

  const { tokenStorage } = await renderApp(customer);

  expect(await screen.findByText("Welcome back")).toBeOnTheScreen();
  expect(await tokenStorage.loadToken()).toBeNull();
});
