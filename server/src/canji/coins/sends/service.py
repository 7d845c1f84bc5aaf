from decimal import Decimal

from sqlmodel import col, func, select

from canji.accounts.users.models import User
from canji.coins.deposits.destinations import Destination
from canji.core.amount_bounds import enforce_minimum
from canji.core.assets import AssetCode
from canji.core.clock import get_lagos_date, get_lagos_day_start
from canji.core.errors import ApiError, ErrorCode
from canji.core.money import validate_precision
from canji.core.unit_of_work import UnitOfWork
from canji.money.assets.networks import get_offered_network
from canji.money.ledger.models import LedgerAccount
from canji.money.nicknames.counterparty_ids import derive_address_id
from canji.money.operations.models import Rail
from canji.money.operations.risk import calculate_usd_value
from canji.money.operations.service import start_operation
from canji.money.transactions.details import ChainDetails
from canji.money.transactions.models import Transaction, TransactionStatus, TransactionType
from canji.products.transfers.service import create_transfer

MAX_DAILY_SEND_COUNT = 10


def create_send(
    uow: UnitOfWork, user: User, *, asset_code: AssetCode, amount: Decimal, destination: Destination
) -> Transaction:
    """Pay an address: on its chain, or as a transfer if another, locked customer owns it.

    Raises asset_disabled, network_unavailable, validation_failed, below_minimum,
    send_count_exceeded, insufficient_funds and whatever create_transfer raises.
    """
    asset = get_offered_network(uow, asset_code, destination.network)
    amount = validate_precision(amount, asset_code)
    enforce_minimum(amount, asset.minimum_send, asset_code)
    if destination.recipient_id is not None:
        return create_transfer(
            uow,
            user,
            recipient_id=destination.recipient_id,
            asset_code=asset_code,
            amount=amount,
            deposit_address=destination.address,
            network=asset.network,
        )

    _enforce_daily_send_count(uow, user)
    transaction = Transaction(
        user_id=user.id,
        type=TransactionType.SEND,
        asset_code=asset_code,
        amount=amount,
        platform_account=LedgerAccount.CHAIN_SETTLEMENT,
        counterparty=destination.address,
        counterparty_id=derive_address_id(user.id, asset_code, asset.network, destination.address),
        details=ChainDetails(network=asset.network, address=destination.address),
        send_value_usd=calculate_usd_value(uow, amount, asset_code),
    )
    start_operation(uow, user, transaction, Rail.CHAINS)
    return transaction


def _enforce_daily_send_count(uow: UnitOfWork, user: User) -> None:
    send_count = uow.session.exec(
        select(func.count()).where(
            Transaction.user_id == user.id,
            Transaction.type == TransactionType.SEND,
            Transaction.created_at >= get_lagos_day_start(get_lagos_date(uow.now)),
            Transaction.platform_account == LedgerAccount.CHAIN_SETTLEMENT,
            col(Transaction.status) != TransactionStatus.REVERSED,
        )
    ).one()
    if send_count >= MAX_DAILY_SEND_COUNT:
        raise ApiError(
            ErrorCode.SEND_COUNT_EXCEEDED,
            f"send_count={send_count} has reached max_daily_send_count={MAX_DAILY_SEND_COUNT}",
        )
