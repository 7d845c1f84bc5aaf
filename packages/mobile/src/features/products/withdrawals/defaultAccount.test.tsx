import { screen } from "@testing-library/react-native";
import { fillField, pressControl } from "@testing/actions";
import { openWalletWithAccount } from "@testing/naira";
import { openWallet } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

const WALLET = {
  kycTier: 1,
  legalName: "Adaeze Okafor",
  balances: { NGN: "5000" },
};
const OWN_NUMBER = "0123456789";
const RELATIVE_NUMBER = "0198764321";

/** Saves a GTBank account from Withdraw, and returns to Home. */
async function saveFirstAccount(accountNumber: string) {
  await pressControl("Withdraw");
  await pressControl("Add bank account");
  await pressControl(/^Bank:/);
  await fillField("Search banks", "gtb");
  await pressControl(/^GTBank/);
  await fillField("Account number", accountNumber);
  await screen.findByText("Account found");
  await pressControl("Continue");
  await screen.findByText("Review withdrawal");
  await pressControl("Back");
}

it("opens Withdraw on a first account in the user’s verified name", async () => {
  await openWallet(WALLET);
  await saveFirstAccount(OWN_NUMBER);

  await pressControl("Withdraw");

  await screen.findByText("Review withdrawal");
  expect(await screen.findByText("GTBank · 0123456789")).toBeOnTheScreen();
});

it("asks where to withdraw if the only saved account is a relative’s", async () => {
  await openWallet(WALLET);
  await saveFirstAccount(RELATIVE_NUMBER);

  await pressControl("Withdraw");

  expect(await screen.findByText("Where should we send it?")).toBeOnTheScreen();
});

it("lets the user pick an account after the default is removed", async () => {
  const { customer } = await openWalletWithAccount(WALLET);
  const account = { bankCode: "058", accountNumber: RELATIVE_NUMBER };
  await simulator.sendRequest("POST", "/v1/bank-accounts", account, customer);
  await pressControl("Settings");
  await pressControl(/^Bank accounts/);
  await pressControl(/GTBank · 0123456789/);
  await pressControl("Remove");
  await pressControl("Remove account");
  await screen.findByText(/^You have no default account/);
  await pressControl("Back");
  await pressControl("Back");

  await pressControl("Withdraw");
  await screen.findByText("Where should we send it?");
  await pressControl(/^Ngozi Okafor/);

  await screen.findByText("Review withdrawal");
  expect(screen.getByText("GTBank · 0198764321")).toBeOnTheScreen();
});
