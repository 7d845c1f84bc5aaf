from contextlib import closing
from datetime import timedelta

from canji.core.assets import AssetCode
from canji.money.inventory.service import get_inventory
from dev.environment import DevEnvironment
from dev.seed.runner import seed_database
from dev.settings import create_dev_settings
from dev.treasury import open_treasury
from tests.support.dumps import load_sqlite_dump
from tests.support.environment import FrozenClock, migrate_url
from tests.support.treasury import list_differences, list_paused_assets


def start_environment(directory):
    """Open the files in directory as the dev entry does."""
    database_url = f"sqlite:///{directory / 'canji.sqlite3'}"
    migrate_url(database_url)
    environment = DevEnvironment(
        create_dev_settings(database_url),
        state_path=str(directory / "fakes.sqlite3"),
        base_clock=FrozenClock(),
        memory_cost_kib=8,
    )
    return closing(environment)


def assert_treasury_matches_after_two_readings(environment):
    for _ in range(2):
        environment.advance_clock(timedelta(minutes=5))
    assert list_paused_assets(environment) == []
    assert list_differences(environment.dependencies) == {}


def test_restart_after_seed_and_clock_move_pauses_nothing(tmp_path):
    with start_environment(tmp_path) as environment:
        seed_database(environment)
        environment.advance_clock(timedelta(days=100))
        bank_balance = environment.bank_rail.fetch_balance()

    with start_environment(tmp_path) as environment:
        open_treasury(environment)

        assert environment.bank_rail.fetch_balance() == bank_balance
        assert_treasury_matches_after_two_readings(environment)


def test_database_of_earlier_release_gets_matching_capital(tmp_path):
    load_sqlite_dump(tmp_path / "canji.sqlite3", "1.1.0")

    with start_environment(tmp_path) as environment:
        open_treasury(environment)

        assert_treasury_matches_after_two_readings(environment)
        with environment.dependencies.begin_read() as uow:
            assert get_inventory(uow, AssetCode.LTC) == 10_000
