from itertools import islice
from uuid import UUID

from canji.core.failure_isolation import isolate_failure
from canji.dependencies import Dependencies
from canji.reporting.performance.snapshots import (
    advance_change_times,
    append_snapshots,
    list_changed_user_ids,
    load_backlog,
)

# SQLite has one writer, so payments wait for each batch.
BATCH_SIZE = 1_000


def snapshot_positions(dependencies: Dependencies) -> None:
    with dependencies.begin_read() as uow:
        user_ids = list_changed_user_ids(uow)

    for user_id in user_ids:
        with isolate_failure(f"user_id={user_id}"):
            _snapshot_user_positions(dependencies, user_id)


def _snapshot_user_positions(dependencies: Dependencies, user_id: UUID) -> None:
    with dependencies.begin_snapshot() as uow:
        backlog = load_backlog(uow, user_id)

    snapshots, last_entry_id = backlog.derive_snapshots(), backlog.last_entry_id
    while True:
        batch = list(islice(snapshots, BATCH_SIZE))
        with dependencies.begin_write() as uow:
            if not append_snapshots(uow, user_id, batch, after_entry_id=last_entry_id):
                return
            last_entry_id = batch[-1].entry_id if batch else last_entry_id
            if len(batch) < BATCH_SIZE:
                advance_change_times(uow, user_id, last_entry_id=last_entry_id)
                return
