"""The `canji database` and `canji ethereum` commands."""

from collections.abc import Iterable, Iterator
from contextlib import closing, contextmanager
from pathlib import Path

import typer

from canji.automation.overview.restores import suspend_restored_instructions
from canji.coins.sends.restores import hold_unfinished_sends
from canji.core.clock import SystemClock
from canji.core.database import Database
from canji.core.settings import DatabaseSettings, load_settings
from canji.integrations.chains.ethereum.keys import HOT_WALLET_PATH, EthereumKeys, create_key_file
from canji.production.backups import BackupError, create_backup, get_sqlite_path, restore_backup

database_app = typer.Typer(no_args_is_help=True, help="Back up and restore the database.")
ethereum_app = typer.Typer(no_args_is_help=True, help="Manage the Ethereum wallet.")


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
    with closing(Database(load_settings(DatabaseSettings).database_url)) as database:
        suspend_restored_instructions(database)
        _print_held_sends(hold_unfinished_sends(database, SystemClock().get_time()))


@ethereum_app.command("create-key")
def create_signing_key(key_path: Path) -> None:
    """Write a new signing key to a file, and print its public settings."""
    with _exit_on_error():
        create_key_file(key_path)
    keys = EthereumKeys.load_signing_key(key_path)
    typer.echo(f"ETHEREUM_XPUB={keys.xpub}")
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
