import { act, screen, waitFor } from "@testing-library/react-native";
import { emitAppState, pressControl } from "@testing/actions";
import { openWallet, renderApp } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

async function signOutWithoutConnection() {
  const { customer, services } = await openWallet();
  const deleteSpy = jest
    .spyOn(services.httpClient, "delete")
    .mockRejectedValue(new Error("Network Error"));
  await pressControl("Settings");
  await pressControl("Sign out");
  await pressControl("Yes, sign out");
  await screen.findByText("Create account");
  await simulator.sendRequest("GET", "/v1/me", undefined, customer);
  deleteSpy.mockRestore();
  return { customer, services };
}

function expectRevocation(customer) {
  return waitFor(() =>
    expect(
      simulator.sendRequest("GET", "/v1/me", undefined, customer),
    ).rejects.toThrow("status=401"),
  );
}

it("revokes the session on a return to the app", async () => {
  const { customer } = await signOutWithoutConnection();

  await act(async () => emitAppState("background"));
  await act(async () => emitAppState("active"));

  await expectRevocation(customer);
});

it("revokes the session on the next launch", async () => {
  const { customer } = await signOutWithoutConnection();
  screen.unmount();

  await renderApp();

  await expectRevocation(customer);
});

it("discards the token of a session that has already ended", async () => {
  const { customer, services } = await signOutWithoutConnection();
  screen.unmount();
  await simulator.sendRequest(
    "DELETE",
    "/v1/sessions/current",
    undefined,
    customer,
  );

  await renderApp();

  await waitFor(async () =>
    expect(await services.revocationStorage.loadToken()).toBeNull(),
  );
});

it("keeps the session when the keychain cannot be read at launch", async () => {
  const { services } = await openWallet({ balances: { NGN: "5000" } });
  screen.unmount();
  const loadToken = jest
    .fn(services.tokenStorage.loadToken)
    .mockRejectedValueOnce(new Error("keychain is locked"));
  await renderApp(undefined, {
    tokenStorage: { ...services.tokenStorage, loadToken },
  });
  await screen.findByText("We couldn’t open your wallet");

  await pressControl("Try again");

  expect(await screen.findByText("Your assets")).toBeOnTheScreen();
});
