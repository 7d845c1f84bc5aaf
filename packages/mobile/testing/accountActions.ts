import { screen } from "@testing-library/react-native";

import { enterPin, fillField } from "./actions";
import { simulator } from "./simulator";

/** Waits for the code screen titled `heading`, then enters what `destination` received. */
export async function enterReceivedCode(heading: string, destination: string) {
  await screen.findByText(heading);
  await fillField("6-digit code", await simulator.getLatestCode(destination));
}

export async function enterNewPin(
  firstEntry: string,
  secondEntry = firstEntry,
) {
  await screen.findByText("Choose a new PIN");
  await enterPin(firstEntry);
  await screen.findByText("Enter it again");
  await enterPin(secondEntry);
}
