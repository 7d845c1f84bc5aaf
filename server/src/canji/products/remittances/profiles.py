"""A user's receive handle and conversion preference."""

import re
from uuid import UUID

from sqlmodel import select

from canji.accounts.users.service import lock_user
from canji.core.identifiers import generate_reference, parse_reference
from canji.core.settings import Settings
from canji.core.unit_of_work import UnitOfWork
from canji.products.remittances.models import RemittanceProfile

HANDLE_GROUP_LENGTHS = (4, 4)
EMBEDDED_HANDLE_PATTERN = re.compile(r"\bCJ-\w{4}-\w{4}(?![\w-])", re.IGNORECASE)


def get_or_create_profile(uow: UnitOfWork, user_id: UUID) -> RemittanceProfile:
    """Lock user_id and return their profile, with a new handle the first time. Raises not_found."""
    lock_user(uow, user_id)
    profile = uow.session.get(RemittanceProfile, user_id)
    if profile is None:
        profile = RemittanceProfile(user_id=user_id, handle=_generate_unused_handle(uow))
        uow.insert_row(profile)
    return profile


def find_profile_by_handle(uow: UnitOfWork, text: str) -> RemittanceProfile | None:
    """Match a handle, or a link or message with one, without regard to case, spaces or hyphens."""
    embedded_handles = set(EMBEDDED_HANDLE_PATTERN.findall(text.upper()))
    if len(embedded_handles) == 1:
        text = embedded_handles.pop()
    handle = parse_reference(text, HANDLE_GROUP_LENGTHS)
    if handle is None:
        return None
    query = select(RemittanceProfile).where(RemittanceProfile.handle == handle)
    return uow.session.exec(query).first()


def get_pay_url(settings: Settings, handle: str) -> str:
    return settings.build_public_url(f"/pay/{handle}")


def _generate_unused_handle(uow: UnitOfWork) -> str:
    while True:
        handle = generate_reference(HANDLE_GROUP_LENGTHS)
        if find_profile_by_handle(uow, handle) is None:
            return handle
