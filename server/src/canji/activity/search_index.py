"""Reads the trigram index of long histories, which triggers maintain on SQLite.

The index keeps outdated search texts and ignores the order of trigrams, so a match is only a
candidate: the page query still compares the text.
"""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import column, table
from sqlmodel import bindparam, col, func, select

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
# Has no row for a history that is not indexed.
CANDIDATE_COUNT_QUERY = select(
    select(func.count())
    .select_from(MATCHING_ENTRY_IDS.limit(MAX_CANDIDATE_COUNT + 1).subquery())
    .scalar_subquery()
).where(HISTORY.offset(MIN_INDEXED_HISTORY_LENGTH - 1).exists())


@dataclass(frozen=True)
class Candidates:
    count: int
    # The parameter of IS_CANDIDATE.
    index_terms: str


def find_candidates(uow: UnitOfWork, user_id: UUID, search_text: str) -> Candidates | None:
    """Return None if the index cannot narrow the search."""
    if len(search_text) < TRIGRAM_LENGTH or uow.session.get_bind().dialect.name != "sqlite":
        return None
    index_terms = " ".join(
        user_id.hex + search_text[start : start + TRIGRAM_LENGTH].encode().hex()
        for start in range(len(search_text) - TRIGRAM_LENGTH + 1)
    )
    parameters = {"user_id": user_id, "index_terms": index_terms}
    count = uow.session.connection().scalar(CANDIDATE_COUNT_QUERY, parameters)
    return None if count is None or count > MAX_CANDIDATE_COUNT else Candidates(count, index_terms)
