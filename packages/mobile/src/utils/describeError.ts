import {
  toApiError,
  type ApiErrorCode,
  type ErrorDetails,
} from "@canji/api-client";

import { getNetworkName } from "./currencies";
import { describeInvalidAddress } from "./describeInvalidAddress";
import { describePasskeyError } from "./describePasskeyError";
import { formatCompactAmount, groupDigits } from "./formatAmount";
import { formatDateTime, formatTime, formatWaitTime } from "./formatDate";
import { formatCount } from "./formatText";

const BYTES_PER_MEGABYTE = 1024 * 1024;
const CODE_EXHAUSTED_MESSAGE =
  "Too many wrong tries, so that code no longer works. Ask for a new one.";

const CLOSED_REQUEST_MESSAGES: Record<string, string> = {
  processing: "A payment for this request is already on its way.",
  paid: "This request has already been paid.",
  declined: "This request was declined.",
  cancelled: "This request was cancelled.",
  expired: "This request has expired.",
};

const MESSAGES: Record<
  ApiErrorCode,
  string | ((details: ErrorDetails) => string)
> = {
  above_maximum: (details) =>
    `That’s more than the maximum of ${formatLimit(details)}.`,
  account_frozen:
    "Your account is frozen, so payments and security changes are paused. Contact support to unfreeze it.",
  account_not_empty: "Your account still has money or something in progress.",
  address_book_full:
    "Your address book is full. Delete an address to save this one.",
  address_frozen:
    "Tether has frozen your address on this network, so we can’t add anything sent to it. Tell anyone who pays you to stop using it.",
  address_invalid: describeInvalidAddress,
  already_exists: "You’ve already saved this.",
  asset_disabled: ({ assetCode }) =>
    `${assetCode ?? "This asset"} is paused for now. Your balance is safe.`,
  bank_account_not_found:
    "We couldn’t find that account. Check the number and the bank.",
  below_minimum: (details) =>
    `That’s less than the minimum of ${formatLimit(details)}.`,
  bill_customer_not_found:
    "The provider doesn’t know that number. Check it and try again.",
  code_expired: ({ attemptsLeft }) =>
    attemptsLeft === 0
      ? CODE_EXHAUSTED_MESSAGE
      : "That code no longer works. Ask for a new one.",
  code_incorrect: (details) =>
    details.attemptsLeft === 0
      ? CODE_EXHAUSTED_MESSAGE
      : `That code isn’t right.${formatAttemptsLeft(details)}`,
  contact_change_locked: ({ lockedUntil }) =>
    `After a PIN reset, your e-mail and number can’t change until ${lockedUntil ? formatDateTime(lockedUntil) : "tomorrow"}.`,
  daily_limit_exceeded: (details) =>
    `That’s over your daily limit. You have ${formatLimit(details)} left today.`,
  email_taken: "Another account uses that e-mail address.",
  email_unverified:
    "Verify your e-mail first. We send it a code to confirm this.",
  file_type_unsupported: "Choose a JPEG, PNG or PDF file.",
  idempotency_key_reused:
    "This payment was already sent. Check Activity before you try again.",
  identity_mismatch: "Those details don’t match the record for that number.",
  identity_taken:
    "That number is linked to another account. Contact support if it’s yours.",
  instruction_limit_reached: ({ limit }) =>
    `You can have ${limit} of these at a time. Stop one in Coming up first.`,
  insufficient_funds: "You don’t have enough for this. No money was taken.",
  last_sign_in_method:
    "That would leave you no way to sign in. Verify your e-mail first.",
  liquidity_unavailable: (details) =>
    details.maxFromAmount
      ? `Only ${formatLimit(details)} is available for trades right now.`
      : `No ${details.assetCode === "NGN" ? "Naira" : details.assetCode} is available for trades right now.`,
  loan_already_active: "You can have one loan at a time.",
  loan_not_eligible: "You can’t take this loan right now.",
  loan_overdue: "Repay your overdue loan first. Nothing left your wallet.",
  method_not_allowed: "This version of Canji can’t do that. Update the app.",
  network_unavailable: ({ networks }) =>
    `That network isn’t available right now. ${networks?.length ? `Use ${networks.map(getNetworkName).join(" or ")} instead.` : "Try again later."}`,
  not_found: "We couldn’t find that. It may have been removed.",
  onboarding_incomplete: "Finish setting up your account first.",
  order_already_triggered: "The price is already there.",
  own_address:
    "That’s your own Canji address. Enter the address you’re sending to.",
  own_phone: "That’s your own number.",
  own_request: "That’s your own request.",
  passkey_invalid: describePasskeyError,
  payload_too_large: ({ limit }) =>
    limit
      ? `That’s too large to send. Files can be up to ${Number(limit) / BYTES_PER_MEGABYTE} MB.`
      : "That’s too large to send.",
  phone_taken: "That number already has an account.",
  pin_incorrect: (details) =>
    details.lockedUntil
      ? describePinLockout(details)
      : `Wrong PIN.${formatAttemptsLeft(details)}`,
  pin_locked: describePinLockout,
  pin_reset_required:
    "To protect you, your old PIN no longer works. Reset it to continue.",
  pin_too_simple:
    "That PIN is easy to guess. Avoid repeats and runs like 1234.",
  pin_unchanged: "That’s your current PIN. Choose a different one.",
  plan_changed:
    "This plan has just changed, so nothing left your wallet. Review its new terms.",
  prices_stale: "Trading is paused while we check prices. We’ll keep trying.",
  provider_unavailable: ({ reason }) =>
    reason === "database_busy"
      ? "Canji is busy right now. Try again in a moment."
      : "Our partner isn’t responding. Try again in a moment.",
  quote_expired: "That quote has expired. Nothing left your wallet.",
  quote_used:
    "That quote was already used. Check Activity before you try again.",
  rail_paused: "This is paused for now. Nothing left your wallet.",
  rate_limited: (details) =>
    `Too many tries. Try again in ${formatWaitTime(details.retryAfterSeconds ?? 60)}.`,
  recipient_not_found: "Nobody on Canji has that number.",
  request_closed: ({ reason }) =>
    CLOSED_REQUEST_MESSAGES[reason ?? ""] ??
    "This request can’t be paid right now.",
  request_limit_reached: ({ reason, limit }) =>
    reason === "payer"
      ? `They already have ${limit} requests from you. Wait for an answer, or cancel one.`
      : `You can make ${limit} requests a day. You can ask again tomorrow.`,
  requests_not_accepted: "They aren’t taking requests from you.",
  request_timeout:
    "That took too long to send. Check your connection and try again.",
  send_count_exceeded:
    "You’ve made all of today’s sends. You can send again tomorrow.",
  server_error: "Something went wrong on our side. Try again in a moment.",
  signature_invalid: "We couldn’t check that request. Try again.",
  state_conflict: "This has changed since you opened it. Go back and check.",
  statement_in_progress:
    "We’re still making your last statement. Try again in a moment.",
  statement_too_large: ({ limit }) =>
    `That comes to more than ${groupDigits(limit ?? "0")} rows, which is too many for one file.`,
  terms_changed: "Our terms have just changed. Please read them again.",
  unauthenticated: "You’ve been signed out. Sign in to continue.",
  underage: ({ limit }) => `You need to be ${limit} or older.`,
  unreachable: "We couldn’t reach Canji. Check your connection.",
  validation_failed:
    "Something you entered isn’t right. Check it and try again.",
};

const UNKNOWN_CODE_MESSAGE =
  "We couldn’t do that. Update Canji to see why, or contact support.";

/** The only place that turns an API error into the user's words. */
export function describeError(error: unknown): string {
  const { code, details } = toApiError(error);
  // A newer server can send a code that this build does not know.
  const message = MESSAGES[code] ?? UNKNOWN_CODE_MESSAGE;
  return typeof message === "string" ? message : message(details);
}

function formatLimit({ limit, assetCode }: ErrorDetails): string {
  return formatCompactAmount(limit ?? "0", assetCode ?? "NGN");
}

function formatAttemptsLeft({ attemptsLeft }: ErrorDetails): string {
  return attemptsLeft
    ? ` ${formatCount(attemptsLeft, "try", "tries")} left.`
    : "";
}

function describePinLockout({ lockedUntil }: ErrorDetails): string {
  const retryTime = lockedUntil ? `at ${formatTime(lockedUntil)}` : "later";
  return `Too many wrong PINs. You can try again ${retryTime}.`;
}
