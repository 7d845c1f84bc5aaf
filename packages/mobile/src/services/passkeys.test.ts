import * as NativePasskeys from "react-native-passkeys";

import { describeError } from "@/utils/describeError";

import { nativePasskeys } from "./passkeys";

jest.mock("react-native-passkeys", () => ({ create: jest.fn() }));

function createWithNativeError(code, message) {
  NativePasskeys.create.mockRejectedValue(
    Object.assign(new Error(message), { code }),
  );
  return nativePasskeys.createCredential({});
}

it.each([
  ["ERR_USER_CANCELLED", "User cancelled the passkey interaction"],
  ["Passkey Create", "UserCancelled"],
])("resolves to null for %s: %s", async (code, message) => {
  expect(await createWithNativeError(code, message)).toBeNull();
});

it.each([
  [
    "Passkey Create",
    "DomError: InvalidStateError - Excluded",
    /already has a passkey/,
  ],
  ["Passkey Create", "DomError: SecurityError - Not validated", /tell support/],
  ["ERR_NOT_CONFIGURED", "Your Apple app site association…", /tell support/],
  [
    "ERR_BIOMETRIC",
    "Biometrics must be enabled",
    /face, fingerprint or screen lock/,
  ],
  ["Passkey Create", "Interrupted", /couldn’t finish/],
])("names the cause of %s: %s", async (code, message, expected) => {
  expect(
    await createWithNativeError(code, message).catch(describeError),
  ).toMatch(expected);
});
