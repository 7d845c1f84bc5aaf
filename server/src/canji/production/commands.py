"""The `canji database`, `canji ethereum`, `canji tron` and `canji metrics` commands."""

from collections.abc import Iterable, Iterator
from contextlib import closing, contextmanager
from pathlib import Path
from typing import Annotated

import typer
from prometheus_client import start_http_server

from canji.automation.overview.restores import suspend_restored_instructions
from canji.coins.sends.restores import hold_unfinished_sends
from canji.core.clock import SystemClock
from canji.core.database import Database
from canji.core.settings import DatabaseSettings, load_settings
from canji.integrations.chains.ethereum.keys import EthereumKeys
from canji.integrations.chains.keys import HOT_WALLET_PATH, AccountKeys
from canji.integrations.chains.tron.keys import TronKeys
from canji.production.backups import BackupError, create_backup, get_sqlite_path, restore_backup
from canji.production.metrics_exporter import create_registry
from canji.production.structured_logging import configure_logging

database_app = typer.Typer(no_args_is_help=True, help="Back up and restore the database.")
ethereum_app = typer.Typer(no_args_is_help=True, help="Manage the Ethereum wallet.")
tron_app = typer.Typer(no_args_is_help=True, help="Manage the Tron wallet.")


@database_app.command("backup")
def back_up_database(backup_path: Path) -> None:
    """Copy the database to a new file. The server can keep running."""
    with _exit_on_error():
        create_backup(_get_database_path(), backup_path)
    typer.echo(f"Wrote {backup_path}.")


@database_app.command("restore")
def restore_database(backup_path: Path) -> None:
    """Create the database from a backup. Stop every process and move the old files away first."""
    with _exit_on_error():
        held_references = restore_backup(backup_path, _get_database_path())
    typer.echo(f"Restored {backup_path}.")
    _print_held_sends(held_references)


@database_app.command("hold-sends")
def hold_sends() -> None:
    """Hold sends and standing instructions after restoring PostgreSQL. Stop every process first."""
    with (
        closing(Database(load_settings(DatabaseSettings).database_url)) as database,
        database.open_write_session() as session,
    ):
        suspend_restored_instructions(session)
        held_references = hold_unfinished_sends(session, SystemClock().get_time())
    _print_held_sends(held_references)


@ethereum_app.command("create-key")
def create_ethereum_key(key_path: Path) -> None:
    """Write a new key for Ethereum and BNB Smart Chain, and print its public settings."""
    _create_signing_key(EthereumKeys, key_path, "ETHEREUM_XPUB")


@tron_app.command("create-key")
def create_tron_key(key_path: Path) -> None:
    """Write a new key for Tron, and print its public settings."""
    _create_signing_key(TronKeys, key_path, "TRON_XPUB")


def serve_metrics(
    metrics_directory: Annotated[
        Path, typer.Option(envvar="PROMETHEUS_MULTIPROC_DIR", exists=True, file_okay=False)
    ],
    host: str = "127.0.0.1",
    port: int = 9464,
) -> None:
    """Serve Prometheus metrics for the API processes and workers on this host."""
    configure_logging()
    with closing(Database(load_settings(DatabaseSettings).database_url)) as database:
        registry = create_registry(database, SystemClock(), metrics_directory)
        _server, thread = start_http_server(port, host, registry)
        thread.join()


def _create_signing_key(keys_class: type[AccountKeys], key_path: Path, setting_name: str) -> None:
    with _exit_on_error():
        keys = keys_class.create_key_file(key_path)
    typer.echo(f"{setting_name}={keys.xpub}")
    typer.echo(f"Hot wallet: {keys.derive_address(HOT_WALLET_PATH)}")


def _print_held_sends(references: Iterable[str]) -> None:
    for reference in references:
        typer.echo(f"Held send {reference}, which may have been paid. Decide it under Flagged.")


def _get_database_path() -> Path:
    return get_sqlite_path(load_settings(DatabaseSettings).database_url)


@contextmanager
def _exit_on_error() -> Iterator[None]:
    try:
        yield
    except (BackupError, OSError) as error:
        raise SystemExit(str(error)) from None
