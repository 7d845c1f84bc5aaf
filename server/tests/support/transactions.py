from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

from sqlmodel import insert

from canji.accounts.users.service import lock_user
from canji.core.assets import AssetCode
from canji.money.ledger.models import LedgerAccount
from canji.money.transactions.details import WithdrawalDetails
from canji.money.transactions.models import Transaction, TransactionType
from canji.money.transactions.service import record_pending_transaction


def record_pending_withdrawal(environment, customer, amount="1000", name="Ada Obi", **fields):
    """Record a withdrawal that no job will dispatch."""
    transaction = Transaction(
        user_id=customer.id,
        type=TransactionType.WITHDRAW,
        asset_code=AssetCode.NGN,
        amount=Decimal(amount),
        platform_account=LedgerAccount.BANK_SETTLEMENT,
        counterparty=name,
        details=WithdrawalDetails(
            bank_code="070",
            bank_name="Fidelity Bank",
            account_number="0123456789",
            account_name=name,
        ),
        **fields,
    )
    with environment.dependencies.begin_write() as uow:
        lock_user(uow, customer.id)
        record_pending_transaction(uow, transaction)
    return transaction


def insert_older_copies(environment, transaction, indexes, **columns):
    """Copy transaction once per index, that many minutes earlier, without ledger entries."""
    rows = [
        {
            **dict(transaction),
            "id": uuid4(),
            "reference": f"CJ-0000-{index // 100:04}-{index % 100:02}",
            "created_at": transaction.created_at - timedelta(minutes=index),
            **columns,
        }
        for index in indexes
    ]
    with environment.dependencies.begin_write() as uow:
        uow.session.connection().execute(insert(Transaction), rows)
