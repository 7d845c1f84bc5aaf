import type {
  ApiError,
  PasskeyAssertion,
  PasskeyAttestation,
  PasskeyCreationOptions,
  PasskeyRequestOptions,
} from "@canji/api-client";
import * as NativePasskeys from "react-native-passkeys";

export type Passkeys = {
  isSupported: () => Promise<boolean>;
  /** Resolves to null if the user cancels. Rejects with `PasskeyError`. */
  createCredential: (
    options: PasskeyCreationOptions,
  ) => Promise<PasskeyAttestation | null>;
  /** Resolves to null if the user cancels. Rejects with `PasskeyError`. */
  getAssertion: (
    options: PasskeyRequestOptions,
  ) => Promise<PasskeyAssertion | null>;
};

// iOS names the cause in an error's code, Android in its message, and WebAuthn in its name.
const CANCELLATION_PATTERN = /ERR_USER_CANCELLED|UserCancelled|NotAllowedError/;
const REASON_PATTERNS = {
  already_exists: /InvalidStateError/,
  no_credential: /NoCredential/,
  no_provider: /NoCreateOption/,
  no_screen_lock: /ERR_BIOMETRIC/,
  not_configured: /ERR_NOT_CONFIGURED|NotConfigured|SecurityError/,
};

/** A failure on the device. It has the shape of an API error, so `describeError` explains it. */
class PasskeyError extends Error implements ApiError {
  readonly code = "passkey_invalid";
  readonly details: ApiError["details"];

  constructor(reason: string, cause: Error) {
    super(`passkey request failed: reason=${reason}`, { cause });
    this.details = { reason };
  }
}

function handleNativeError(error: Error & { code?: string }): null {
  const text = [error.name, error.code, error.message].join(" ");
  if (CANCELLATION_PATTERN.test(text)) {
    return null;
  }
  const [reason = "device_failure"] =
    Object.entries(REASON_PATTERNS).find(([, pattern]) => pattern.test(text)) ??
    [];
  throw new PasskeyError(reason, error);
}

export const nativePasskeys: Passkeys = {
  isSupported: () => Promise.resolve(NativePasskeys.isSupported()),
  createCredential: (options) =>
    NativePasskeys.create(options).catch(handleNativeError),
  getAssertion: (options) =>
    NativePasskeys.get(options).catch(handleNativeError),
};
