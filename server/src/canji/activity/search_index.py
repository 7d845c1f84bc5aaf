"""Reads the trigram index of long histories, which triggers maintain on SQLite.

The index keeps outdated search texts and ignores the order of trigrams, so a match is only a
candidate: the page query still compares the text.
"""

from uuid import UUID

from sqlalchemy import column, literal, table
from sqlmodel import bindparam, col, select

from canji.core.unit_of_work import UnitOfWork
from canji.transactions.models import Transaction

# Both are fixed by the triggers.
TRIGRAM_LENGTH = 3
MIN_INDEXED_HISTORY_LENGTH = 1_000
# With more matches than this, reading the history in order fills a page sooner.
MAX_CANDIDATE_COUNT = 500

# The name of each table of the index starts with this.
SEARCH_INDEX_NAME = "search_index"
TERMS = table(SEARCH_INDEX_NAME, column("rowid"))
ENTRIES = table("search_index_entries", column("id"), column("created_at"))

MATCHING_ENTRY_IDS = select(TERMS.c.rowid).where(
    column(SEARCH_INDEX_NAME).match(bindparam("index_terms"))
)
# By created_at, because the index of each filter can seek to it in page order.
IS_CANDIDATE = col(Transaction.created_at).in_(
    select(ENTRIES.c.created_at).where(ENTRIES.c.id.in_(MATCHING_ENTRY_IDS))
)
HISTORY = select(Transaction.user_id).where(Transaction.user_id == bindparam("user_id"))
CAN_NARROW_QUERY = select(literal(True)).where(
    HISTORY.offset(MIN_INDEXED_HISTORY_LENGTH - 1).exists(),
    ~MATCHING_ENTRY_IDS.offset(MAX_CANDIDATE_COUNT).exists(),
)


def find_index_terms(uow: UnitOfWork, user_id: UUID, search_text: str) -> str | None:
    """Return the index_terms of IS_CANDIDATE, or None if the index cannot narrow the search."""
    if len(search_text) < TRIGRAM_LENGTH or uow.session.get_bind().dialect.name != "sqlite":
        return None
    index_terms = " ".join(
        user_id.hex + search_text[start : start + TRIGRAM_LENGTH].encode().hex()
        for start in range(len(search_text) - TRIGRAM_LENGTH + 1)
    )
    parameters = {"user_id": user_id, "index_terms": index_terms}
    return index_terms if uow.session.connection().scalar(CAN_NARROW_QUERY, parameters) else None
