"""Predicts whether a hot wallet can pay a send. A wrong prediction only leaves the send waiting."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal

from sqlmodel import col, or_, select

from canji.coins.sends.models import SigningResult
from canji.coins.wallets.balances import load_hot_wallet
from canji.core.assets import Network
from canji.core.errors import ApiError, ErrorCode
from canji.core.money import ZERO
from canji.core.networks import NETWORKS, AssetNetwork
from canji.core.unit_of_work import UnitOfWork
from canji.money.assets.networks import list_offered_networks
from canji.money.operations.models import DispatchState, Operation
from canji.money.switches.service import load_pauses
from canji.money.transactions.models import Transaction


@dataclass(frozen=True)
class SendAvailability:
    is_funded: bool
    # These are the other networks that can pay. The list is empty if is_funded.
    alternative_networks: list[Network]

    @property
    def can_send(self) -> bool:
        """A customer's own coins are never refused outright: with no alternative, a send waits."""
        return not self.alternative_networks

    @property
    def is_delayed(self) -> bool:
        return self.can_send and not self.is_funded


def get_send_availability(
    uow: UnitOfWork, asset: AssetNetwork, amount: Decimal, *, is_transfer: bool
) -> SendAvailability:
    """is_transfer is whether the address is another customer's, which needs no hot wallet."""
    if is_transfer or _can_pay(uow, asset, amount):
        return SendAvailability(is_funded=True, alternative_networks=[])
    excluded_networks = {asset.network, *load_pauses(uow).rail_times}
    alternatives = [
        other.network
        for other in list_offered_networks(uow, asset.asset_code)
        if other.network not in excluded_networks
        and amount >= other.minimum_send
        and _can_pay(uow, other, amount)
    ]
    return SendAvailability(is_funded=False, alternative_networks=alternatives)


def require_payable_network(
    uow: UnitOfWork, asset: AssetNetwork, amount: Decimal, *, is_transfer: bool
) -> None:
    """Raises network_unavailable, with the networks that can pay amount."""
    availability = get_send_availability(uow, asset, amount, is_transfer=is_transfer)
    if not availability.can_send:
        raise ApiError(
            ErrorCode.NETWORK_UNAVAILABLE,
            f"hot wallet of network={asset.network} cannot pay amount={amount:f}",
            asset_code=asset.asset_code,
            networks=availability.alternative_networks,
        )


def _can_pay(uow: UnitOfWork, asset: AssetNetwork, amount: Decimal) -> bool:
    balances = load_hot_wallet(uow, asset.network)
    if not balances:
        return False
    definition = NETWORKS[asset.network]
    remainders = {code: balance.amount for code, balance in balances.items()}
    remainders[definition.fee_asset_code] -= definition.send_fee_reserve
    remainders[asset.asset_code] -= amount + _sum_unpaid_sends(
        uow, asset, balances[asset.asset_code].read_at
    )
    return min(remainders.values()) >= 0


def _sum_unpaid_sends(uow: UnitOfWork, asset: AssetNetwork, read_at: datetime) -> Decimal:
    """Sum the sends on their way that a balance read at read_at does not reflect."""
    query = (
        select(col(Transaction.amount))
        .join(Operation)
        .outerjoin(SigningResult)
        .where(
            col(Operation.state).in_([DispatchState.QUEUED, DispatchState.SUBMITTED]),
            Operation.network == asset.network,
            Transaction.asset_code == asset.asset_code,
            or_(col(SigningResult.id).is_(None), SigningResult.created_at >= read_at),
        )
    )
    return sum(uow.session.exec(query), ZERO)
