import { fireEvent, screen, within } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

/** Waits for an enabled control, then presses it. */
export async function pressControl(name: string | RegExp, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function typeAmount(amount: string) {
  for (const key of amount) {
    fireEvent.press(
      await screen.findByLabelText(key === "." ? "Decimal point" : key),
    );
  }
}

export async function enterPin(pin: string) {
  const pinPad = within(await screen.findByLabelText("PIN"));
  for (const digit of pin) {
    fireEvent.press(
      await pinPad.findByRole("button", { name: digit, disabled: false }),
    );
  }
}

export function emitAppState(state: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  for (const [type, listener] of calls) {
    if (type === "change") {
      listener(state);
    }
  }
}
