"""Pauses an asset whose shortfall is confirmed, and tells finance staff."""

import logging

from sqlmodel import col, select

from canji.accounts.outbox.service import queue_email
from canji.back_office.staff.models import StaffMember
from canji.back_office.staff.roles import StaffRole, has_access
from canji.back_office.treasury.holding_names import describe_difference
from canji.back_office.treasury.models import HoldingReading
from canji.core.assets import ASSETS, AssetCode
from canji.core.unit_of_work import UnitOfWork
from canji.money.assets.service import pause_asset_for_shortfall

logger = logging.getLogger(__name__)


def pause_for_shortfall(uow: UnitOfWork, reading: HoldingReading) -> None:
    """Log at every reading, but alert once for each pause."""
    logger.error("Shortfall: holding=%s difference=%s", reading.holding, f"{reading.difference:f}")
    if pause_asset_for_shortfall(uow, AssetCode(reading.holding.asset_code)):
        _queue_alerts(uow, reading)


def _queue_alerts(uow: UnitOfWork, reading: HoldingReading) -> None:
    asset_name = ASSETS[AssetCode(reading.holding.asset_code)].name
    subject = f"{asset_name} is paused for a shortfall"
    text = (
        f"{describe_difference(reading.holding, reading.difference)}\n\n"
        f"{asset_name} trades, transfers, investments and outgoing payments are paused until you "
        f"resolve it.\n\n{uow.settings.build_public_url('/admin/treasury')}"
    )
    for member in uow.session.exec(select(StaffMember).where(col(StaffMember.is_active))).all():
        if has_access(member.role, {StaffRole.FINANCE}):
            queue_email(uow, member.email, subject=subject, text=text)
