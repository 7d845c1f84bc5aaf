from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select

from canji.accounts.consents.models import Consent
from canji.accounts.users.models import User
from canji.core.events import Topic
from canji.core.unit_of_work import UnitOfWork


def record_consent(uow: UnitOfWork, user: User) -> None:
    """Record that a locked or new user accepts the current terms. A repeat keeps the first time."""
    settings = uow.settings
    if uow.session.get(Consent, (user.id, settings.terms_version)) is None:
        uow.session.add(
            Consent(
                user_id=user.id,
                terms_version=settings.terms_version,
                terms_url=settings.terms_url,
                privacy_url=settings.privacy_url,
                accepted_at=uow.now,
            )
        )
    user.accepted_terms_version = settings.terms_version
    uow.publish_topics(user.id, Topic.PROFILE)


def list_consents(uow: UnitOfWork, user_id: UUID) -> Sequence[Consent]:
    """Return every consent of user_id, oldest first."""
    query = select(Consent).where(Consent.user_id == user_id).order_by(col(Consent.accepted_at))
    return uow.session.exec(query).all()
