import type { ErrorDetails } from "@canji/api-client";

// The server reports `not_registered`, and `PasskeyError` the others.
const MESSAGES: Record<string, string> = {
  already_exists: "This phone already has a passkey for your account.",
  device_failure: "Your phone couldn’t finish the passkey request. Try again.",
  no_credential: "There’s no Canji passkey on this phone.",
  no_provider:
    "This phone has nowhere to keep passkeys. Turn on a password manager in its settings.",
  no_screen_lock:
    "Passkeys need your face, fingerprint or screen lock. Set one up in your phone’s settings.",
  not_configured:
    "Canji’s passkeys don’t work on this phone yet. Please tell support.",
  not_registered:
    "That passkey was removed from its account, so it no longer works.",
};

export function describePasskeyError({ reason }: ErrorDetails): string {
  return MESSAGES[reason ?? ""] ?? "We couldn’t check that passkey. Try again.";
}
