from pathlib import Path

from alembic import command
from alembic.config import Config

from canji.core.database import Database

SERVER_DIRECTORY = Path(__file__).parent.parent


def migrate_database(database: Database) -> None:
    """Apply the migrations through database's own engine, which an in-memory database needs."""
    config = Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database": database})
    command.upgrade(config, "head")
