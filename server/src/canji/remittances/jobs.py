import logging

from sqlmodel import col, select

from canji.dependencies import Dependencies
from canji.remittances.models import RemittanceTransfer
from canji.remittances.service import release_remittance

logger = logging.getLogger(__name__)


def release_held_remittances(dependencies: Dependencies) -> None:
    """Credit each transfer whose hold has ended."""
    held_until = col(RemittanceTransfer.held_until)
    with dependencies.begin_read() as uow:
        query = select(RemittanceTransfer.id).where(held_until <= uow.now).order_by(held_until)
        transfer_ids = uow.session.exec(query).all()

    for transfer_id in transfer_ids:
        try:
            with dependencies.begin_write() as uow:
                release_remittance(uow, transfer_id=transfer_id)
        except Exception:
            logger.exception("Release failed: transfer_id=%s", transfer_id)
