"""Finds the deposits that a cash-out rule covers, and gives each one outcome."""

from collections.abc import Sequence
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlmodel import col, exists, select, tuple_

from canji.accounts.users.models import User
from canji.accounts.users.ownership import lock_row
from canji.automation.cash_outs.models import CashOutRule
from canji.automation.instructions.models import BlockReason, EventType, InstructionEvent
from canji.automation.instructions.occurrences import (
    MAX_OCCURRENCE_AGE,
    BlockedOccurrenceError,
    run_occurrence,
)
from canji.automation.instructions.reason_texts import REASON_TEXTS
from canji.automation.instructions.service import notify_instruction, record_event
from canji.automation.instructions.trades import create_naira_quote
from canji.core.assets import AssetCode
from canji.core.money import format_amount
from canji.core.rows import has_row
from canji.core.unit_of_work import UnitOfWork
from canji.money.ledger.models import LedgerAccount
from canji.money.transactions.models import Transaction, TransactionStatus, TransactionType
from canji.products.withdrawals.service import MIN_WITHDRAWAL_NGN, create_withdrawal

# MAX_CONFIRMATION_DELAY bounds the search. A node drops an unconfirmed transaction in less than
# half this time.
MAX_CONFIRMATION_DELAY = timedelta(days=30)
# These reasons end within minutes, so the deposit is attempted again.
TRANSIENT_REASONS = (BlockReason.PIN_LOCKED, BlockReason.PRICES_STALE)
CASH_OUT_REASON_TEXTS = REASON_TEXTS | {
    BlockReason.BELOW_MINIMUM: (
        f"It’s under the minimum withdrawal of {format_amount(MIN_WITHDRAWAL_NGN, AssetCode.NGN)}."
    )
}


def list_due_deposits(uow: UnitOfWork) -> Sequence[tuple[UUID, UUID]]:
    """Return the rule id and transaction id of each credited deposit that has no outcome yet."""
    rule_key = tuple_(col(CashOutRule.created_at), col(CashOutRule.id))
    return uow.session.exec(
        select(CashOutRule.id, Transaction.id)
        .join(Transaction, col(Transaction.user_id) == CashOutRule.user_id)
        .where(
            col(CashOutRule.ended_at).is_(None),
            Transaction.type == TransactionType.RECEIVE,
            Transaction.asset_code == CashOutRule.asset_code,
            Transaction.created_at > uow.now - MAX_CONFIRMATION_DELAY,
            tuple_(col(Transaction.created_at), col(Transaction.id)) > rule_key,
            Transaction.platform_account == LedgerAccount.CHAIN_SETTLEMENT,
            Transaction.status == TransactionStatus.COMPLETED,
            ~col(Transaction.is_dust),
            ~exists().where(col(InstructionEvent.deposit_id) == Transaction.id),
        )
        .order_by(col(Transaction.created_at), col(Transaction.id))
    ).all()


def cash_out_deposit(uow: UnitOfWork, *, rule_id: UUID, deposit_id: UUID) -> None:
    """Sell the whole deposit and queue its payout, or sell nothing and tell the user why."""
    rule = lock_row(uow, CashOutRule, rule_id)
    if rule.ended_at is not None or has_row(uow, col(InstructionEvent.deposit_id) == deposit_id):
        return

    deposit = uow.session.get_one(Transaction, deposit_id)
    result: UUID | BlockReason = BlockReason.DEADLINE_MISSED
    if uow.now - deposit.updated_at < MAX_OCCURRENCE_AGE:
        write_debit = partial(_write_cash_out, rule=rule, deposit=deposit)
        result = run_occurrence(uow, rule, str(deposit_id), write_debit)

    if isinstance(result, UUID):
        record_event(uow, rule, EventType.EXECUTED, transaction_id=result, deposit_id=deposit_id)
    elif result not in TRANSIENT_REASONS:
        record_event(uow, rule, EventType.SKIPPED, reason=result, deposit_id=deposit_id)
        amount = format_amount(deposit.amount, deposit.asset_code)
        notify_instruction(
            uow,
            rule,
            title="A deposit wasn’t cashed out",
            body=f"We didn’t sell your {amount}. {CASH_OUT_REASON_TEXTS[result]}",
        )


def _write_cash_out(
    uow: UnitOfWork, user: User, *, rule: CashOutRule, deposit: Transaction
) -> Transaction:
    quote = create_naira_quote(
        uow, user, from_asset=rule.asset_code, to_asset=AssetCode.NGN, from_amount=deposit.amount
    )
    if rule.minimum_rate_ngn is not None and quote.rate < rule.minimum_rate_ngn:
        raise BlockedOccurrenceError(BlockReason.RATE_BELOW_MINIMUM)
    return create_withdrawal(
        uow, user, bank_account_id=rule.bank_account_id, amount=quote.to_amount, quote_id=quote.id
    )
