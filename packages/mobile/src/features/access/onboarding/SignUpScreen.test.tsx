import { screen } from "@testing-library/react-native";
import { enterReceivedCode } from "@testing/accountActions";
import { fillField, pressControl } from "@testing/actions";
import { renderApp } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

async function openSignUp() {
  await renderApp();
  await pressControl("Create account");
}

async function submitContacts(email, phone) {
  await fillField("E-mail", email);
  await fillField("Phone number", phone);
  await pressControl("Continue");
}

it("explains an invalid e-mail and an invalid phone together", async () => {
  await openSignUp();

  await submitContacts("ada@", "0803");

  expect(await screen.findByText(/^Enter an e-mail address/)).toBeOnTheScreen();
  expect(screen.getByText("That number has too few digits.")).toBeOnTheScreen();
});

it("leads to sign-in once a taken number has received its code", async () => {
  const { phone } = await simulator.createCustomer();
  await openSignUp();
  await submitContacts("ada@example.com", phone);
  await screen.findByText("Choose your currency");
  await pressControl("Continue");
  await enterReceivedCode("Enter your code", phone);

  await pressControl("Go to sign-in");

  expect(await screen.findByText("Welcome back")).toBeOnTheScreen();
});

it("reads a national number in the picked region", async () => {
  await openSignUp();
  await pressControl(/^Country:/);
  await fillField("Search name or code", "+233");
  await pressControl(/Ghana/, "radio");

  await submitContacts("kofi@example.com", "024 123 4567");
  await screen.findByText("Choose your currency");
  await pressControl("Continue");

  expect(
    await screen.findByText("We sent 6 digits to +233 24 123 4567."),
  ).toBeOnTheScreen();
});

it("records the version of the terms that the form showed", async () => {
  const { tokenStorage } = await renderApp();
  await pressControl("Create account");
  await screen.findByText(/Privacy notice of Sample Operator Ltd\.$/);

  await submitContacts("bisi@example.com", "0802 555 0143");

  await screen.findByText("Choose your currency");
  const accessToken = await tokenStorage.loadToken();
  expect(
    await simulator.sendRequest("GET", "/v1/me", undefined, { accessToken }),
  ).toMatchObject({
    acceptedTermsVersion: "sample-1",
  });
});
