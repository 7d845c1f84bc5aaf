"""A paused rail refuses new requests, and its accepted payments wait in the dispatcher."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.exc import IntegrityError
from sqlmodel import col, delete, select

from canji.core.assets import AssetCode
from canji.core.errors import ApiError, ErrorCode
from canji.core.events import Topic
from canji.core.unit_of_work import UnitOfWork
from canji.integrations.billers.protocol import BillCategory
from canji.money.assets.service import load_shortfall_times, require_no_shortfall
from canji.money.switches.models import RAIL_SWITCHES, ProductSwitch, RailPause, RailSwitch
from canji.money.transactions.details import BillDetails, ChainDetails, WithdrawalDetails
from canji.money.transactions.models import Transaction


@dataclass(frozen=True)
class Pauses:
    """When each current pause began."""

    rail_times: dict[RailSwitch, datetime]
    shortfall_times: dict[AssetCode, datetime]

    def is_payment_paused(self, transaction: Transaction) -> bool:
        return (
            transaction.asset_code in self.shortfall_times
            or _find_payment_switch(transaction) in self.rail_times
        )


def load_pauses(uow: UnitOfWork) -> Pauses:
    times = dict(uow.session.exec(select(RailPause.switch, RailPause.created_at)).all())
    rail_times = {switch: times[switch] for switch in RAIL_SWITCHES if switch in times}
    return Pauses(rail_times, load_shortfall_times(uow))


def is_rail_paused(uow: UnitOfWork, switch: RailSwitch) -> bool:
    return uow.session.get(RailPause, switch.value) is not None


def require_open_rail(uow: UnitOfWork, switch: RailSwitch) -> None:
    """Raises rail_paused, with switch as its reason."""
    if is_rail_paused(uow, switch):
        raise ApiError(ErrorCode.RAIL_PAUSED, f"switch={switch} is paused", reason=switch)


def require_unpaused_payment(uow: UnitOfWork, transaction: Transaction) -> None:
    """Raises asset_disabled and rail_paused."""
    require_no_shortfall(uow, transaction.asset_code)
    if switch := _find_payment_switch(transaction):
        require_open_rail(uow, switch)


def pause_rail(uow: UnitOfWork, switch: RailSwitch) -> None:
    """Raises state_conflict if switch is already paused."""
    try:
        uow.insert_row(RailPause(switch=switch.value, created_at=uow.now))
    except IntegrityError as error:
        raise ApiError(ErrorCode.STATE_CONFLICT, f"switch={switch} is already paused") from error
    _publish_change(uow)


def resume_rail(uow: UnitOfWork, switch: RailSwitch) -> None:
    """Raises state_conflict unless switch is paused."""
    result = uow.session.exec(delete(RailPause).where(col(RailPause.switch) == switch.value))
    if result.rowcount == 0:
        raise ApiError(ErrorCode.STATE_CONFLICT, f"switch={switch} is not paused")
    _publish_change(uow)


def _publish_change(uow: UnitOfWork) -> None:
    uow.publish_topics(None, Topic.PAUSES, Topic.FUNDING, Topic.ADDRESSES)


def _find_payment_switch(transaction: Transaction) -> RailSwitch | None:
    match transaction.details:
        case WithdrawalDetails():
            return ProductSwitch.WITHDRAWALS
        case BillDetails(category=category):
            return BillCategory(category)
        case ChainDetails(network=network):
            return network
        case _:
            return None
