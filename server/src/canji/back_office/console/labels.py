"""The words and colours that staff see for enum values and errors."""

from datetime import timedelta

from pydantic_core import ErrorDetails

from canji.back_office.audit.models import AuditAction
from canji.back_office.console.formatting import format_duration
from canji.core.assets import AssetCode
from canji.core.errors import ApiError, ErrorCode
from canji.core.money import format_exact_amount

# A value that is not listed is shown with spaces for its underscores.
LABELS: dict[str, str] = {
    AuditAction.RELEASE_TRANSACTION: "Released payment",
    AuditAction.REJECT_TRANSACTION: "Rejected payment",
    AuditAction.RECORD_RESTORED_PAYMENT: "Recorded as already paid",
    AuditAction.RECORD_SEND_CONFLICT: "Recorded as replaced, and sent again",
    AuditAction.REQUERY_OPERATION: "Asked provider again",
    AuditAction.APPROVE_LOAN: "Approved loan",
    AuditAction.REJECT_LOAN: "Rejected loan",
    AuditAction.MATCH_REMITTANCE: "Matched remittance",
    AuditAction.RELEASE_REMITTANCE: "Released remittance",
    AuditAction.ANSWER_TICKET: "Answered ticket",
    AuditAction.CLOSE_TICKET: "Closed ticket",
    AuditAction.APPROVE_DOCUMENT: "Approved document",
    AuditAction.REJECT_DOCUMENT: "Rejected document",
    AuditAction.RECOVER_SUSPENSE: "Recovered from balance",
    AuditAction.WRITE_OFF_SUSPENSE: "Wrote off",
    AuditAction.REFUND_SUSPENSE: "Recorded refund",
    AuditAction.FORFEIT_SUSPENSE: "Kept as unclaimed",
    AuditAction.RECORD_MOVEMENT: "Recorded movement",
    AuditAction.FREEZE_CUSTOMER: "Froze account",
    AuditAction.UNFREEZE_CUSTOMER: "Unfroze account",
    AuditAction.DETACH_EMAIL: "Detached e-mail",
    AuditAction.CORRECT_EMAIL: "Changed e-mail",
    AuditAction.CORRECT_PHONE: "Changed phone",
    AuditAction.SECURE_ACCOUNT: "Secured account",
    AuditAction.CREATE_PLAN: "Created plan",
    AuditAction.UPDATE_PLAN: "Changed plan",
    AuditAction.PAUSE_ASSET: "Paused asset",
    AuditAction.RESUME_ASSET: "Resumed asset",
    AuditAction.RESOLVE_SHORTFALL: "Resumed after a shortfall",
    AuditAction.PAUSE_RAIL: "Paused rail",
    AuditAction.RESUME_RAIL: "Resumed rail",
    AuditAction.REQUEST_APPROVAL: "Sent for a second approval",
    AuditAction.GRANT_APPROVAL: "Gave the second approval",
    AuditAction.DECLINE_APPROVAL: "Declined request",
    AuditAction.CREATE_STAFF: "Created staff account",
    AuditAction.RESET_STAFF: "Reset staff sign-in",
    AuditAction.DISABLE_STAFF: "Disabled staff account",
    AuditAction.CHANGE_ROLE: "Changed role",
    AuditAction.SIGN_IN: "Signed in",
    AuditAction.FAIL_SIGN_IN: "Failed to sign in",
    AuditAction.VIEW_CUSTOMER: "Viewed customer",
    AuditAction.VIEW_DOCUMENT: "Viewed document",
    AuditAction.EXPORT_TRANSACTIONS: "Exported transactions",
    "account_questions": "Answered questions about the account",
    "applied": "Waiting",
    "approval_required": "Needs their approval",
    "blacklisted_address": "Frozen by Tether",
    "bsc": "BNB Smart Chain",
    "cancel_payment": "Cancel and refund",
    "cash_out_rule": "Automatic cash-out",
    "disbursed": "Active",
    "drivers_licence": "Driver’s licence",
    "end_sessions": "Sign out every device",
    "forfeited": "Unclaimed",
    "freeze": "Freeze the account",
    "fund": "Funding",
    "high_frequency": "Many in one hour",
    "invest": "Investment",
    "invest_payout": "Investment payout",
    "keep_held": "Leave in Flagged",
    "loan_disburse": "Loan",
    "loan_repay": "Loan repayment",
    "merchandise_or_service_not_as_described": "Not as described",
    "merchandise_or_service_not_received": "Not received",
    "national_id": "National ID",
    "not_usd": "Not in dollars",
    "paypal_settlement": "PayPal settlement",
    "receive": "Received",
    "received": "Held",
    "recent_email_change": "E-mail changed",
    "recent_phone_change": "Phone changed",
    "recent_pin_reset": "PIN reset",
    "remove_passkeys": "Remove every passkey",
    "require_new_pin": "Require a new PIN",
    "restored_backup": "May already be paid",
    "credit_after_deletion": "Paid to a deleted account",
    "selfie_with_id": "Sent a new selfie with their ID",
    "send_payment": "Let it go through",
    "success_after_reversal": "Paid after a reversal",
    "tv": "TV",
    "video_call": "Showed their ID on a video call",
    "voters_card": "Voter’s card",
    "with_paypal": "With PayPal",
    "withdraw": "Withdrawal",
    "won_appeal": "Won on appeal",
    "write_offs": "Write-offs",
}

# REQUEST_LABELS names an action that awaits approval, where its identifier differs from its button.
REQUEST_LABELS = {
    AuditAction.CORRECT_EMAIL: "Change e-mail",
    AuditAction.CORRECT_PHONE: "Change phone",
    AuditAction.RECORD_SEND_CONFLICT: "Send again",
    AuditAction.RELEASE_TRANSACTION: "Release payment",
    AuditAction.UNFREEZE_CUSTOMER: "Unfreeze account",
}

STATUSES_BY_TONE = {
    "success": {
        "active",
        "answered",
        "approved",
        "completed",
        "credited",
        "disbursed",
        "recovered",
        "refunded",
        "released",
        "repaid",
        "won",
    },
    "warning": {"applied", "open", "pending", "received", "waiting"},
    "danger": {"declined", "failed", "frozen", "lost", "overdue", "rejected"},
}

MESSAGE_BY_ERROR_CODE = {
    ErrorCode.ASSET_DISABLED: "The asset is paused under Assets and rails. Nothing changed.",
    ErrorCode.CODE_INCORRECT: (
        "That e-mail, password or code isn’t right. Each code works only once."
    ),
    ErrorCode.EMAIL_TAKEN: "That address is already on an account.",
    ErrorCode.INSUFFICIENT_FUNDS: "The customer’s balance doesn’t cover this. No money moved.",
    ErrorCode.LOAN_NOT_ELIGIBLE: "The customer is no longer eligible for this loan.",
    ErrorCode.NOT_FOUND: "That item doesn’t exist. Nothing changed.",
    ErrorCode.PHONE_TAKEN: "That number is already on an account.",
    ErrorCode.PROVIDER_UNAVAILABLE: "The provider didn’t answer. Nothing changed, so try again.",
    ErrorCode.RAIL_PAUSED: "This is paused under Assets and rails. Nothing changed.",
    ErrorCode.RECIPIENT_NOT_FOUND: "No customer has that e-mail address or phone number.",
    ErrorCode.STATE_CONFLICT: (
        "This changed while you had it open, so your decision wasn’t saved. Here is the latest."
    ),
}

# An error's reason is more specific than its code.
MESSAGE_BY_ERROR_REASON = {
    "already_requested": "This is already waiting in Approvals.",
    "blocked_by_paypal": "PayPal has put this payment under review. No money moved.",
    "last_admin": "This is the only active admin. Make someone else an admin first.",
    "no_measures": "Tick at least one box.",
    "requester_not_permitted": (
        "The person who asked can no longer make this decision. Nothing changed, so decline it."
    ),
    "unchanged_role": "They already have this role.",
    "undecided_payment": "A payment has no decision, or has moved on. The account is still frozen.",
    "waiting_contact_change": "Their contact change is waiting in Approvals. Settle it first.",
}

# MESSAGE_BY_FIELD_ERROR is keyed by Pydantic's error type, and formatted with the error's context.
MESSAGE_BY_FIELD_ERROR = {
    "date_from_datetime_parsing": "Enter a date.",
    "decimal_max_places": "Use at most {decimal_places} decimal places.",
    "decimal_parsing": "Enter a number, without symbols or commas.",
    "finite_number": "Enter a number.",
    "greater_than_equal": "Enter {ge:,} or more.",
    "int_parsing": "Enter a whole number, without symbols or commas.",
    "less_than_equal": "Enter {le:,} or less.",
    "missing": "This is required.",
    "string_too_long": "Use at most {max_length:,} characters.",
    "string_too_short": "This is required.",
}
MESSAGE_BY_INVALID_FIELD = {
    "email": "Enter a whole e-mail address.",
    "identity_check": "Choose how they proved who they are.",
    "phone": "Enter a whole mobile number.",
}


def format_identifier(value: str) -> str:
    return value.replace("_", " ").replace("email", "e-mail").capitalize()


def get_label(value: str) -> str:
    return LABELS.get(value, format_identifier(value))


def get_request_label(action: AuditAction) -> str:
    return REQUEST_LABELS.get(action, format_identifier(action))


def get_tone(status: str) -> str:
    return next((tone for tone, values in STATUSES_BY_TONE.items() if status in values), "neutral")


def describe_error(error: ApiError) -> str:
    if error.code is ErrorCode.RATE_LIMITED:
        delay = timedelta(seconds=error.details["retry_after_seconds"])
        return f"Too many attempts. Try again in about {format_duration(delay)}."
    if error.code is ErrorCode.LIQUIDITY_UNAVAILABLE:
        inventory = format_exact_amount(
            error.details["limit"], AssetCode(error.details["asset_code"])
        )
        return f"Canji has only {inventory} beyond what it owes customers. No money moved."
    if message := MESSAGE_BY_ERROR_REASON.get(error.details.get("reason", "")):
        return message
    return MESSAGE_BY_ERROR_CODE.get(error.code, error.message)


def describe_field_error(error: ErrorDetails) -> str:
    if message := MESSAGE_BY_FIELD_ERROR.get(error["type"]):
        return message.format_map(error.get("ctx", {}))
    return MESSAGE_BY_INVALID_FIELD.get(str(error["loc"][0]), error["msg"])
