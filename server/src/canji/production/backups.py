"""Backs up and restores the SQLite database."""

import sqlite3
from collections.abc import Iterator, Sequence
from contextlib import closing, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.util import CommandError
from sqlalchemy import make_url
from sqlalchemy.exc import DatabaseError
from sqlmodel import Session

from canji.automation.overview.restores import suspend_restored_instructions
from canji.back_office.reconciliation.ledger_check import check_ledger
from canji.coins.sends.restores import hold_unfinished_sends
from canji.core.clock import SystemClock
from canji.core.database import Database

ALEMBIC_CONFIG_PATH = Path(__file__).parents[3] / "alembic.ini"
# More deposit addresses than can have been issued between a backup and its restore.
SKIPPED_ADDRESS_INDEX_COUNT = 1_000_000


class BackupError(Exception):
    """A backup or a restore was refused. No file was changed."""


def get_sqlite_path(database_url: str) -> Path:
    """Raises BackupError unless database_url names a SQLite file."""
    url = make_url(database_url)
    if url.get_backend_name() != "sqlite" or not url.database:
        raise BackupError("DATABASE_URL does not name a SQLite file")
    return Path(url.database)


def create_backup(database_path: Path, backup_path: Path) -> None:
    """Copy one committed state of a database that may be in use. Raises BackupError."""
    with _stage_file(backup_path) as staged_path:
        _copy_database(database_path, staged_path)


def restore_backup(backup_path: Path, database_path: Path) -> Sequence[str]:
    """Create the database, migrated, from a backup whose ledger is consistent. Raises BackupError.

    Returns the references of the sends that it held, which may have been paid since the backup.
    """
    with _stage_file(database_path) as staged_path:
        _copy_database(backup_path, staged_path)
        try:
            with closing(Database(f"sqlite:///{staged_path}")) as database:
                _migrate_backup(database, backup_path)
                with database.open_snapshot_session() as session:
                    violations = check_ledger(session)
                if violations:
                    raise BackupError(f"path={backup_path} fails the ledger check: {violations[0]}")
                with database.open_write_session() as session:
                    _skip_address_indexes(session)
                    suspend_restored_instructions(session)
                    return hold_unfinished_sends(session, SystemClock().get_time())
        except DatabaseError as error:
            raise BackupError(f"path={backup_path} is not a Canji database: {error.orig}") from None


@contextmanager
def _stage_file(target_path: Path) -> Iterator[Path]:
    """Yield a temporary path that becomes target_path on success, so no partial file remains."""
    # SQLite would replay a leftover write-ahead log into the new file.
    for path in (target_path, Path(f"{target_path}-wal")):
        if path.exists():
            raise BackupError(f"path={path} already exists")
    with TemporaryDirectory(dir=target_path.parent) as directory:
        staged_path = Path(directory, "staged.sqlite3")
        staged_path.touch(mode=0o600)
        yield staged_path
        staged_path.rename(target_path)


def _copy_database(source_path: Path, target_path: Path) -> None:
    if not source_path.is_file():
        raise BackupError(f"path={source_path} is not a file")
    with (
        closing(sqlite3.connect(source_path)) as source,
        closing(sqlite3.connect(target_path)) as target,
    ):
        try:
            source.backup(target)
            [result] = target.execute("PRAGMA integrity_check").fetchone()
        except sqlite3.DatabaseError as error:
            result = str(error)
    if result != "ok":
        raise BackupError(f"path={source_path} cannot be copied: {result}")


def _migrate_backup(database: Database, backup_path: Path) -> None:
    """Upgrade database, the staged copy of backup_path, to this release's schema."""
    with database.open_snapshot_session() as session:
        revision = MigrationContext.configure(session.connection()).get_current_revision()
    if revision is None:
        raise BackupError(f"path={backup_path} is not a Canji database: it has no revision")
    try:
        command.upgrade(Config(ALEMBIC_CONFIG_PATH, attributes={"database": database}), "head")
    except CommandError as error:
        raise BackupError(f"path={backup_path} cannot be migrated: {error}") from None


def _skip_address_indexes(session: Session) -> None:
    """Keep an Ethereum address that was issued after the backup from going to a second customer."""
    connection = session.connection()
    connection.exec_driver_sql("DELETE FROM sqlite_sequence WHERE name = 'deposit_addresses'")
    connection.exec_driver_sql(
        "INSERT INTO sqlite_sequence "
        "SELECT 'deposit_addresses', coalesce(max(id), 0) + ? FROM deposit_addresses",
        (SKIPPED_ADDRESS_INDEX_COUNT,),
    )
