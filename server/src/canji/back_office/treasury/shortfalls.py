"""Pauses an asset whose shortfall is confirmed, and tells finance staff."""

import asyncio
import logging

from sqlmodel import col, select

from canji.back_office.staff.models import StaffMember
from canji.back_office.staff.roles import StaffRole, has_access
from canji.back_office.treasury.holding_names import describe_difference
from canji.back_office.treasury.models import HoldingReading
from canji.core.assets import ASSETS, AssetCode
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import Dependencies
from canji.integrations.provider import ProviderError
from canji.money.assets.service import pause_asset_for_shortfall

logger = logging.getLogger(__name__)


def pause_for_shortfall(uow: UnitOfWork, reading: HoldingReading) -> None:
    """Log at every reading, but alert once for each pause."""
    logger.error("Shortfall: holding=%s difference=%s", reading.holding, f"{reading.difference:f}")
    if pause_asset_for_shortfall(uow, AssetCode(reading.holding.asset_code)):
        reading.is_alert_due = True


def send_due_alerts(dependencies: Dependencies) -> None:
    """An alert that reaches nobody stays due, so the next reading sends it again."""
    with dependencies.begin_read() as uow:
        readings = uow.session.exec(select(HoldingReading).where(HoldingReading.is_alert_due)).all()
    for reading in readings:
        deliveries = [
            _send_alert(dependencies, reading, address)
            for address in _list_finance_addresses(dependencies)
        ]
        if any(deliveries):
            with dependencies.begin_write() as uow:
                uow.session.get_one(HoldingReading, (reading.holding,)).is_alert_due = False


def _list_finance_addresses(dependencies: Dependencies) -> list[str]:
    with dependencies.begin_read() as uow:
        staff = uow.session.exec(select(StaffMember).where(col(StaffMember.is_active)))
        return [member.email for member in staff if has_access(member.role, {StaffRole.FINANCE})]


def _send_alert(dependencies: Dependencies, reading: HoldingReading, address: str) -> bool:
    asset_name = ASSETS[AssetCode(reading.holding.asset_code)].name
    text = (
        f"{describe_difference(reading.holding, reading.difference)}\n\n"
        f"{asset_name} trades, transfers, investments and outgoing payments are paused until you "
        f"resolve it.\n\n{dependencies.settings.public_url}/admin/treasury"
    )
    subject = f"{asset_name} is paused for a shortfall"
    try:
        asyncio.run(
            dependencies.email_sender.send_email(address=address, subject=subject, text=text)
        )
    except ProviderError as error:
        logger.warning("Alert was not sent: holding=%s error=%s", reading.holding, error)
        return False
    return True
