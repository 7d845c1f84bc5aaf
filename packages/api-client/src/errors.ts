import type { ErrorCode, ErrorDetails } from "./generated";

/** After `unreachable` or `server_error`, the request may still have taken effect. */
export type ApiErrorCode = ErrorCode | "unreachable";

export type ApiError = { code: ApiErrorCode; details: ErrorDetails };

function isApiError(error: unknown): error is ApiError {
  return (
    typeof error === "object" &&
    error !== null &&
    "code" in error &&
    "details" in error
  );
}

/** Narrows a hook's `error`, a rejection of `unwrap()` or a response body. */
export function toApiError(error: unknown): ApiError {
  return isApiError(error)
    ? { code: error.code, details: error.details }
    : { code: "server_error", details: {} };
}

export function hasErrorCode(
  error: unknown,
  ...codes: ApiErrorCode[]
): boolean {
  return isApiError(error) && codes.includes(error.code);
}

export function isOutcomeUnknown(error: ApiError): boolean {
  return hasErrorCode(error, "unreachable", "server_error");
}

/** Returns the end of the PIN lockout that `error` reports, or null if it reports none. */
export function getPinLockedUntil(error: unknown): string | null {
  return hasErrorCode(error, "pin_incorrect", "pin_locked")
    ? (toApiError(error).details.lockedUntil ?? null)
    : null;
}
