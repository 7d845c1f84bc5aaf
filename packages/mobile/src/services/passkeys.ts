import type {
  PasskeyAssertion,
  PasskeyAttestation,
  PasskeyCreationOptions,
  PasskeyRequestOptions,
} from "@canji/api-client";
import * as NativePasskeys from "react-native-passkeys";

export type Passkeys = {
  isSupported: () => Promise<boolean>;
  /** Resolves to null if the user cancels or the device cannot create a passkey. */
  createCredential: (
    options: PasskeyCreationOptions,
  ) => Promise<PasskeyAttestation | null>;
  /** Resolves to null if the user cancels or the device has no matching passkey. */
  getAssertion: (
    options: PasskeyRequestOptions,
  ) => Promise<PasskeyAssertion | null>;
};

export const nativePasskeys: Passkeys = {
  isSupported: () => Promise.resolve(NativePasskeys.isSupported()),
  createCredential: (options) =>
    NativePasskeys.create(options).catch(() => null),
  getAssertion: (options) => NativePasskeys.get(options).catch(() => null),
};
