"""Loads the databases that release 1.0.0 wrote. Each of their tables has rows."""

import sqlite3
from contextlib import closing
from pathlib import Path

from sqlalchemy import NullPool, create_engine

DUMP_DIRECTORY = Path(__file__).parent.parent / "upgrades" / "dumps"


def load_sqlite_dump(database_path):
    script = (DUMP_DIRECTORY / "1.0.0.sqlite.sql").read_text(encoding="utf-8")
    with closing(sqlite3.connect(database_path)) as connection:
        connection.executescript(script)


def load_postgres_dump(database_url):
    script = (DUMP_DIRECTORY / "1.0.0.postgresql.sql").read_text(encoding="utf-8")
    with create_engine(database_url, poolclass=NullPool).begin() as connection:
        connection.exec_driver_sql(script, execution_options={"no_parameters": True})
