"""A customer's legal name, and the index of its words that staff search."""

import re
import unicodedata
from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, func, select

from canji.accounts.users.models import LegalNameWord, User
from canji.core.unit_of_work import UnitOfWork

# The Hausa hooked letters have no Unicode decomposition.
PLAIN_LETTER_BY_HOOKED_LETTER = str.maketrans("ɓɗƙƴ", "bdky")
# The pattern matches combining accents and apostrophes.
IGNORED_CHARACTER_PATTERN = re.compile("[\u0300-\u036f'\u2019\u02bc]")


def set_legal_name(uow: UnitOfWork, user: User, legal_name: str) -> None:
    """Name a user who has no legal name yet."""
    user.legal_name = legal_name
    uow.session.add_all(
        LegalNameWord(word=word, user_id=user.id) for word in split_name_words(legal_name)
    )


def find_user_ids_by_name(uow: UnitOfWork, text: str, *, limit: int) -> Sequence[UUID]:
    """Return the newest users whose legal name has every word of text, in any order."""
    words = split_name_words(text)
    user_id = col(LegalNameWord.user_id)
    return uow.session.exec(
        select(user_id)
        .where(col(LegalNameWord.word).in_(words))
        .group_by(user_id)
        .having(func.count() == len(words))
        .order_by(user_id.desc())
        .limit(limit)
    ).all()


def split_name_words(name: str) -> set[str]:
    """Return the words of name in lower case and without accents."""
    text = unicodedata.normalize("NFKD", name).casefold().translate(PLAIN_LETTER_BY_HOOKED_LETTER)
    return set(re.findall(r"\w+", IGNORED_CHARACTER_PATTERN.sub("", text)))
