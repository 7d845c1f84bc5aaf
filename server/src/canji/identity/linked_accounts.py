from uuid import UUID

from sqlmodel import select

from canji.core.unit_of_work import UnitOfWork
from canji.identity.models import IdentityRecord


def list_linked_user_ids(uow: UnitOfWork, user_id: UUID) -> list[UUID]:
    """Return user_id and the ids of the deleted accounts that had the same BVN or NIN."""
    record = uow.session.get(IdentityRecord, user_id)
    if record is None:
        return [user_id]
    has_same_number = IdentityRecord.id_number_digest == record.id_number_digest
    return list(uow.session.exec(select(IdentityRecord.user_id).where(has_same_number)))
