"""Carries out a send in the order that the chain gateway requires: sign, persist, broadcast."""

from dataclasses import dataclass
from decimal import Decimal

from canji.accounts.users.ownership import lock_row
from canji.coins.sends.models import SigningResult
from canji.core.assets import ASSETS, get_network
from canji.core.money import ZERO, format_amount
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import Dependencies
from canji.integrations.chains.protocol import SendRejectedError, SendState, SignedTransaction
from canji.integrations.provider import ProviderResult, ProviderStatus
from canji.money.ledger.network_fees import post_network_fee
from canji.money.operations.models import Rail
from canji.money.transactions.details import ChainDetails
from canji.money.transactions.models import Transaction, TransactionStatus, get_details
from canji.money.transactions.service import notify_transaction

PROVIDER_STATUS_BY_STATE = {
    SendState.NOT_FOUND: ProviderStatus.NOT_FOUND,
    SendState.PENDING: ProviderStatus.PENDING,
    SendState.CONFIRMED: ProviderStatus.SUCCEEDED,
    SendState.REVERTED: ProviderStatus.FAILED,
}


@dataclass(frozen=True)
class SendResult(ProviderResult):
    network_fee: Decimal = ZERO


class SendHandler:
    rail = Rail.CHAINS

    def __init__(self, dependencies: Dependencies) -> None:
        self._dependencies = dependencies
        self._gateway = dependencies.chain_gateway

    def submit_operation(self, transaction: Transaction) -> SendResult:
        signing_result = self._find_signing_result(transaction) or self._sign_send(transaction)
        signed = _build_signed_transaction(transaction, signing_result)
        if signed is not None:
            self._gateway.broadcast_transaction(signed)
        return self.query_operation(transaction)

    def query_operation(self, transaction: Transaction) -> SendResult:
        signing_result = self._find_signing_result(transaction)
        if signing_result is None:
            return SendResult(ProviderStatus.NOT_FOUND)
        signed = _build_signed_transaction(transaction, signing_result)
        if signed is None:
            return SendResult(ProviderStatus.FAILED)

        status = self._gateway.query_transaction(signed)
        if status.state is SendState.CONFLICTED:
            self._discard_signing_result(transaction, signed, cancellation_fee=status.fee)
            return SendResult(ProviderStatus.NOT_FOUND)
        provider_status = PROVIDER_STATUS_BY_STATE[status.state]
        return SendResult(provider_status, signed.transaction_hash, status.fee)

    def record_completion(
        self, uow: UnitOfWork, transaction: Transaction, result: SendResult
    ) -> None:
        _post_send_fee(uow, transaction, result)
        notify_send_completion(uow, transaction)

    def record_reversal(
        self, uow: UnitOfWork, transaction: Transaction, result: SendResult
    ) -> None:
        _post_send_fee(uow, transaction, result)
        amount = format_amount(transaction.amount, transaction.asset_code)
        notify_transaction(
            uow,
            transaction,
            title="Your send didn’t go through",
            body=f"{amount} is back in your wallet.",
        )

    def _find_signing_result(self, transaction: Transaction) -> SigningResult | None:
        with self._dependencies.begin_read() as uow:
            return uow.session.get(SigningResult, transaction.id)

    def _sign_send(self, transaction: Transaction) -> SigningResult:
        """Sign and persist. If another worker persisted a result first, return that one."""
        try:
            signed = self._gateway.sign_send(
                reference=transaction.reference,
                asset_code=transaction.asset_code,
                address=get_details(transaction, ChainDetails).address,
                amount=transaction.amount,
            )
        except SendRejectedError:
            signed = None

        with self._dependencies.begin_write() as uow:
            is_pending = (
                lock_row(uow, Transaction, transaction.id).status is TransactionStatus.PENDING
            )
            if stored_result := uow.session.get(SigningResult, transaction.id):
                return stored_result
            result = SigningResult(id=transaction.id, created_at=uow.now)
            if signed is not None and is_pending:
                result.transaction_hash = signed.transaction_hash
                result.payload = signed.payload
            uow.insert_row(result)
            return result

    def _discard_signing_result(
        self, transaction: Transaction, signed: SignedTransaction, *, cancellation_fee: Decimal
    ) -> None:
        with self._dependencies.begin_write() as uow:
            locked_transaction = lock_row(uow, Transaction, transaction.id)
            result = uow.session.get(SigningResult, transaction.id)
            # Another worker may already have replaced the conflicted bytes.
            if result is not None and result.transaction_hash == signed.transaction_hash:
                uow.session.delete(result)
                locked_transaction.external_ref = None
                post_network_fee(
                    uow, signed.network, cancellation_fee, transaction_id=transaction.id
                )


def notify_send_completion(uow: UnitOfWork, transaction: Transaction) -> None:
    amount = format_amount(transaction.amount, transaction.asset_code)
    notify_transaction(
        uow,
        transaction,
        title=f"{ASSETS[transaction.asset_code].name} sent",
        body=f"The network has confirmed your send of {amount}.",
    )


def _build_signed_transaction(
    transaction: Transaction, result: SigningResult
) -> SignedTransaction | None:
    if result.transaction_hash is None or result.payload is None:
        return None
    network = get_network(transaction.asset_code)
    return SignedTransaction(network, result.transaction_hash, result.payload)


def _post_send_fee(uow: UnitOfWork, transaction: Transaction, result: SendResult) -> None:
    network = get_network(transaction.asset_code)
    post_network_fee(uow, network, result.network_fee, transaction_id=transaction.id)
