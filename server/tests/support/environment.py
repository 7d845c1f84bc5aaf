from contextlib import closing
from datetime import UTC, datetime

from canji.back_office.treasury.models import MovementKind
from canji.core.database import Database
from dev.environment import DevEnvironment
from dev.schema import migrate_database
from dev.settings import create_dev_settings
from dev.treasury import PROVIDER_HOLDINGS, record_capital

# START_TIME is 10:00 in Lagos.
START_TIME = datetime(2027, 1, 8, 9, 0, tzinfo=UTC)


class FrozenClock:
    def get_time(self):
        return START_TIME


def create_test_environment(database_url, database=None):
    settings = create_dev_settings(database_url)
    return DevEnvironment(settings, database=database, base_clock=FrozenClock(), memory_cost_kib=8)


def migrate_url(database_url):
    with closing(Database(database_url)) as database:
        migrate_database(database)


def record_test_capital(database_url):
    """Post ample inventory. No opening balance is recorded, so no difference pauses an asset."""
    with closing(create_test_environment(database_url)) as environment:
        record_capital(environment.dependencies, MovementKind.CAPITAL_IN, PROVIDER_HOLDINGS)
