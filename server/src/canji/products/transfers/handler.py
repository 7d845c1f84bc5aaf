"""Completes the transfers that staff have released from a risk hold."""

from canji.accounts.users.service import lock_user
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import Dependencies
from canji.integrations.provider import ProviderResult, ProviderStatus
from canji.money.operations.models import Rail
from canji.money.transactions.models import Transaction
from canji.money.transactions.notices import describe_refund
from canji.money.transactions.service import notify_transaction
from canji.products.transfers.models import Transfer
from canji.products.transfers.service import credit_recipient, notify_sender


class TransferHandler:
    """Treats the recipient's wallet as the provider.

    The credit is its own commit. The dispatcher holds the sender's lock when it completes the
    debit, so locking the recipient there could deadlock with a transfer in the other direction.
    """

    rail = Rail.TRANSFERS

    def __init__(self, dependencies: Dependencies) -> None:
        self._dependencies = dependencies

    def submit_operation(self, transaction: Transaction) -> ProviderResult:
        with self._dependencies.begin_write() as uow:
            transfer = uow.session.get_one(Transfer, transaction.id)
            recipient = lock_user(uow, transfer.recipient_id)
            uow.session.refresh(transfer)
            if transfer.credit_transaction_id is None:
                if recipient.deleted_at is not None:
                    return ProviderResult(ProviderStatus.FAILED)
                credit_recipient(uow, transaction, transfer)
        return ProviderResult(ProviderStatus.SUCCEEDED)

    def query_operation(self, transaction: Transaction) -> ProviderResult:
        with self._dependencies.begin_read() as uow:
            transfer = uow.session.get_one(Transfer, transaction.id)
        is_credited = transfer.credit_transaction_id is not None
        return ProviderResult(ProviderStatus.SUCCEEDED if is_credited else ProviderStatus.NOT_FOUND)

    def record_completion(
        self, uow: UnitOfWork, transaction: Transaction, result: ProviderResult
    ) -> None:
        notify_sender(uow, transaction)

    def store_late_result(
        self, uow: UnitOfWork, transaction: Transaction, result: ProviderResult
    ) -> None:
        """A transfer has no provider, so it has no late result."""

    def record_reversal(
        self, uow: UnitOfWork, transaction: Transaction, result: ProviderResult
    ) -> None:
        body = f"The account you paid has been closed. {describe_refund(transaction)}"
        notify_transaction(uow, transaction, title="Money returned", body=body)
