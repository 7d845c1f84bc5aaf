"""Loads the databases that each release wrote. Each of their tables has rows.

A release's dump is the previous one, upgraded, with another customer's payments added.
"""

import sqlite3
from contextlib import closing
from pathlib import Path

from sqlalchemy import NullPool, create_engine

DUMP_DIRECTORY = Path(__file__).parent.parent / "upgrades" / "dumps"
RELEASES = ["1.0.0", "1.1.0"]


def load_sqlite_dump(database_path, release):
    script = (DUMP_DIRECTORY / f"{release}.sqlite.sql").read_text(encoding="utf-8")
    with closing(sqlite3.connect(database_path)) as connection:
        connection.executescript(script)


def load_postgres_dump(database_url, release):
    script = (DUMP_DIRECTORY / f"{release}.postgresql.sql").read_text(encoding="utf-8")
    with create_engine(database_url, poolclass=NullPool).begin() as connection:
        connection.exec_driver_sql(script, execution_options={"no_parameters": True})
