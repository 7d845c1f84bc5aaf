import { describeError } from "./describeError";

it.each([
  ["rate_limited", { retryAfterSeconds: 1 }, "Try again in 1 second."],
  ["rate_limited", { retryAfterSeconds: 61 }, "Try again in 2 minutes."],
  ["rate_limited", { retryAfterSeconds: 3_599 }, "Try again in 1 hour."],
  ["rate_limited", { retryAfterSeconds: 86_400 }, "Try again in 24 hours."],
  ["code_incorrect", { attemptsLeft: 0 }, "Too many wrong tries"],
  ["code_expired", { attemptsLeft: 0 }, "Too many wrong tries"],
  ["passkey_invalid", { reason: "not_registered" }, "That passkey was removed"],
  ["provider_unavailable", { reason: "database_busy" }, "Canji is busy"],
])("describes %s with %j", (code, details, expected) => {
  expect(describeError({ code, details })).toContain(expected);
});
