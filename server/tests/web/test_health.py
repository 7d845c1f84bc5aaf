from contextlib import closing
from dataclasses import replace
from datetime import timedelta
from unittest.mock import patch

import pytest
from sqlalchemy import text
from sqlalchemy.exc import OperationalError

from canji.core import storage_monitor
from canji.core.database import IN_MEMORY_URL, Database
from canji.reporting.health import HealthCheck
from tests.support.responses import get_error


def test_unmigrated_database_is_not_ready(client, environment):
    with closing(Database(IN_MEMORY_URL)) as database:
        client.app.state.dependencies = replace(environment.dependencies, database=database)

        assert get_error(client.get("/health")) == (503, "provider_unavailable")


@pytest.fixture
def database(client, environment):
    """It has one connection, so a PRAGMA applies to every session."""
    with closing(Database(IN_MEMORY_URL)) as database:
        HealthCheck.__table__.create(database.engine)
        execute_sql(database, "INSERT INTO health_checks (id) VALUES (1)")
        client.app.state.dependencies = replace(environment.dependencies, database=database)
        yield database


def execute_sql(database, statement):
    with database.engine.begin() as connection:
        connection.execute(text(statement))


def test_read_only_database_is_not_ready(client, environment, database):
    assert client.get("/health").status_code == 200
    execute_sql(database, "PRAGMA query_only=ON")
    environment.clock.advance_time(timedelta(seconds=1))

    assert get_error(client.get("/health")) == (503, "provider_unavailable")


def test_full_disk_is_reported_although_a_small_write_fits(client, database):
    execute_sql(database, "PRAGMA max_page_count=2")
    with pytest.raises(OperationalError, match="disk is full"):
        execute_sql(database, "CREATE TABLE payments (id)")

    assert get_error(client.get("/health")) == (503, "provider_unavailable")
    with patch.object(storage_monitor, "FAILURE_RETENTION_SECONDS", 0):
        assert client.get("/health").status_code == 200


def test_checks_within_a_second_write_once(client, environment):
    database = environment.dependencies.database
    with patch.object(database, "open_write_session", wraps=database.open_write_session) as mock:
        statuses = [client.get("/health").status_code for _ in range(3)]

    assert (statuses, mock.call_count) == ([200, 200, 200], 1)
