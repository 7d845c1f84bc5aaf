"""Turns the deposits that the chain reports into transactions."""

from sqlmodel import select

from canji.accounts.users.service import lock_user
from canji.coins.deposits.addresses import find_deposit_address
from canji.coins.deposits.dust import is_dust
from canji.coins.deposits.models import Deposit, DepositAddress
from canji.coins.deposits.sweeps import request_sweep
from canji.core.assets import ASSETS, Network, get_network
from canji.core.events import Topic
from canji.core.money import format_amount
from canji.core.unit_of_work import UnitOfWork
from canji.integrations.chains.protocol import ChainDeposit, DepositState
from canji.money.ledger.models import LedgerAccount
from canji.money.transactions.details import ChainDetails
from canji.money.transactions.models import Transaction, TransactionType, get_details
from canji.money.transactions.service import (
    complete_transaction,
    fail_credit,
    notify_transaction,
    record_pending_transaction,
)

# The title and body of the notification for each state.
NOTIFICATIONS = {
    DepositState.PENDING: ("{name} on its way", "We’ll add {amount} once the network confirms it."),
    DepositState.FINAL: ("{name} received", "{amount} is now in your wallet."),
    DepositState.DROPPED: (
        "{name} didn’t arrive",
        "The network dropped a deposit of {amount}. Ask the sender to check their wallet.",
    ),
}


def record_deposit(uow: UnitOfWork, report: ChainDeposit) -> None:
    """Apply one report of a deposit. However often it is reported, it is credited once."""
    deposit_address = find_deposit_address(uow, get_network(report.asset_code), report.address)
    # Address poisoning uses token transfers of zero.
    if deposit_address is None or report.amount == 0:
        return
    lock_user(uow, deposit_address.user_id)
    deposit = uow.session.get(Deposit, report.key)

    if deposit is not None and deposit.state is DepositState.FINAL:
        return
    if deposit is not None and deposit.state is DepositState.PENDING:
        _update_pending_deposit(uow, deposit, report)
    elif report.state is not DepositState.DROPPED:
        _open_deposit(uow, deposit_address, report)
    if report.state is DepositState.FINAL:
        request_sweep(uow, deposit_address.id)


def list_pending_deposits(uow: UnitOfWork, network: Network) -> list[ChainDeposit]:
    rows = uow.session.exec(
        select(Deposit, Transaction)
        .select_from(Deposit)
        .join(Transaction)
        .join(DepositAddress)
        .where(Deposit.state == DepositState.PENDING, DepositAddress.network == network)
    )
    return [_build_report(deposit, transaction) for deposit, transaction in rows]


def _open_deposit(uow: UnitOfWork, deposit_address: DepositAddress, report: ChainDeposit) -> None:
    transaction = Transaction(
        user_id=deposit_address.user_id,
        type=TransactionType.RECEIVE,
        asset_code=report.asset_code,
        amount=report.amount,
        platform_account=LedgerAccount.CHAIN_SETTLEMENT,
        details=_build_details(report),
        external_ref=report.transaction_hash,
        is_dust=is_dust(uow, report.amount, report.asset_code),
    )
    record_pending_transaction(uow, transaction)
    uow.session.merge(
        Deposit(
            key=report.key,
            deposit_address_id=deposit_address.id,
            transaction_id=transaction.id,
            transaction_hash=report.transaction_hash,
            state=report.state,
        )
    )
    _apply_state(uow, transaction, report.state)


def _update_pending_deposit(uow: UnitOfWork, deposit: Deposit, report: ChainDeposit) -> None:
    transaction = uow.session.get_one(Transaction, deposit.transaction_id)
    details = _build_details(report)
    if transaction.details != details:
        transaction.details = details
        uow.publish_topics(transaction.user_id, Topic.TRANSACTIONS)
    if report.state is not DepositState.PENDING:
        deposit.state = report.state
        _apply_state(uow, transaction, report.state)


def _apply_state(uow: UnitOfWork, transaction: Transaction, state: DepositState) -> None:
    if state is DepositState.FINAL:
        complete_transaction(uow, transaction)
    elif state is DepositState.DROPPED:
        fail_credit(uow, transaction)
    if transaction.is_dust:
        return
    title, body = NOTIFICATIONS[state]
    notify_transaction(
        uow,
        transaction,
        title=title.format(name=ASSETS[transaction.asset_code].name),
        body=body.format(amount=format_amount(transaction.amount, transaction.asset_code)),
    )


def _build_details(report: ChainDeposit) -> ChainDetails:
    return ChainDetails(
        network=get_network(report.asset_code),
        address=report.address,
        confirmation_count=report.confirmation_count,
        required_confirmation_count=ASSETS[report.asset_code].deposit_confirmations,
    )


def _build_report(deposit: Deposit, transaction: Transaction) -> ChainDeposit:
    details = get_details(transaction, ChainDetails)
    return ChainDeposit(
        key=deposit.key,
        asset_code=transaction.asset_code,
        address=details.address,
        amount=transaction.amount,
        transaction_hash=deposit.transaction_hash,
        confirmation_count=details.confirmation_count or 0,
        state=deposit.state,
    )
