from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select

from canji.accounts.contact_changes.models import ContactKind, FormerContact
from canji.accounts.outbox.service import queue_email, queue_sms
from canji.accounts.users.models import User
from canji.core.unit_of_work import UnitOfWork


def archive_email(uow: UnitOfWork, user: User) -> None:
    """Record the address that user is about to lose, if there is one, and send it a notice."""
    if user.email is None:
        return
    _insert_contact(uow, user, ContactKind.EMAIL, user.email, was_verified=user.email_verified)
    queue_email(
        uow,
        user.email,
        subject="This address was removed from a Canji account",
        text=_build_notice(uow, "e-mail address"),
    )


def archive_phone(uow: UnitOfWork, user: User) -> None:
    """Record the number that user is about to lose, and send it a notice."""
    _insert_contact(uow, user, ContactKind.PHONE, user.phone, was_verified=user.phone_verified)
    queue_sms(uow, user.phone, text=_build_notice(uow, "number"))


def list_former_contacts(uow: UnitOfWork, user_id: UUID) -> Sequence[FormerContact]:
    """Return the replaced contacts of user_id, newest first."""
    query = select(FormerContact).where(FormerContact.user_id == user_id)
    return uow.session.exec(query.order_by(col(FormerContact.id).desc())).all()


def find_user_ids_by_former_contact(uow: UnitOfWork, value: str, *, limit: int) -> Sequence[UUID]:
    """value is a whole lower-case address or an E.164 number."""
    query = select(FormerContact.user_id).where(FormerContact.value == value)
    return uow.session.exec(query.distinct().limit(limit)).all()


def _insert_contact(
    uow: UnitOfWork, user: User, kind: ContactKind, value: str, *, was_verified: bool
) -> None:
    uow.session.add(
        FormerContact(
            user_id=user.id, kind=kind, value=value, was_verified=was_verified, replaced_at=uow.now
        )
    )


def _build_notice(uow: UnitOfWork, contact_name: str) -> str:
    """The notice omits the new contact, because a thief or a stranger may read it."""
    return (
        f"This {contact_name} was just removed from a Canji account. If the account is yours and "
        f"you did not ask for this, write to {uow.settings.support_email} now."
    )
