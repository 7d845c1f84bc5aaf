from uuid import UUID

from sqlmodel import col, select

from canji.accounts.users.legal_names import split_name_words
from canji.accounts.users.models import User
from canji.core.unit_of_work import UnitOfWork
from canji.integrations.identity.protocol import IdNumberType
from canji.money.identity.models import IdentityRecord


def list_linked_user_ids(uow: UnitOfWork, user_id: UUID) -> list[UUID]:
    """Return user_id and the ids of the deleted accounts that had the same BVN or NIN."""
    record = uow.session.get(IdentityRecord, user_id)
    if record is None:
        return [user_id]
    has_same_number = IdentityRecord.id_number_digest == record.id_number_digest
    return list(uow.session.exec(select(IdentityRecord.user_id).where(has_same_number)))


def list_matching_user_ids(uow: UnitOfWork, user_id: UUID) -> list[UUID]:
    """Return the accounts that the same person probably verified with their other kind of number.

    No provider links a BVN to a NIN, so records match if their dates of birth are equal and one
    legal name has every word of the other.
    """
    record = uow.session.get(IdentityRecord, user_id)
    if record is None:
        return []
    own_words = split_name_words(uow.session.get_one(User, user_id).legal_name or "")
    candidates = uow.session.exec(
        select(User.id, col(User.legal_name))
        .join(IdentityRecord)
        .where(
            IdentityRecord.date_of_birth == record.date_of_birth,
            col(IdentityRecord.id_type).in_(set(IdNumberType) - {record.id_type}),
        )
    )
    return [
        candidate_id
        for candidate_id, legal_name in candidates
        if (words := split_name_words(legal_name or "")) <= own_words or own_words <= words
    ]
