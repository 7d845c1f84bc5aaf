"""The words and colours that staff see for enum values and refusals."""

from datetime import timedelta

from canji.admin.formatting import format_duration
from canji.audit.models import AuditAction
from canji.core.errors import ApiError, ErrorCode

# A value that is not listed is shown with spaces for its underscores.
LABELS: dict[str, str] = {
    AuditAction.RELEASE_TRANSACTION: "Released payment",
    AuditAction.REJECT_TRANSACTION: "Rejected payment",
    AuditAction.RECORD_RESTORED_PAYMENT: "Recorded as already paid",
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
    AuditAction.FREEZE_CUSTOMER: "Froze account",
    AuditAction.UNFREEZE_CUSTOMER: "Unfroze account",
    AuditAction.DETACH_EMAIL: "Detached e-mail",
    AuditAction.CORRECT_EMAIL: "Corrected e-mail",
    AuditAction.CREATE_PLAN: "Created plan",
    AuditAction.UPDATE_PLAN: "Changed plan",
    AuditAction.PAUSE_ASSET: "Paused asset",
    AuditAction.RESUME_ASSET: "Resumed asset",
    "applied": "Waiting",
    "disbursed": "Active",
    "drivers_licence": "Driver’s licence",
    "forfeited": "Unclaimed",
    "fund": "Funding",
    "high_frequency": "Many in one hour",
    "invest": "Investment",
    "invest_payout": "Investment payout",
    "loan_disburse": "Loan",
    "loan_repay": "Loan repayment",
    "national_id": "National ID",
    "not_usd": "Not in dollars",
    "paypal_settlement": "PayPal settlement",
    "receive": "Received",
    "received": "Held",
    "recent_email_change": "E-mail changed",
    "recent_pin_reset": "PIN reset",
    "restored_backup": "May already be paid",
    "credit_after_deletion": "Paid to a deleted account",
    "success_after_reversal": "Paid after a reversal",
    "voters_card": "Voter’s card",
    "with_paypal": "With PayPal",
    "withdraw": "Withdrawal",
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
    },
    "warning": {"applied", "open", "pending", "received", "waiting"},
    "danger": {"failed", "frozen", "overdue", "rejected"},
}

MESSAGE_BY_ERROR_CODE = {
    ErrorCode.CODE_INCORRECT: (
        "That e-mail, password or code isn’t right. Each code works only once."
    ),
    ErrorCode.EMAIL_TAKEN: "That address is already on an account.",
    ErrorCode.INSUFFICIENT_FUNDS: "The customer’s balance doesn’t cover this. No money moved.",
    ErrorCode.LOAN_NOT_ELIGIBLE: "The customer is no longer eligible for this loan.",
    ErrorCode.NOT_FOUND: "That item doesn’t exist. Nothing changed.",
    ErrorCode.RECIPIENT_NOT_FOUND: "No customer has that e-mail address or phone number.",
    ErrorCode.STATE_CONFLICT: (
        "This changed while you had it open, so your decision wasn’t saved. Here is the latest."
    ),
}


def get_label(value: str) -> str:
    return LABELS.get(value, value.replace("_", " ").capitalize())


def get_tone(status: str) -> str:
    return next((tone for tone, values in STATUSES_BY_TONE.items() if status in values), "neutral")


def describe_error(error: ApiError) -> str:
    if error.code is ErrorCode.RATE_LIMITED:
        delay = timedelta(seconds=error.details["retry_after_seconds"])
        return f"Too many attempts. Try again in about {format_duration(delay)}."
    if error.details.get("reason") in ("missing", "string_too_short"):
        return "This is required."
    return MESSAGE_BY_ERROR_CODE.get(error.code, error.message)
