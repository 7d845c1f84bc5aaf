from contextlib import closing
from dataclasses import replace

from canji.core.database import IN_MEMORY_URL, Database
from tests.support.responses import get_error


def test_unmigrated_database_is_not_ready(client, environment):
    with closing(Database(IN_MEMORY_URL)) as database:
        client.app.state.dependencies = replace(environment.dependencies, database=database)

        assert get_error(client.get("/health")) == (503, "provider_unavailable")
