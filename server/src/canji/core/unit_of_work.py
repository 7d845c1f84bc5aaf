from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import Insert
from sqlmodel import Session, SQLModel, insert

from canji.core.columns import ColumnQuery, ColumnRow
from canji.core.events import Topic
from canji.core.job_queue import JobName
from canji.core.settings import Settings


@dataclass
class UnitOfWork:
    """One database transaction and the hints to send after its commit. Services never commit."""

    session: Session
    settings: Settings
    now: datetime
    locked_user_ids: set[UUID] = field(default_factory=set)
    # The key of the money request being executed, under the id of the user who made it.
    idempotency_key_by_user_id: dict[UUID, UUID] = field(default_factory=dict)
    topics_by_user_id: dict[UUID | None, set[Topic]] = field(
        default_factory=lambda: defaultdict(set)
    )
    job_names: set[JobName] = field(default_factory=set)

    def insert_row(self, row: SQLModel) -> None:
        """Insert row now. Tables have no ORM relationships to order a parent before its child."""
        self.session.add(row)
        self.session.flush()

    def insert_columns(self, table: type[SQLModel], *rows: Mapping[str, object]) -> None:
        """Insert one or more rows that the caller does not need as ORM objects."""
        self.session.connection().execute(_build_insert(table), rows)

    def fetch_columns(self, query: ColumnQuery, **parameters: object) -> Sequence[ColumnRow]:
        """Run a query from select_columns. It bypasses the ORM, so it sees only flushed changes."""
        return self.session.connection().execute(query, parameters).all()

    def publish_topics(self, user_id: UUID | None, *topics: Topic) -> None:
        """After the commit, tell user_id (or every user, if None) that topics changed."""
        self.topics_by_user_id[user_id].update(topics)

    def enqueue_job(self, name: JobName) -> None:
        """After the commit, ask for the job to run."""
        self.job_names.add(name)


@cache
def _build_insert(table: type[SQLModel]) -> Insert:
    return insert(table)
