from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Self, TypedDict, Unpack


class ErrorCode(StrEnum):
    """The machine-readable cause of a refused request."""

    http_status: int

    def __new__(cls, value: str, http_status: int) -> Self:
        member = str.__new__(cls, value)
        member._value_ = value
        member.http_status = http_status
        return member

    # The app signs out on 401, so no other code has that status.
    UNAUTHENTICATED = "unauthenticated", 401

    ACCOUNT_FROZEN = "account_frozen", 403
    CODE_EXPIRED = "code_expired", 403
    CODE_INCORRECT = "code_incorrect", 403
    CONTACT_CHANGE_LOCKED = "contact_change_locked", 403
    EMAIL_UNVERIFIED = "email_unverified", 403
    ONBOARDING_INCOMPLETE = "onboarding_incomplete", 403
    PASSKEY_INVALID = "passkey_invalid", 403
    PIN_INCORRECT = "pin_incorrect", 403
    PIN_RESET_REQUIRED = "pin_reset_required", 403
    SIGNATURE_INVALID = "signature_invalid", 403

    NOT_FOUND = "not_found", 404
    METHOD_NOT_ALLOWED = "method_not_allowed", 405
    REQUEST_TIMEOUT = "request_timeout", 408

    ACCOUNT_NOT_EMPTY = "account_not_empty", 409
    ALREADY_EXISTS = "already_exists", 409
    EMAIL_TAKEN = "email_taken", 409
    IDEMPOTENCY_KEY_REUSED = "idempotency_key_reused", 409
    IDENTITY_TAKEN = "identity_taken", 409
    LAST_SIGN_IN_METHOD = "last_sign_in_method", 409
    LOAN_ALREADY_ACTIVE = "loan_already_active", 409
    PHONE_TAKEN = "phone_taken", 409
    PLAN_CHANGED = "plan_changed", 409
    QUOTE_EXPIRED = "quote_expired", 409
    QUOTE_USED = "quote_used", 409
    REQUEST_CLOSED = "request_closed", 409
    STATE_CONFLICT = "state_conflict", 409
    TERMS_CHANGED = "terms_changed", 409
    STATEMENT_IN_PROGRESS = "statement_in_progress", 409

    PAYLOAD_TOO_LARGE = "payload_too_large", 413

    ABOVE_MAXIMUM = "above_maximum", 422
    ADDRESS_BOOK_FULL = "address_book_full", 422
    ADDRESS_FROZEN = "address_frozen", 422
    ADDRESS_INVALID = "address_invalid", 422
    ASSET_DISABLED = "asset_disabled", 422
    BANK_ACCOUNT_NOT_FOUND = "bank_account_not_found", 422
    BELOW_MINIMUM = "below_minimum", 422
    BILL_CUSTOMER_NOT_FOUND = "bill_customer_not_found", 422
    DAILY_LIMIT_EXCEEDED = "daily_limit_exceeded", 422
    FILE_TYPE_UNSUPPORTED = "file_type_unsupported", 422
    IDENTITY_MISMATCH = "identity_mismatch", 422
    INSTRUCTION_LIMIT_REACHED = "instruction_limit_reached", 422
    INSUFFICIENT_FUNDS = "insufficient_funds", 422
    LOAN_NOT_ELIGIBLE = "loan_not_eligible", 422
    LOAN_OVERDUE = "loan_overdue", 422
    ORDER_ALREADY_TRIGGERED = "order_already_triggered", 422
    NETWORK_UNAVAILABLE = "network_unavailable", 422
    OWN_ADDRESS = "own_address", 422
    OWN_PHONE = "own_phone", 422
    OWN_REQUEST = "own_request", 422
    PIN_TOO_SIMPLE = "pin_too_simple", 422
    PIN_UNCHANGED = "pin_unchanged", 422
    RAIL_PAUSED = "rail_paused", 422
    RECIPIENT_NOT_FOUND = "recipient_not_found", 422
    REQUEST_LIMIT_REACHED = "request_limit_reached", 422
    REQUESTS_NOT_ACCEPTED = "requests_not_accepted", 422
    SEND_COUNT_EXCEEDED = "send_count_exceeded", 422
    STATEMENT_TOO_LARGE = "statement_too_large", 422
    UNDERAGE = "underage", 422
    VALIDATION_FAILED = "validation_failed", 422

    PIN_LOCKED = "pin_locked", 423
    RATE_LIMITED = "rate_limited", 429

    # Every released app treats a payment's outcome as unknown after this value, and after no other.
    SERVER_ERROR = "server_error", 500

    LIQUIDITY_UNAVAILABLE = "liquidity_unavailable", 503
    PRICES_STALE = "prices_stale", 503
    PROVIDER_UNAVAILABLE = "provider_unavailable", 503


class ErrorValues(TypedDict, total=False):
    """Values that a client needs to explain an error. Amounts are in asset_code."""

    asset_code: str
    # limit is the minimum, maximum, available balance or remaining limit that the request violated.
    limit: Decimal
    # max_from_amount is the largest fromAmount whose trade receives no more than limit, in the
    # asset that is paid.
    max_from_amount: Decimal
    attempts_left: int
    locked_until: datetime
    retry_after_seconds: int
    field: str
    reason: str
    # networks has the networks that can be used instead.
    networks: Sequence[str]


class ApiError(Exception):
    """A refused request. The open database transaction is rolled back."""

    def __init__(self, code: ErrorCode, message: str, **details: Unpack[ErrorValues]) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details


class DatabaseBusyError(Exception):
    """A wait for a connection, a lock or a statement timed out, and the transaction rolled back.

    It is not an ApiError, so that a job never records it as the reason for refusing a payment.
    """
