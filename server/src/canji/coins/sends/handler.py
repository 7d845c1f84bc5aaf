"""Carries out a send in the order that the chain gateway requires: sign, persist, broadcast."""

from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from canji.accounts.users.ownership import lock_row
from canji.coins.sends.holds import hold_undetermined_send
from canji.coins.sends.models import SigningResult
from canji.coins.wallets.conflicts import query_with_rivals, record_conflict_keys
from canji.core.assets import ASSETS, Network
from canji.core.money import ZERO, format_amount
from canji.core.settings import Settings
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import Dependencies
from canji.integrations.chains.protocol import (
    ChainPayment,
    SendRejectedError,
    SendState,
    SignedTransaction,
)
from canji.integrations.provider import ProviderResult, ProviderStatus
from canji.money.ledger.expenses import post_network_fee
from canji.money.operations.models import Rail
from canji.money.transactions.counterparties import describe_counterparty
from canji.money.transactions.details import ChainDetails
from canji.money.transactions.models import Transaction, TransactionStatus, get_details
from canji.money.transactions.notices import describe_refund
from canji.money.transactions.service import notify_transaction

PROVIDER_STATUS_BY_STATE = {
    SendState.NOT_FOUND: ProviderStatus.NOT_FOUND,
    SendState.PENDING: ProviderStatus.PENDING,
    SendState.UNDETERMINED: ProviderStatus.PENDING,
    SendState.CONFIRMED: ProviderStatus.SUCCEEDED,
    SendState.REVERTED: ProviderStatus.FAILED,
}


@dataclass(frozen=True)
class SendResult(ProviderResult):
    network_fee: Decimal = ZERO


class SendHandler:
    rail = Rail.CHAINS

    def __init__(self, dependencies: Dependencies, network: Network) -> None:
        self._network = network
        self._dependencies = dependencies
        self._gateway = dependencies.chain_gateway

    def submit_operation(self, transaction: Transaction) -> SendResult:
        signing_result = self._find_signing_result(transaction) or self._sign_send(transaction)
        signed = signing_result.build_transaction(self._network)
        if signed is not None:
            self._gateway.broadcast_transaction(signed)
        return self.query_operation(transaction)

    def query_operation(self, transaction: Transaction) -> SendResult:
        signing_result = self._find_signing_result(transaction)
        if signing_result is None:
            return SendResult(ProviderStatus.NOT_FOUND)
        signed = signing_result.build_transaction(self._network)
        if signed is None:
            return SendResult(ProviderStatus.FAILED)

        status = query_with_rivals(self._dependencies, signed)
        if status.state is SendState.CONFLICTED:
            with self._dependencies.begin_write() as uow:
                discard_signing_result(uow, transaction.id, signed, cancellation_fee=status.fee)
            return SendResult(ProviderStatus.NOT_FOUND)
        if status.state is SendState.UNDETERMINED:
            with self._dependencies.begin_write() as uow:
                hold_undetermined_send(uow, transaction.id, signed.transaction_hash)
        provider_status = PROVIDER_STATUS_BY_STATE[status.state]
        return SendResult(
            provider_status, status.current_hash or signed.transaction_hash, status.fee
        )

    def record_completion(
        self, uow: UnitOfWork, transaction: Transaction, result: SendResult
    ) -> None:
        # The mined hash is reserved, so that staff cannot record it for another send.
        uow.session.get_one(SigningResult, transaction.id).transaction_hash = result.external_ref
        post_network_fee(uow, self._network, result.network_fee, transaction_id=transaction.id)
        notify_send_completion(uow, transaction)

    def store_late_result(
        self, uow: UnitOfWork, transaction: Transaction, result: SendResult
    ) -> None:
        """A send has no result but its hash, which the dispatcher stores."""

    def record_reversal(
        self, uow: UnitOfWork, transaction: Transaction, result: SendResult
    ) -> None:
        post_network_fee(uow, self._network, result.network_fee, transaction_id=transaction.id)
        payee = describe_counterparty(uow, transaction)
        notify_transaction(
            uow,
            transaction,
            title="Your send didn’t go through",
            body=f"Nothing reached {payee}. {describe_refund(transaction)}",
        )

    def _find_signing_result(self, transaction: Transaction) -> SigningResult | None:
        with self._dependencies.begin_read() as uow:
            return uow.session.get(SigningResult, transaction.id)

    def _sign_send(self, transaction: Transaction) -> SigningResult:
        """Sign and persist. If another worker persisted a result first, return that one."""
        payment = build_payment(self._dependencies.settings, transaction)
        try:
            signed = self._gateway.sign_send(reference=transaction.reference, payment=payment)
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
                record_conflict_keys(uow, signed)
            uow.insert_row(result)
            return result


def build_payment(settings: Settings, transaction: Transaction) -> ChainPayment:
    details = get_details(transaction, ChainDetails)
    asset = settings.get_asset_network(transaction.asset_code, details.network)
    return ChainPayment(asset, details.address, transaction.amount)


def discard_signing_result(
    uow: UnitOfWork, transaction_id: UUID, signed: SignedTransaction, *, cancellation_fee: Decimal
) -> None:
    """Let a send be signed again. The state of signed must be CONFLICTED."""
    transaction = lock_row(uow, Transaction, transaction_id)
    result = uow.session.get(SigningResult, transaction_id)
    # Another worker may already have replaced the conflicted bytes.
    if result is not None and result.transaction_hash == signed.transaction_hash:
        uow.session.delete(result)
        transaction.external_ref = None
        post_network_fee(uow, signed.network, cancellation_fee, transaction_id=transaction_id)


def notify_send_completion(uow: UnitOfWork, transaction: Transaction) -> None:
    amount = format_amount(transaction.amount, transaction.asset_code)
    payee = describe_counterparty(uow, transaction)
    notify_transaction(
        uow,
        transaction,
        title=f"{ASSETS[transaction.asset_code].name} sent",
        body=f"The network has confirmed your send of {amount} to {payee}.",
    )
