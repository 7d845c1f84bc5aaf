"""The sentence that a notification gives for each BlockReason."""

from canji.automation.instructions.models import BlockReason

REASON_TEXTS = {
    BlockReason.ACCOUNT_FROZEN: "Your account is frozen.",
    BlockReason.APPROVAL_REQUIRED: "It needs your approval again after a security change.",
    BlockReason.PIN_LOCKED: "Your PIN is locked.",
    BlockReason.ABOVE_MAXIMUM: "It’s worth more than the most we trade at once.",
    BlockReason.BELOW_MINIMUM: "It’s worth less than the minimum.",
    BlockReason.DAILY_LIMIT_EXCEEDED: "It would go over your daily limit.",
    BlockReason.INSUFFICIENT_FUNDS: "Your balance didn’t cover it.",
    BlockReason.LIQUIDITY_UNAVAILABLE: "We didn’t have enough available for a trade that size.",
    BlockReason.PRICES_STALE: "Prices were delayed.",
    BlockReason.RATE_BELOW_MINIMUM: "The rate was below the lowest you chose.",
    BlockReason.SERVICE_UNAVAILABLE: "The service was paused or unavailable.",
    BlockReason.BANK_ACCOUNT_REMOVED: "You removed the bank account it pays.",
    BlockReason.PLAN_REMOVED: "The provider no longer offers that plan.",
    BlockReason.PRICE_INCREASED: "Its price went up, and the new price needs your approval.",
    BlockReason.RECIPIENT_NOT_FOUND: "The account it pays has been closed.",
    BlockReason.DEADLINE_MISSED: "We couldn’t get to it within a day.",
}
