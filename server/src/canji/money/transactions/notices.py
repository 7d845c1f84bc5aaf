"""What a user is told when a provider returns, delays or belatedly pays a debit."""

from datetime import timedelta

from canji.core.events import Topic
from canji.core.money import format_amount
from canji.core.unit_of_work import UnitOfWork
from canji.money.transactions.counterparties import describe_counterparty
from canji.money.transactions.details import BillDetails, ChainDetails, WithdrawalDetails
from canji.money.transactions.models import Transaction, TransactionStep
from canji.money.transactions.service import notify_transaction, record_step

# These are the times since submission after which a payment is delayed. A payout has no such
# allowance.
USUAL_BILL_DURATION = timedelta(minutes=10)
USUAL_SEND_DURATION = timedelta(hours=2)


def describe_refund(transaction: Transaction) -> str:
    """Return the sentences that say what a reversal gave back."""
    amount = format_amount(transaction.amount, transaction.asset_code)
    details = transaction.details
    if isinstance(details, WithdrawalDetails) and details.sold_amount and details.sold_asset_code:
        sold_amount = format_amount(details.sold_amount, details.sold_asset_code)
        return (
            f"{amount} is in your Naira balance. "
            f"The {sold_amount} stays sold, and its fee isn’t returned."
        )
    return f"{amount} is back in your wallet."


def record_delay(uow: UnitOfWork, transaction: Transaction) -> None:
    """Mark a submitted debit as delayed and notify its user once, after its usual duration."""
    details = transaction.details
    match details:
        case WithdrawalDetails():
            noun, provider_name, usual_duration = "withdrawal", details.bank_name, timedelta(0)
        case BillDetails():
            noun, provider_name, usual_duration = "payment", "The biller", USUAL_BILL_DURATION
        case ChainDetails():
            noun, provider_name, usual_duration = "send", "The network", USUAL_SEND_DURATION
        case _:
            raise TypeError(f"transaction_id={transaction.id} has kind={details.kind}")
    if details.is_delayed or uow.now - transaction.updated_at < usual_duration:
        return

    transaction.details = details.model_copy(update={"is_delayed": True})
    uow.publish_topics(transaction.user_id, Topic.TRANSACTIONS)
    amount = format_amount(transaction.amount, transaction.asset_code)
    payee = describe_counterparty(uow, transaction)
    notify_transaction(
        uow,
        transaction,
        title=f"Your {noun} is taking longer",
        body=f"{provider_name} hasn’t confirmed your {amount} to {payee} yet. "
        "Your money is safe, and we’ll keep checking.",
    )


def record_late_payment(uow: UnitOfWork, transaction: Transaction) -> None:
    """Tell the user that the provider paid a debit which was already reversed."""
    record_step(uow, transaction, TransactionStep.PAID_AFTER_REVERSAL)
    amount = format_amount(transaction.amount, transaction.asset_code)
    payee = describe_counterparty(uow, transaction)
    notify_transaction(
        uow,
        transaction,
        title="Your payment went through after all",
        body=f"Don’t send it to {payee} again. We had returned {amount} to your wallet, "
        "so we’ll need to take that back.",
    )
