"""Ends the hold of a send that may have been paid, with a hash that staff found on the chain.

Each verify function asks the node, outside any database transaction. Its result goes to the record
function of the same name. Error messages are shown to staff.
"""

import re
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlmodel import select

from canji.coins.sends.handler import build_payment, discard_signing_result, notify_send_completion
from canji.coins.sends.models import SigningResult
from canji.core.assets import Network
from canji.core.errors import ApiError, ErrorCode
from canji.core.networks import EVM_CHAIN_IDS
from canji.core.rows import get_unscoped_row
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import Dependencies
from canji.integrations.chains.protocol import ChainPayment, SendState, SignedTransaction
from canji.money.ledger.expenses import post_network_fee
from canji.money.operations.models import DispatchState, HoldStatus, RiskHold, RiskReason
from canji.money.operations.service import finish_operation, lock_operation, release_operation
from canji.money.transactions.models import Transaction
from canji.money.transactions.service import complete_transaction

RESOLVABLE_REASONS = (RiskReason.RESTORED_BACKUP, RiskReason.UNKNOWN_OUTCOME)


@dataclass(frozen=True)
class PaymentProof:
    network: Network
    transaction_hash: str
    fee: Decimal


@dataclass(frozen=True)
class ConflictProof:
    signed: SignedTransaction
    cancellation_fee: Decimal


def verify_payment(
    dependencies: Dependencies, transaction_id: UUID, hash_text: str
) -> PaymentProof:
    """Raises not_found, state_conflict, validation_failed and ProviderError."""
    with dependencies.begin_read() as uow:
        payment = _get_held_payment(uow, transaction_id)
    transaction_hash = _normalize_hash(hash_text, payment.asset.network)
    fee = dependencies.chain_gateway.find_payment_fee(payment, transaction_hash)
    if fee is None:
        raise _build_hash_error(
            "The node has no final transaction with this hash that pays this amount "
            "from our wallet to this address."
        )
    return PaymentProof(payment.asset.network, transaction_hash, fee)


def record_payment(uow: UnitOfWork, transaction_id: UUID, proof: PaymentProof) -> Transaction:
    """Complete a held send without a broadcast. Raises state_conflict and validation_failed."""
    transaction, operation = lock_operation(uow, transaction_id, DispatchState.HELD)
    if _belongs_to_other_send(uow, proof.transaction_hash, transaction_id):
        raise _build_hash_error("This hash has already paid another send.")
    uow.session.merge(
        SigningResult(
            id=transaction_id, transaction_hash=proof.transaction_hash, created_at=uow.now
        )
    )
    uow.session.get_one(RiskHold, transaction_id).status = HoldStatus.RELEASED
    finish_operation(operation)
    transaction.external_ref = proof.transaction_hash
    complete_transaction(uow, transaction)
    post_network_fee(uow, proof.network, proof.fee, transaction_id=transaction_id)
    notify_send_completion(uow, transaction)
    return transaction


def verify_conflict(
    dependencies: Dependencies, transaction_id: UUID, hash_text: str
) -> ConflictProof:
    """Prove that another transaction used the send's nonce or an input without paying it.

    Raises not_found, state_conflict, validation_failed and ProviderError.
    """
    with dependencies.begin_read() as uow:
        payment = _get_held_payment(uow, transaction_id)
        rival_hash = _normalize_hash(hash_text, payment.asset.network)
        is_other_send = _belongs_to_other_send(uow, rival_hash, transaction_id)
        result = uow.session.get(SigningResult, transaction_id)
    signed = result.build_transaction(payment.asset.network) if result else None
    if signed is None:
        raise ApiError(ErrorCode.STATE_CONFLICT, f"transaction_id={transaction_id} is not signed")

    gateway = dependencies.chain_gateway
    status = gateway.query_transaction(signed, [rival_hash])
    if status.state is not SendState.CONFLICTED:
        raise _build_hash_error("The node doesn’t show that this hash replaced the send.")
    if not is_other_send and gateway.find_payment_fee(payment, rival_hash) is not None:
        raise _build_hash_error("This hash paid the recipient. Record the send as paid.")
    return ConflictProof(signed, status.fee)


def record_conflict(uow: UnitOfWork, transaction_id: UUID, proof: ConflictProof) -> Transaction:
    """Queue a held send to be signed again. Raises state_conflict."""
    discard_signing_result(
        uow, transaction_id, proof.signed, cancellation_fee=proof.cancellation_fee
    )
    return release_operation(uow, transaction_id)


def _get_held_payment(uow: UnitOfWork, transaction_id: UUID) -> ChainPayment:
    hold = get_unscoped_row(uow, RiskHold, transaction_id)
    if hold.status is not HoldStatus.WAITING or hold.reason not in RESOLVABLE_REASONS:
        message = f"transaction_id={transaction_id} has reason={hold.reason} status={hold.status}"
        raise ApiError(ErrorCode.STATE_CONFLICT, message)
    return build_payment(uow.settings, uow.session.get_one(Transaction, transaction_id))


def _belongs_to_other_send(uow: UnitOfWork, transaction_hash: str, transaction_id: UUID) -> bool:
    query = select(SigningResult.id).where(SigningResult.transaction_hash == transaction_hash)
    return uow.session.exec(query).first() not in (None, transaction_id)


def _normalize_hash(text: str, network: Network) -> str:
    digits = text.lower().removeprefix("0x")
    if not re.fullmatch("[0-9a-f]{64}", digits):
        raise _build_hash_error("A transaction hash has 64 hexadecimal digits.")
    return f"0x{digits}" if network in EVM_CHAIN_IDS else digits


def _build_hash_error(message: str) -> ApiError:
    return ApiError(ErrorCode.VALIDATION_FAILED, message, field="transaction_hash")
