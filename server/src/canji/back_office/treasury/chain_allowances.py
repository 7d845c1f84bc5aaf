"""Asks a node which unposted payments its balance includes.

Allowing for every pending send or deposit would hide a shortfall of up to their total.
"""

from dataclasses import dataclass
from decimal import Decimal

from sqlmodel import col, select

from canji.back_office.treasury.expectations import Expectation
from canji.coins.deposits.models import Sweep
from canji.coins.deposits.service import list_pending_deposits
from canji.coins.sends.models import SigningResult
from canji.core.assets import LedgerAssetCode, Network
from canji.core.money import ZERO
from canji.core.networks import NETWORKS
from canji.core.unit_of_work import UnitOfWork
from canji.integrations.chains.protocol import (
    ChainDeposit,
    ChainGateway,
    SendState,
    SignedTransaction,
)
from canji.money.transactions.models import Transaction, TransactionStatus


@dataclass(frozen=True)
class UnpostedPayments:
    """What can have changed one asset's balance on one network without an entry."""

    # outgoing has each send and sweep step, with what it pays of the asset to other wallets.
    outgoing: list[tuple[SignedTransaction, Decimal]]
    incoming: list[ChainDeposit]
    is_fee_asset: bool


def load_unposted_payments(
    uow: UnitOfWork, network: Network, asset_code: LedgerAssetCode
) -> UnpostedPayments:
    sends = uow.session.exec(
        select(Transaction, SigningResult)
        .join(SigningResult)
        .where(Transaction.status == TransactionStatus.PENDING)
    ).all()
    sweeps = uow.session.exec(
        select(Sweep).where(Sweep.network == network, col(Sweep.payload).is_not(None))
    )
    steps = [(sweep.step, ZERO) for sweep in sweeps]
    steps += [
        (result.build_transaction(network), send.amount if send.asset_code == asset_code else ZERO)
        for send, result in sends
        if send.network is network
    ]
    deposits = list_pending_deposits(uow, network)
    return UnpostedPayments(
        outgoing=[(step, amount) for step, amount in steps if step is not None],
        incoming=[deposit for deposit in deposits if deposit.asset_code == asset_code],
        is_fee_asset=asset_code == NETWORKS[network].fee_asset_code,
    )


def allow_outgoing_payments(
    gateway: ChainGateway,
    payments: UnpostedPayments,
    expectation: Expectation,
    unconfirmed_outflow: Decimal,
) -> None:
    """A payment that is not final now was not final in the balance. Raises ProviderError."""
    unconfirmed_amount = ZERO
    for transaction, amount in payments.outgoing:
        status = gateway.query_transaction(transaction)
        if payments.is_fee_asset:
            expectation.allow_change(-status.fee)
        if status.state in (SendState.CONFIRMED, SendState.UNDETERMINED):
            expectation.allow_change(-amount)
        elif status.state is SendState.PENDING:
            unconfirmed_amount += amount
    expectation.allow_change(-min(unconfirmed_amount, unconfirmed_outflow))


def allow_incoming_payments(
    gateway: ChainGateway, payments: UnpostedPayments, expectation: Expectation
) -> None:
    """Raises ProviderError."""
    for deposit in payments.incoming:
        if gateway.recheck_deposit(deposit).state.is_final:
            expectation.allow_change(deposit.amount)
