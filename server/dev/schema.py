from pathlib import Path

from alembic import command
from alembic.config import Config

from canji.core.database import Database

SERVER_DIRECTORY = Path(__file__).parent.parent


def create_alembic_config(database: Database) -> Config:
    """Run Alembic through database's own engine, which an in-memory database needs."""
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database": database})


def migrate_database(database: Database) -> None:
    command.upgrade(create_alembic_config(database), "head")
