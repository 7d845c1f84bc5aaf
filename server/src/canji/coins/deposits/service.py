"""Turns the deposits that the chain reports into transactions."""

from sqlmodel import select

from canji.accounts.users.service import lock_user
from canji.coins.deposits.addresses import find_deposit_address
from canji.coins.deposits.dust import is_dust
from canji.coins.deposits.models import Deposit, DepositAddress
from canji.coins.deposits.sweeps import request_sweep
from canji.core.assets import ASSETS, Network
from canji.core.events import Topic
from canji.core.job_queue import JobName
from canji.core.money import format_amount
from canji.core.networks import ASSET_NETWORKS
from canji.core.unit_of_work import UnitOfWork
from canji.integrations.chains.protocol import ChainDeposit, DepositState
from canji.money.ledger.models import LedgerAccount
from canji.money.suspense.models import SuspenseItem, SuspenseReason
from canji.money.suspense.service import post_suspense_item
from canji.money.transactions.details import ChainDetails
from canji.money.transactions.models import Transaction, TransactionType, get_details
from canji.money.transactions.service import (
    complete_transaction,
    fail_credit,
    notify_transaction,
    record_pending_transaction,
)

# Each state has the title and body of its notification.
NOTIFICATIONS = {
    DepositState.PENDING: ("{name} on its way", "We’ll add {amount} once the network confirms it."),
    DepositState.FINAL: ("{name} received", "{amount} is now in your wallet."),
    DepositState.DROPPED: (
        "{name} didn’t arrive",
        "The network dropped a deposit of {amount}. Ask the sender to check their wallet.",
    ),
    DepositState.FROZEN: (
        "{name} deposit frozen",
        "{name} has frozen your deposit address, so we can’t add {amount} to your wallet. "
        "Don’t use this address again, and contact support.",
    ),
}


def record_deposit(uow: UnitOfWork, report: ChainDeposit) -> None:
    """Apply one report of a deposit. However often it is reported, it is credited once."""
    deposit_address = find_deposit_address(uow, report.network, report.address)
    # Address poisoning uses token transfers of zero.
    if deposit_address is None or report.amount == 0:
        return
    lock_user(uow, deposit_address.user_id)
    deposit = uow.session.get(Deposit, report.key)

    if deposit is not None and deposit.state.is_final:
        return
    if deposit is not None and deposit.state is DepositState.PENDING:
        _update_pending_deposit(uow, deposit, report)
    elif report.state is not DepositState.DROPPED:
        _open_deposit(uow, deposit_address, report)
    if report.state.is_final:
        request_sweep(uow, deposit_address.id, report.network)


def list_pending_deposits(uow: UnitOfWork, network: Network) -> list[ChainDeposit]:
    rows = uow.session.exec(
        select(Deposit, Transaction)
        .select_from(Deposit)
        .join(Transaction)
        .where(Deposit.state == DepositState.PENDING)
    )
    return [
        _build_report(deposit, transaction)
        for deposit, transaction in rows
        if transaction.network is network
    ]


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
        uow.enqueue_job(JobName.RUN_CASH_OUTS)
    elif state is DepositState.DROPPED:
        fail_credit(uow, transaction)
    elif state is DepositState.FROZEN:
        _suspend_deposit(uow, transaction)
    if transaction.is_dust:
        return
    name = ASSETS[transaction.asset_code].name
    amount = format_amount(transaction.amount, transaction.asset_code)
    title, body = (text.format(name=name, amount=amount) for text in NOTIFICATIONS[state])
    notify_transaction(uow, transaction, title=title, body=body)


def _suspend_deposit(uow: UnitOfWork, transaction: Transaction) -> None:
    fail_credit(uow, transaction)
    uow.publish_topics(transaction.user_id, Topic.ADDRESSES)
    item = SuspenseItem(
        reason=SuspenseReason.BLACKLISTED_ADDRESS,
        user_id=transaction.user_id,
        transaction_id=transaction.id,
        asset_code=transaction.asset_code,
        amount=transaction.amount,
        created_at=uow.now,
    )
    post_suspense_item(uow, item, transaction.platform_account, transaction.network)


def _build_details(report: ChainDeposit) -> ChainDetails:
    asset = ASSET_NETWORKS[report.asset_code, report.network]
    return ChainDetails(
        network=report.network,
        address=report.address,
        confirmation_count=report.confirmation_count,
        required_confirmation_count=asset.deposit_confirmations,
        is_frozen=report.state is DepositState.FROZEN,
    )


def _build_report(deposit: Deposit, transaction: Transaction) -> ChainDeposit:
    details = get_details(transaction, ChainDetails)
    return ChainDeposit(
        key=deposit.key,
        asset_code=transaction.asset_code,
        network=details.network,
        address=details.address,
        amount=transaction.amount,
        transaction_hash=deposit.transaction_hash,
        confirmation_count=details.confirmation_count or 0,
        state=deposit.state,
    )
