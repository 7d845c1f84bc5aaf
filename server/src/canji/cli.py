"""The `canji` command. It reads the same settings as the server."""

import asyncio
from collections.abc import Iterator
from contextlib import closing, contextmanager
from typing import Annotated

import typer
from pydantic import TypeAdapter

from canji.back_office.audit.models import AuditAction
from canji.back_office.audit.service import describe_staff_member, record_audit_entry
from canji.back_office.staff.credentials import StaffCredentials, create_credentials, derive_totp
from canji.back_office.staff.models import StaffMember
from canji.back_office.staff.roles import StaffRole
from canji.back_office.staff.service import (
    change_staff_role,
    create_staff_member,
    disable_staff_member,
    reset_staff_member,
)
from canji.core.clock import SystemClock
from canji.core.contacts import Email
from canji.core.database import Database
from canji.core.errors import ApiError
from canji.core.hashing import SecretHasher
from canji.core.schemas import Label
from canji.core.settings import Settings, load_settings
from canji.core.unit_of_work import UnitOfWork
from canji.production.commands import database_app, ethereum_app, serve_metrics, tron_app

app = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False)
staff_app = typer.Typer(no_args_is_help=True, help="Manage the accounts of the admin console.")
app.add_typer(staff_app, name="staff")
app.add_typer(database_app, name="database")
app.add_typer(ethereum_app, name="ethereum")
app.add_typer(tron_app, name="tron")
app.command("metrics")(serve_metrics)


def parse_email(text: str) -> str:
    return TypeAdapter[str](Email).validate_python(text)


def parse_name(text: str) -> str:
    return TypeAdapter[str](Label).validate_python(text)


EmailArgument = Annotated[str, typer.Argument(parser=parse_email, metavar="EMAIL")]
NameOption = Annotated[str, typer.Option(parser=parse_name, metavar="NAME", prompt=True)]


@staff_app.command("create")
def create_account(
    email: EmailArgument, name: NameOption, role: Annotated[StaffRole, typer.Option(prompt=True)]
) -> None:
    """Create an account and print the key for its authenticator app."""
    password = _prompt_for_password()
    with _begin_write() as uow:
        hasher = SecretHasher(uow.settings.hash_secret)
        credentials = asyncio.run(create_credentials(hasher, password))
        member = create_staff_member(
            uow, email=email, name=name, role=role, credentials=credentials
        )
        _audit_command(uow, AuditAction.CREATE_STAFF, member)
    _print_totp_key(hasher, email, credentials)


@staff_app.command("reset")
def reset_account(email: EmailArgument) -> None:
    """Replace an account's password and authenticator key, sign it out and enable it."""
    password = _prompt_for_password()
    with _begin_write() as uow:
        hasher = SecretHasher(uow.settings.hash_secret)
        credentials = asyncio.run(create_credentials(hasher, password))
        member = reset_staff_member(uow, email=email, credentials=credentials)
        _audit_command(uow, AuditAction.RESET_STAFF, member)
    _print_totp_key(hasher, email, credentials)


@staff_app.command("disable")
def disable_account(email: EmailArgument) -> None:
    """Sign an account out everywhere and stop it from signing in."""
    with _begin_write() as uow:
        _audit_command(uow, AuditAction.DISABLE_STAFF, disable_staff_member(uow, email))
    typer.echo(f"Disabled {email}.")


@staff_app.command("set-role")
def set_role(email: EmailArgument, role: StaffRole) -> None:
    """Change an account's role without a second approver."""
    with _begin_write() as uow:
        member = change_staff_role(uow, email=email, role=role)
        _audit_command(uow, AuditAction.CHANGE_ROLE, member)
    typer.echo(f"{email} now has the {role} role.")


def _audit_command(uow: UnitOfWork, action: AuditAction, member: StaffMember) -> None:
    subject = describe_staff_member(member)
    record_audit_entry(uow, staff_member_id=None, action=action, subject=subject)


@contextmanager
def _begin_write() -> Iterator[UnitOfWork]:
    """Yield a write transaction. An error becomes a message and exit code 1."""
    settings = load_settings(Settings)
    try:
        with (
            closing(Database(settings.database_url)) as database,
            database.open_write_session() as session,
        ):
            yield UnitOfWork(session, settings, SystemClock().get_time())
    except ApiError as error:
        typer.echo(error.message, err=True)
        raise typer.Exit(1) from error


def _prompt_for_password() -> str:
    # A prompt instead of an option keeps the password out of the shell history.
    password: str = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
    return password


def _print_totp_key(hasher: SecretHasher, email: str, credentials: StaffCredentials) -> None:
    totp = derive_totp(hasher, credentials.totp_seed)
    typer.echo(f"Add this key to an authenticator app: {totp.secret}")
    typer.echo(totp.provisioning_uri(email))
