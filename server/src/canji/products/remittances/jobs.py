from sqlmodel import col, select

from canji.core.failure_isolation import isolate_failure
from canji.dependencies import Dependencies
from canji.products.remittances.models import RemittanceTransfer
from canji.products.remittances.service import lock_transfer, release_remittance


def release_held_remittances(dependencies: Dependencies) -> None:
    """Credit each transfer whose hold has ended."""
    held_until = col(RemittanceTransfer.held_until)
    with dependencies.begin_read() as uow:
        query = select(RemittanceTransfer.id).where(held_until <= uow.now).order_by(held_until)
        transfer_ids = uow.session.exec(query).all()

    for transfer_id in transfer_ids:
        with isolate_failure(f"transfer_id={transfer_id}"), dependencies.begin_write() as uow:
            # Staff, a reversal or another worker can end the hold first.
            if lock_transfer(uow, transfer_id).held_until is not None:
                release_remittance(uow, transfer_id=transfer_id)
