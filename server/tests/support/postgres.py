from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import NullPool, create_engine, make_url
from sqlmodel import SQLModel


@contextmanager
def create_temporary_database(server_url, template_name="template0"):
    """Yield the URL of a new database on the PostgreSQL server at server_url."""
    name = f"canji_test_{uuid4().hex}"
    engine = create_engine(server_url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        connection.exec_driver_sql(
            f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE {template_name}"
        )
        try:
            yield make_url(server_url).set(database=name).render_as_string(hide_password=False)
        finally:
            connection.exec_driver_sql(f"DROP DATABASE {name} WITH (FORCE)")


def read_all_rows(url):
    with create_engine(url, poolclass=NullPool).connect() as connection:
        return {
            table: connection.execute(table.select()).mappings().all()
            for table in SQLModel.metadata.tables.values()
        }


def restore_rows(engine, rows_by_table):
    """Replace the contents of every table with a result of read_all_rows."""
    with engine.begin() as connection:
        # Replica mode skips triggers, foreign key checks included.
        connection.exec_driver_sql("SET LOCAL session_replication_role = replica")
        connection.exec_driver_sql(";".join(f"DELETE FROM {table.name}" for table in rows_by_table))
        for table, rows in rows_by_table.items():
            if rows:
                connection.execute(table.insert(), rows)
