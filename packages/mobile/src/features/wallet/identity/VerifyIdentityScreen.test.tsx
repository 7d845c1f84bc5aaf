import { fireEvent, screen } from "@testing-library/react-native";
import { pressControl } from "@testing/actions";
import { openWallet } from "@testing/renderApp";

async function fillForm(idNumber) {
  await openWallet();
  await pressControl(/^Borrow/);
  await pressControl("Verify my identity");
  fireEvent.changeText(
    await screen.findByLabelText("Full name"),
    "Adaeze Okafor",
  );
  fireEvent.changeText(screen.getByLabelText("Date of birth"), "12/03/1994");
  fireEvent.changeText(
    screen.getByLabelText("Bank Verification Number"),
    idNumber,
  );
}

it("keeps the typed details after a mismatch", async () => {
  await fillForm("00000000000");

  await pressControl("Verify");

  expect(
    await screen.findByText(/^Those details don’t match/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("Date of birth")).toHaveDisplayValue(
    "12/03/1994",
  );
});

it("asks before discarding typed details", async () => {
  await fillForm("222");
  await screen.findByDisplayValue("222");

  await pressControl("Back");

  expect(
    await screen.findByRole("button", { name: "Discard" }),
  ).toBeOnTheScreen();
});
