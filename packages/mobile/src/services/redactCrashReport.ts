import type { Event } from "@bugsnag/expo";

// Every amount, PIN, code, token, address, phone number and e-mail address has a digit or an "@".
const SENSITIVE_WORD = /\S*[\d@]\S*/g;

// Bugsnag stores a thrown value that is not an Error under the name of the handler that got it.
const THROWN_VALUE_SECTIONS = [
  "notify()",
  "promise rejection tracking",
  "ErrorUtils globalHandler",
  "error cause",
];

export function redactCrashReport(event: Event): void {
  for (const error of event.errors) {
    error.errorMessage = error.errorMessage.replace(
      SENSITIVE_WORD,
      "[redacted]",
    );
  }
  for (const section of THROWN_VALUE_SECTIONS) {
    event.clearMetadata(section);
  }
}
