import shutil
import sqlite3
from contextlib import closing

import pytest
from sqlmodel import select, update
from typer.testing import CliRunner

from canji.accounts.users.models import User
from canji.automation.overview.listing import get_overview
from canji.coins.deposits.addresses import assign_deposit_address
from canji.coins.deposits.models import DepositAddress
from canji.core.assets import AssetCode, Network
from canji.money.ledger.models import Balance
from canji.money.ledger.service import get_available_amount
from canji.production.commands import database_app
from tests.support.automation import create_schedule
from tests.support.coins import get_deposit_address, send_coins
from tests.support.dumps import load_sqlite_dump
from tests.support.environment import create_test_environment

RESTORED_URL = "sqlite:///restored.sqlite3"


@pytest.fixture
def database_url(sqlite_template_path, tmp_path):
    """SQLite, also when the suite runs on PostgreSQL."""
    return f"sqlite:///{shutil.copy(sqlite_template_path, tmp_path)}"


@pytest.fixture(autouse=True)
def change_directory(tmp_path, monkeypatch):
    monkeypatch.chdir(tmp_path)


def run_command(command, database_url):
    environment = {"DATABASE_URL": database_url}
    return CliRunner().invoke(database_app, [command, "backup.sqlite3"], env=environment)


def test_restore_recovers_balance_from_backup_of_open_database(database_url, create_customer):
    customer = create_customer(NGN="5000")

    run_command("backup", database_url)
    result = run_command("restore", RESTORED_URL)

    assert result.output == "Restored backup.sqlite3.\n"
    with (
        closing(create_test_environment(RESTORED_URL)) as restored,
        restored.dependencies.begin_read() as uow,
    ):
        assert get_available_amount(uow, customer.id, AssetCode.NGN) == 5000


def test_restored_instruction_waits_for_approval(database_url, create_customer):
    customer = create_customer()
    create_schedule(customer)
    run_command("backup", database_url)

    run_command("restore", RESTORED_URL)

    with (
        closing(create_test_environment(RESTORED_URL)) as restored,
        restored.dependencies.begin_read() as uow,
    ):
        overview = get_overview(uow, uow.session.get_one(User, customer.id), limit=1)
    assert overview.schedules[0].block_reason == "approval_required"


def test_restore_skips_address_indexes_issued_after_backup(database_url, create_customer):
    customer = create_customer()
    get_deposit_address(customer, "BTC")
    run_command("backup", database_url)

    run_command("restore", RESTORED_URL)

    with closing(create_test_environment(RESTORED_URL)) as restored:
        assign_deposit_address(restored.dependencies, customer.id, Network.ETHEREUM)
        with restored.dependencies.begin_read() as uow:
            assert sorted(uow.session.exec(select(DepositAddress.id))) == [1, 1_000_002]


def test_restored_send_is_not_broadcast(database_url, create_customer):
    send_coins(create_customer(ETH="1"))
    run_command("backup", database_url)

    run_command("restore", RESTORED_URL)

    with closing(create_test_environment(RESTORED_URL)) as restored:
        restored.run_due_jobs()
        assert restored.rails["chains"].list_operations() == []


def test_restore_holds_sends_in_backup_of_earlier_release(tmp_path):
    load_sqlite_dump(tmp_path / "backup.sqlite3", "1.0.0")

    result = run_command("restore", RESTORED_URL)

    assert (result.exit_code, result.output.count("Held send CJ-")) == (0, 2)


def test_restore_refuses_backup_of_later_release(database_url, tmp_path):
    run_command("backup", database_url)
    with closing(sqlite3.connect("backup.sqlite3")) as connection, connection:
        connection.execute("UPDATE alembic_version SET version_num = '9999'")

    result = run_command("restore", RESTORED_URL)

    assert "cannot be migrated" in result.output
    assert not (tmp_path / "restored.sqlite3").exists()


@pytest.mark.parametrize("file_name", ["restored.sqlite3", "restored.sqlite3-wal"])
def test_restore_refuses_to_replace_files(database_url, tmp_path, file_name):
    run_command("backup", database_url)
    (tmp_path / file_name).write_text("newer data")

    result = run_command("restore", RESTORED_URL)

    assert (result.exit_code, result.output) == (1, f"path={file_name} already exists\n")


def test_restore_refuses_inconsistent_ledger(database_url, create_customer, tmp_path):
    create_customer(NGN="5000")
    run_command("backup", database_url)
    with (
        closing(create_test_environment("sqlite:///backup.sqlite3")) as backup,
        backup.dependencies.begin_write() as uow,
    ):
        uow.session.exec(update(Balance).values(locked=Balance.available))

    result = run_command("restore", RESTORED_URL)

    assert "fails the ledger check" in result.output
    assert not (tmp_path / "restored.sqlite3").exists()


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [("", "is not a Canji database"), ("not SQLite" * 100, "file is not a database")],
    ids=["empty", "text"],
)
def test_restore_refuses_other_file(tmp_path, content, expected_message):
    (tmp_path / "backup.sqlite3").write_text(content)

    result = run_command("restore", RESTORED_URL)

    assert expected_message in result.output
    assert not (tmp_path / "restored.sqlite3").exists()


def test_backup_refuses_missing_database():
    result = run_command("backup", "sqlite:///missing.sqlite3")

    assert (result.exit_code, result.output) == (1, "path=missing.sqlite3 is not a file\n")
