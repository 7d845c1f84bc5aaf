from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import Enum, TypeDecorator
from sqlmodel import SQLModel

import canji.app
import canji.schedule  # noqa: F401 - The routes and jobs import every table into the metadata.
from canji.core.database import Database
from canji.core.postgres import WRITE_TIMEOUTS
from canji.core.settings import DatabaseSettings, load_settings


def render_item(kind: str, item: object, _context: AutogenContext) -> str | Literal[False]:
    """Render a column type as its SQL type, so that a migration imports no product code."""
    if kind == "type" and isinstance(item, TypeDecorator):
        return f"sa.{item.impl!r}"
    if kind == "type" and isinstance(item, Enum):
        return f"sa.String(length={item.length})"
    return False


database = context.config.attributes.get("database") or Database(
    load_settings(DatabaseSettings).database_url
)
# Outside a write session, SQLite commits each schema change, even if its migration then fails.
with database.open_write_session() as session:
    if not database.is_sqlite:
        # Building an index or filling a column can take minutes.
        for name in WRITE_TIMEOUTS:
            session.connection().exec_driver_sql(f"SET LOCAL {name} = 0")
    context.configure(
        session.connection(),
        target_metadata=SQLModel.metadata,
        render_as_batch=True,
        render_item=render_item,
    )
    context.run_migrations()
