"""The words that the app's rows and filters use for a kind or a status of transaction."""

from sqlalchemy import ColumnElement, Text, type_coerce
from sqlmodel import col

from canji.core.networks import NETWORKS
from canji.money.transactions.models import (
    CREDIT_TYPES,
    Transaction,
    TransactionStatus,
    TransactionStep,
    TransactionType,
)

# A shorter term must be a whole keyword.
MIN_PREFIX_LENGTH = 3


def _has_type(*types: TransactionType) -> ColumnElement[bool]:
    return col(Transaction.type).in_(types)


def _has_detail(name: str, value: str) -> ColumnElement[bool]:
    """A user's text cannot match, because JSON escapes its quotation marks."""
    return type_coerce(Transaction.details, Text).contains(f'"{name}":"{value}"')


CONDITION_BY_KEYWORDS = {
    "from received": _has_type(*CREDIT_TYPES),
    "to sent paid payments": _has_type(
        TransactionType.WITHDRAW, TransactionType.SEND, TransactionType.BILL
    ),
    "funding funded deposits bank transfers": _has_type(TransactionType.FUND),
    "withdrawals withdrawn withdrew bank transfers": _has_type(TransactionType.WITHDRAW),
    "buy bought purchases trades": _has_type(TransactionType.BUY),
    "sell sold sales trades": _has_type(TransactionType.SELL),
    "swaps swapped converted conversions trades": _has_type(TransactionType.SWAP),
    "paypal abroad remittances": _has_type(TransactionType.REMITTANCE),
    "bills": _has_type(TransactionType.BILL),
    "investments invested in": _has_type(TransactionType.INVEST),
    "investments payouts left early": _has_type(TransactionType.INVEST_PAYOUT),
    "loans borrowed": _has_type(TransactionType.LOAN_DISBURSE),
    "late loans repayments repaid": _has_type(TransactionType.LOAN_REPAY),
    "canji transfers": _has_detail("kind", "transfer"),
    "deposits": _has_type(TransactionType.RECEIVE) & _has_detail("kind", "chain"),
    "meters": _has_detail("category", "electricity"),
    "smartcards subscriptions": _has_detail("category", "tv"),
    "paypal took this back chargebacks": _has_detail("reason", "chargeback"),
    "balance corrections": _has_detail("reason", "recovery"),
    "pending": col(Transaction.status) == TransactionStatus.PENDING,
    "completed": col(Transaction.status) == TransactionStatus.COMPLETED,
    "failed didn't arrive": col(Transaction.status) == TransactionStatus.FAILED,
    "reversed returned refunded not": col(Transaction.status) == TransactionStatus.REVERSED,
    "being reviewed": col(Transaction.latest_step) == TransactionStep.HELD,
    "paid after all": col(Transaction.latest_step) == TransactionStep.PAID_AFTER_REVERSAL,
    **{
        definition.name.lower(): _has_detail("network", network)
        for network, definition in NETWORKS.items()
    },
}


def list_keyword_conditions(term: str) -> list[ColumnElement[bool]]:
    """Return the condition of each keyword that the normalized term is, or begins."""
    return [
        condition
        for keywords, condition in CONDITION_BY_KEYWORDS.items()
        if any(
            keyword.startswith(term) if len(term) >= MIN_PREFIX_LENGTH else keyword == term
            for keyword in keywords.split()
        )
    ]
