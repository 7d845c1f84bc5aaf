"""A trader and borrower, and the operator's movements, which fill the Treasury page."""

from decimal import Decimal
from functools import partial
from uuid import UUID

from canji.accounts.users.service import lock_user
from canji.back_office.treasury.models import MovementKind, TreasuryMovement
from canji.back_office.treasury.movements import record_movement
from canji.core.assets import AssetCode, Network
from canji.money.ledger.models import AccountKey, LedgerAccount
from canji.products.loans.applications import approve_loan, create_application
from canji.products.trades.models import TradeType
from dev.customers import create_customer
from dev.deposits import simulate_deposit
from dev.environment import DevEnvironment
from dev.seed.steps import SeedStep
from dev.seed.trades import execute_trade
from dev.treasury import get_fake_balance

# Other steps have the same ages, so these add no run of the jobs.
USDT_SALES_BY_DAYS_AGO = {
    12.2: "900",
    11.2: "1400",
    8.9: "1150",
    6.2: "1800",
    5: "1300",
    4: "2100",
    2.7: "2450",
    2: "1900",
    0.9: "2800",
}


def list_steps(environment: DevEnvironment, _user_id: UUID) -> list[SeedStep]:
    user_id = create_customer(
        environment, kyc_tier=2, email="halima.sani@example.com", legal_name="Halima Sani"
    ).id
    return [
        SeedStep(20.3, partial(_move_to_cold_storage, environment)),
        SeedStep(
            13.2, partial(simulate_deposit, environment, user_id, AssetCode.USDT, Decimal(16_000))
        ),
        *(
            SeedStep(days_ago, partial(_sell_tether, environment, user_id, amount))
            for days_ago, amount in USDT_SALES_BY_DAYS_AGO.items()
        ),
        SeedStep(6.3, partial(_disburse_loan, environment, user_id)),
    ]


def _sell_tether(environment: DevEnvironment, user_id: UUID, amount: str) -> None:
    execute_trade(environment, user_id, TradeType.SELL, amount, AssetCode.USDT, AssetCode.NGN)


def _disburse_loan(environment: DevEnvironment, user_id: UUID) -> None:
    with environment.dependencies.begin_write() as uow:
        user = lock_user(uow, user_id)
        loan = create_application(uow, user, principal_ngn=Decimal(50_000), tenor_days=90)
        approve_loan(uow, loan.id)


def _move_to_cold_storage(environment: DevEnvironment) -> None:
    node = AccountKey(LedgerAccount.CHAIN_SETTLEMENT, AssetCode.BTC, Network.BITCOIN)
    movement = TreasuryMovement(
        kind=MovementKind.TRANSFER,
        source=node,
        source_amount=Decimal("5.0000141"),
        destination=AccountKey(LedgerAccount.COLD_STORAGE, AssetCode.BTC),
        destination_amount=Decimal(5),
        note="Monthly move to the vault",
    )
    with environment.dependencies.begin_write() as uow:
        record_movement(uow, movement)
    get_fake_balance(environment, node).add_amount(-movement.source_amount)
