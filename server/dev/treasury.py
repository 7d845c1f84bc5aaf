"""The operator's own funds, in the ledger and at the fakes."""

from collections.abc import Iterable
from decimal import Decimal

from sqlmodel import select

from canji.back_office.treasury.comparison import Comparison, compare_balances
from canji.back_office.treasury.expectations import load_expectations
from canji.back_office.treasury.jobs import refresh_inventory
from canji.back_office.treasury.models import MovementKind, TreasuryMovement
from canji.back_office.treasury.movements import list_opened_holdings, record_movement
from canji.back_office.treasury.provider_balances import (
    fetch_balance_batches,
)
from canji.coins.sends.handler import build_payment
from canji.core.assets import ASSETS, AssetCode, Network
from canji.core.job_queue import JobName
from canji.core.money import ZERO
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import Dependencies
from canji.money.inventory.service import get_inventory
from canji.money.ledger.holdings import (
    BANK_HOLDING,
    BILLER_HOLDING,
    HOLDING_ACCOUNTS,
    PAYPAL_HOLDING,
    list_provider_holdings,
)
from canji.money.ledger.models import AccountKey
from canji.money.ledger.totals import load_totals, lock_checkpoint
from canji.money.operations.models import DispatchState, Operation
from canji.money.transactions.models import Transaction
from dev.environment import DevEnvironment
from dev.fakes.balance import FakeBalance
from dev.fakes.rail import DEBITED_STATUSES, RailName
from dev.fakes.state_store import Collection

PROVIDER_HOLDINGS = list_provider_holdings(Network)
# Each holding of an asset gets enough for at least 19 trades of the largest size.
CAPITAL_BY_ASSET = {
    "NGN": 2_000_000_000,
    "USD": 1_000_000,
    "BTC": 20,
    "ETH": 500,
    "USDT": 1_000_000,
    "DASH": 25_000,
    "LTC": 10_000,
    "BNB": 50,
    "TRX": 100_000,
}


def list_asset_holdings(asset_code: AssetCode) -> list[AccountKey]:
    """The first is the one that a simulated deposit arrives in by default."""
    holdings = [holding for holding in PROVIDER_HOLDINGS if holding.asset_code is asset_code]
    return sorted(holdings, key=lambda key: key.network is not ASSETS[asset_code].default_network)


def get_fake_balance(environment: DevEnvironment, holding: AccountKey) -> FakeBalance:
    if holding.network:
        return environment.chain_gateway.get_balance(holding.network, holding.asset_code)
    return {
        BANK_HOLDING: environment.bank_rail.balance,
        BILLER_HOLDING: environment.biller.balance,
        PAYPAL_HOLDING: environment.paypal_gateway.balance,
    }[holding]


def record_capital(
    dependencies: Dependencies, kind: MovementKind, holdings: Iterable[AccountKey]
) -> None:
    """Post ample capital to the ledger alone."""
    with dependencies.begin_write() as uow:
        for holding in holdings:
            movement = TreasuryMovement(
                kind=kind,
                destination=holding,
                destination_amount=Decimal(CAPITAL_BY_ASSET[holding.asset_code]),
                note="Founders’ capital",
            )
            record_movement(uow, movement)
    refresh_inventory(dependencies)


def add_capital_to_fakes(environment: DevEnvironment) -> None:
    """Give the fakes what one call of record_capital posts."""
    for holding in PROVIDER_HOLDINGS:
        amount = Decimal(CAPITAL_BY_ASSET[holding.asset_code])
        get_fake_balance(environment, holding).add_amount(amount)


def open_treasury(environment: DevEnvironment) -> None:
    """Open each new holding with ample capital, and start its fake's books at the ledger's figure.

    That happens once for a database and its fakes. Afterwards the two change independently.
    """
    dependencies = environment.dependencies
    with dependencies.begin_read() as uow:
        opened_holdings = list_opened_holdings(uow)
    new_holdings = [holding for holding in PROVIDER_HOLDINGS if holding not in opened_holdings]
    record_capital(dependencies, MovementKind.OPENING_BALANCE, new_holdings)

    opened_books = Collection(environment.store, "opened_books", bool)
    with dependencies.begin_snapshot() as uow:
        expectations = load_expectations(uow, dict.fromkeys(PROVIDER_HOLDINGS, uow.now))
    for holding, expectation in expectations.items():
        if holding in new_holdings or not opened_books.find_value(str(holding)):
            balance = get_fake_balance(environment, holding)
            balance.add_amount(expectation.minimum - balance.get_amount())
            _adopt_submitted_payments(environment, holding)
            opened_books.set_value(str(holding), True)
    dependencies.job_queue.enqueue_job(JobName.RECONCILE_HOLDINGS)


def set_inventory(environment: DevEnvironment, asset_code: AssetCode, amount: Decimal) -> None:
    """Move capital in or out, at the fakes and in the ledger, until amount is left to sell."""
    refresh_inventory(environment.dependencies)
    with environment.dependencies.begin_write() as uow:
        lock_checkpoint(uow)
        change = amount - get_inventory(uow, asset_code)
        changes = _distribute_change(uow, asset_code, change)
        for holding, holding_change in changes.items():
            record_movement(uow, _build_capital_movement(holding, holding_change))
    for holding in changes.keys() & PROVIDER_HOLDINGS:
        get_fake_balance(environment, holding).add_amount(changes[holding])


def _adopt_submitted_payments(environment: DevEnvironment, holding: AccountKey) -> None:
    """Let the fake debit the payments that were submitted before it kept books."""
    query = select(Transaction, Operation).join(Operation)
    with environment.dependencies.begin_read() as uow:
        rows = uow.session.exec(query.where(Operation.state == DispatchState.SUBMITTED)).all()
    for payment, operation in rows:
        if AccountKey(payment.platform_account, payment.asset_code, payment.network) != holding:
            continue
        if payment.network:
            send = build_payment(uow.settings, payment)
            environment.chain_gateway.sign_send(reference=payment.reference, payment=send)
        elif not any(
            item.reference == payment.reference and item.status in DEBITED_STATUSES
            for item in environment.rails[RailName(operation.rail)].list_operations()
        ):
            get_fake_balance(environment, holding).add_amount(payment.amount)


def _distribute_change(
    uow: UnitOfWork, asset_code: AssetCode, change: Decimal
) -> dict[AccountKey, Decimal]:
    """Withdraw from each holding what the operator put there first, so that deposits stay."""
    holdings = list_asset_holdings(asset_code)
    if change > 0:
        return {holdings[0]: change}
    totals = load_totals(uow.session)
    # Cold storage is the only holding without a provider.
    holdings += [
        key
        for key in totals
        if key.asset_code is asset_code and key.account in HOLDING_ACCOUNTS and key not in holdings
    ]
    movements = uow.session.exec(select(TreasuryMovement)).all()
    limits = [(key, min(_sum_movements(movements, key), -totals[key])) for key in holdings[::-1]]
    limits += [(key, -totals[key]) for key in holdings]

    changes = dict.fromkeys(holdings, ZERO)
    for holding, limit in limits:
        remaining_amount = sum(changes.values()) - change
        changes[holding] -= max(min(remaining_amount, limit + changes[holding]), ZERO)
    return {holding: amount for holding, amount in changes.items() if amount}


def _sum_movements(movements: Iterable[TreasuryMovement], holding: AccountKey) -> Decimal:
    total = ZERO
    for movement in movements:
        if movement.destination == holding:
            total += movement.destination_amount
        if movement.source == holding:
            total -= movement.source_amount
    return total


def _build_capital_movement(holding: AccountKey, change: Decimal) -> TreasuryMovement:
    note = "Set in the simulator"
    if change > 0:
        return TreasuryMovement(
            kind=MovementKind.CAPITAL_IN, destination=holding, destination_amount=change, note=note
        )
    return TreasuryMovement(
        kind=MovementKind.CAPITAL_OUT, source=holding, source_amount=-change, note=note
    )


def compare_holdings(dependencies: Dependencies) -> dict[AccountKey, Comparison]:
    """Read the providers now. The holdings of one that does not answer are omitted."""
    comparisons: dict[AccountKey, Comparison] = {}
    for balances in fetch_balance_batches(dependencies):
        comparisons |= compare_balances(dependencies, balances)
    return comparisons
