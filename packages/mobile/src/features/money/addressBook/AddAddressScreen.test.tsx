import { screen } from "@testing-library/react-native";
import { fillField, pressControl } from "@testing/actions";
import { openWallet } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

const ADDRESS = "0x6e34C4cc3346b156CC1277D88e938BFd589C138F";

async function openFormWithSavedEthereumAddress(balances) {
  const { customer } = await openWallet({ balances });
  await simulator.sendRequest(
    "POST",
    "/v1/address-book",
    { label: "Emeka", assetCode: "ETH", network: "ethereum", address: ADDRESS },
    customer,
  );
  await pressControl("Settings");
  await pressControl(/^Address book/);
  await pressControl("Add address");
}

it("refuses a saved address before it is submitted", async () => {
  await openFormWithSavedEthereumAddress({ ETH: "1" });

  await fillField("Address", ADDRESS.toLowerCase());

  await screen.findByText("You’ve already saved this as “Emeka”.");
  expect(screen.getByRole("button", { name: "Save address" })).toBeDisabled();
});

it("saves the same address for another coin on its network", async () => {
  await openFormWithSavedEthereumAddress({ USDT: "50" });
  await fillField("Address", ADDRESS);
  await fillField("Name", "Emeka’s Tether");

  await pressControl("Save address");

  expect(await screen.findByText("USDT · 0x6e34…138F")).toBeOnTheScreen();
});
