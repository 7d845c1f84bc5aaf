"""The one way in which an instruction spends money."""

from datetime import timedelta
from uuid import UUID, uuid5

from canji.accounts.pins.service import require_usable_pin
from canji.accounts.users.models import User, UserSnapshot, UserStatus
from canji.automation.instructions.models import BlockReason, Instruction
from canji.core.errors import ApiError, ErrorCode
from canji.core.unit_of_work import UnitOfWork
from canji.money.payments.debits import DebitKey, DebitWriter, apply_debit
from canji.products.bank_accounts.models import BankAccount

# After downtime, an older occurrence is skipped: the user may have paid it by other means.
MAX_OCCURRENCE_AGE = timedelta(hours=24)

# Any other code, such as that of a paused asset or rail, is service_unavailable.
REASON_BY_ERROR_CODE = {
    ErrorCode.ABOVE_MAXIMUM: BlockReason.ABOVE_MAXIMUM,
    ErrorCode.BELOW_MINIMUM: BlockReason.BELOW_MINIMUM,
    ErrorCode.DAILY_LIMIT_EXCEEDED: BlockReason.DAILY_LIMIT_EXCEEDED,
    ErrorCode.INSUFFICIENT_FUNDS: BlockReason.INSUFFICIENT_FUNDS,
    ErrorCode.LIQUIDITY_UNAVAILABLE: BlockReason.LIQUIDITY_UNAVAILABLE,
    # A bank account is the only row that an instruction names and a user can delete.
    ErrorCode.NOT_FOUND: BlockReason.BANK_ACCOUNT_REMOVED,
    ErrorCode.PIN_LOCKED: BlockReason.PIN_LOCKED,
    ErrorCode.PRICES_STALE: BlockReason.PRICES_STALE,
    ErrorCode.RECIPIENT_NOT_FOUND: BlockReason.RECIPIENT_NOT_FOUND,
}


class BlockedOccurrenceError(Exception):
    """Raised by a DebitWriter for a reason that has no ErrorCode."""

    def __init__(self, reason: BlockReason) -> None:
        super().__init__(f"occurrence is blocked: reason={reason}")
        self.reason = reason


def find_authorization_block(user: UserSnapshot, instruction: Instruction) -> BlockReason | None:
    """Return why instruction waits until user approves it again, if it does."""
    if user.status is UserStatus.FROZEN:
        return BlockReason.ACCOUNT_FROZEN
    if instruction.authorization_version != user.authorization_version:
        return BlockReason.APPROVAL_REQUIRED
    return None


def find_bank_account_block(uow: UnitOfWork, bank_account_id: UUID) -> BlockReason | None:
    is_removed = uow.session.get(BankAccount, bank_account_id) is None
    return BlockReason.BANK_ACCOUNT_REMOVED if is_removed else None


def run_occurrence(
    uow: UnitOfWork,
    instruction: Instruction,
    occurrence: str,
    write_debit: DebitWriter,
    *,
    recipient_id: UUID | None = None,
) -> UUID | BlockReason:
    """Pay occurrence at most once, and return its transaction's id or why nothing moved.

    The user, and recipient_id if there is one, must be locked. A savepoint undoes a refused debit
    and keeps those locks, so the caller records either result in the same commit.
    """
    user = uow.session.get_one(User, instruction.user_id)
    if reason := find_authorization_block(user, instruction):
        return reason

    key = DebitKey(
        user_id=user.id, idempotency_key=uuid5(instruction.id, occurrence), fingerprint=occurrence
    )
    try:
        with uow.session.begin_nested():
            return apply_debit(
                uow,
                key,
                write_debit,
                authorize_user=lambda _uow, user: require_usable_pin(user, uow.now),
                recipient_id=recipient_id,
            )
    except BlockedOccurrenceError as error:
        return error.reason
    except ApiError as error:
        return REASON_BY_ERROR_CODE.get(error.code, BlockReason.SERVICE_UNAVAILABLE)
