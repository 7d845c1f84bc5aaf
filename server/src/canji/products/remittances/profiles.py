"""A user's receive handle and conversion preference."""

from uuid import UUID

from sqlmodel import select

from canji.accounts.users.service import lock_user
from canji.core.identifiers import generate_reference, parse_reference
from canji.core.settings import Settings
from canji.core.unit_of_work import UnitOfWork
from canji.products.remittances.models import RemittanceProfile

HANDLE_GROUP_LENGTHS = (4, 4)


def get_or_create_profile(uow: UnitOfWork, user_id: UUID) -> RemittanceProfile:
    """Lock user_id and return their profile, with a new handle the first time. Raises not_found."""
    lock_user(uow, user_id)
    profile = uow.session.get(RemittanceProfile, user_id)
    if profile is None:
        profile = RemittanceProfile(user_id=user_id, handle=_generate_unused_handle(uow))
        uow.insert_row(profile)
    return profile


def find_profile_by_handle(uow: UnitOfWork, text: str) -> RemittanceProfile | None:
    """Match text to a handle without regard to case, spaces or hyphens."""
    handle = parse_reference(text, HANDLE_GROUP_LENGTHS)
    if handle is None:
        return None
    query = select(RemittanceProfile).where(RemittanceProfile.handle == handle)
    return uow.session.exec(query).first()


def get_pay_url(settings: Settings, handle: str) -> str:
    return f"{settings.public_url.rstrip('/')}/pay/{handle}"


def _generate_unused_handle(uow: UnitOfWork) -> str:
    while True:
        handle = generate_reference(HANDLE_GROUP_LENGTHS)
        if find_profile_by_handle(uow, handle) is None:
            return handle
