import asyncio

from canji.back_office.staff.credentials import create_credentials, derive_totp
from canji.back_office.staff.models import StaffMember
from canji.back_office.staff.roles import StaffRole
from canji.back_office.staff.service import create_staff_member, find_staff_member
from dev.environment import DevEnvironment
from dev.logins import ADMIN_NAME_BY_EMAIL, STAFF_PASSWORD


def create_staff_login(
    environment: DevEnvironment, *, email: str, name: str, role: StaffRole
) -> StaffMember:
    dependencies = environment.dependencies
    credentials = asyncio.run(create_credentials(dependencies.secret_hasher, STAFF_PASSWORD))
    with dependencies.begin_write() as uow:
        return create_staff_member(uow, email=email, name=name, role=role, credentials=credentials)


def ensure_admin_logins(environment: DevEnvironment) -> None:
    """Create each printed admin login that the database lacks."""
    for email, name in ADMIN_NAME_BY_EMAIL.items():
        with environment.dependencies.begin_read() as uow:
            is_missing = find_staff_member(uow, email) is None
        if is_missing:
            create_staff_login(environment, email=email, name=name, role=StaffRole.ADMIN)


def find_totp_code(environment: DevEnvironment, email: str) -> str | None:
    """Return what the staff member's authenticator app would show on the server's clock."""
    dependencies = environment.dependencies
    with dependencies.begin_read() as uow:
        staff_member = find_staff_member(uow, email)
    if staff_member is None:
        return None
    return derive_totp(dependencies.secret_hasher, staff_member.totp_seed).at(uow.now)
