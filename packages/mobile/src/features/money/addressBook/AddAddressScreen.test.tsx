import { screen } from "@testing-library/react-native";
import { fillField, pressControl } from "@testing/actions";
import { chooseNetwork } from "@testing/coins";
import { openWallet } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

const ADDRESS = "0x6e34C4cc3346b156CC1277D88e938BFd589C138F";

async function openFormWithSavedEthereumAddress(balances) {
  const { customer, services } = await openWallet({ balances });
  await simulator.sendRequest(
    "POST",
    "/v1/address-book",
    { label: "Emeka", assetCode: "ETH", network: "ethereum", address: ADDRESS },
    customer,
  );
  await pressControl("Settings");
  await pressControl(/^Address book/);
  await pressControl("Add address");
  return { services };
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
  await chooseNetwork("Ethereum");
  await fillField("Name", "Emeka’s Tether");

  await pressControl("Save address");

  expect(
    await screen.findByText("USDT on Ethereum · 0x6e34…138F"),
  ).toBeOnTheScreen();
});

it("drops the error of a failed save when the address changes", async () => {
  const { services } = await openFormWithSavedEthereumAddress({ ETH: "1" });
  await fillField("Address", `0x${"1".repeat(40)}`);
  await fillField("Name", "Ada");
  services.httpClient.interceptors.request.use((request) =>
    request.url === "/v1/address-book"
      ? Promise.reject(new Error("unreachable"))
      : request,
  );
  await pressControl("Save address");
  const errorMessage = await screen.findByText(/^We couldn’t reach Canji/);

  await fillField("Address", `0x${"2".repeat(40)}`);

  expect(errorMessage).not.toBeOnTheScreen();
});
