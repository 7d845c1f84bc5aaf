from decimal import Decimal
from uuid import UUID

from sqlmodel import select

from canji.core.errors import ApiError, ErrorCode
from canji.core.events import Topic
from canji.core.unit_of_work import UnitOfWork
from canji.money.nicknames.models import Nickname

MAX_NICKNAME_COUNT = 500
# These are the topics whose responses carry a nickname.
NICKNAME_TOPICS = (Topic.TRANSACTIONS, Topic.BANK_ACCOUNTS, Topic.INSTRUCTIONS)


def find_nickname(uow: UnitOfWork, user_id: UUID, counterparty_id: UUID | None) -> str | None:
    nickname = uow.session.get(Nickname, (user_id, counterparty_id)) if counterparty_id else None
    return nickname.text if nickname else None


def load_nicknames(uow: UnitOfWork, user_id: UUID) -> dict[UUID | None, str]:
    """Return every nickname of user_id by counterparty id."""
    query = select(Nickname.counterparty_id, Nickname.text).where(Nickname.user_id == user_id)
    return dict(uow.session.exec(query).all())


def set_nickname(uow: UnitOfWork, user_id: UUID, counterparty_id: UUID, text: str | None) -> None:
    """Call store_nickname unless the user has too many nicknames. Raises above_maximum."""
    nicknames = load_nicknames(uow, user_id)
    if text and counterparty_id not in nicknames and len(nicknames) >= MAX_NICKNAME_COUNT:
        raise ApiError(
            ErrorCode.ABOVE_MAXIMUM,
            f"user already has max_nickname_count={MAX_NICKNAME_COUNT}",
            field="nickname",
            limit=Decimal(MAX_NICKNAME_COUNT),
        )
    store_nickname(uow, user_id, counterparty_id, text)


def store_nickname(uow: UnitOfWork, user_id: UUID, counterparty_id: UUID, text: str | None) -> None:
    """Store a nickname of the locked user, or remove it if text is None."""
    nickname = uow.session.get(Nickname, (user_id, counterparty_id))
    if nickname and text:
        nickname.text = text
    elif nickname:
        uow.session.delete(nickname)
    elif text:
        uow.insert_row(Nickname(user_id=user_id, counterparty_id=counterparty_id, text=text))
    uow.publish_topics(user_id, *NICKNAME_TOPICS)
