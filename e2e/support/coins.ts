import type { Customer, Simulator } from "@canji/test-server";

import type { AppDriver } from "./AppDriver";
import { LONG_NAME } from "./longValues";

// Well-formed addresses that nobody has a key for.
export const BITCOIN_ADDRESS = "bc1qy4w83hayta0chpt9q2tyqx7ccajpncm6avjdyz";
export const ETHEREUM_ADDRESS = "0x6e34C4cc3346b156CC1277D88e938BFd589C138F";
export const TRON_ADDRESS = "TXVxkR2SeM9JYmTKuVwJNLNVTdT8MepVig";

/** From Home, opens the form of the first coin that the customer holds. */
export async function openSendForm(app: AppDriver) {
  await app.pressControl("Send");
  await app.pressControl(/^To a coin wallet/);
}

/** Returns the dev route of the new deposit. */
export async function createUnconfirmedDeposit(
  simulator: Simulator,
  { userId }: Customer,
) {
  const { transactionHash } = await simulator.sendRequest(
    "POST",
    "/dev/chain-deposits",
    {
      userId,
      assetCode: "BTC",
      amount: "0.004",
    },
  );
  return `/dev/chain-deposits/${transactionHash}`;
}

/** From Home, shows the customer's Tether address on Tron. */
export async function openTronAddress(app: AppDriver) {
  await app.pressControl(/^Tether/);
  await app.pressControl("Receive");
  await app.pressControl(/^Tron/, "radio");
  await app.pressControl("Show my address");
  await app.getControl("Share").waitFor();
}

export async function freezeTronAddress(
  simulator: Simulator,
  { userId }: Customer,
) {
  const { transactionHash } = await simulator.sendRequest(
    "POST",
    "/dev/chain-deposits",
    {
      userId,
      assetCode: "USDT",
      network: "tron",
      amount: "400",
    },
  );
  await simulator.sendRequest(
    "POST",
    `/dev/chain-deposits/${transactionHash}/freeze`,
  );
}

export async function saveAddresses(simulator: Simulator, customer: Customer) {
  for (const entry of [
    {
      label: "Emeka",
      assetCode: "ETH",
      network: "ethereum",
      address: ETHEREUM_ADDRESS,
    },
    {
      label: "My Ledger",
      assetCode: "BTC",
      network: "bitcoin",
      address: BITCOIN_ADDRESS,
    },
    {
      label: LONG_NAME,
      assetCode: "ETH",
      network: "ethereum",
      address: `0x${"4b7a".repeat(10)}`,
    },
  ]) {
    await simulator.sendRequest("POST", "/v1/address-book", entry, customer);
  }
}
