from collections import defaultdict
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlmodel import Session, SQLModel

from canji.core.events import Topic
from canji.core.job_queue import JobName
from canji.core.settings import Settings


@dataclass
class UnitOfWork:
    """One database transaction, with the events and job requests to send after its commit."""

    session: Session
    settings: Settings
    now: datetime
    locked_user_ids: set[UUID] = field(default_factory=set)
    # This holds the key of the money request being executed, under the id of the user who made it.
    idempotency_key_by_user_id: dict[UUID, UUID] = field(default_factory=dict)
    # requesting_user_id is the user whose money request this is. It is None in a job.
    requesting_user_id: UUID | None = None
    topics_by_user_id: dict[UUID | None, set[Topic]] = field(
        default_factory=lambda: defaultdict(set)
    )
    job_names: set[JobName] = field(default_factory=set)

    def insert_row(self, row: SQLModel) -> None:
        """Insert row now. Tables have no ORM relationships to order a parent before its child."""
        self.session.add(row)
        self.session.flush()

    def publish_topics(self, user_id: UUID | None, *topics: Topic) -> None:
        """After the commit, tell user_id (or every user, if None) that topics changed."""
        self.topics_by_user_id[user_id].update(topics)

    def enqueue_job(self, name: JobName) -> None:
        """After the commit, ask for the job to run."""
        self.job_names.add(name)
