import secrets

from fastapi import APIRouter

from canji.back_office.staff.roles import StaffRole
from canji.core.contacts import Email
from canji.core.schemas import ApiModel
from dev.environment import AppEnvironment
from dev.logins import STAFF_EMAIL, STAFF_PASSWORD
from dev.staff import create_staff_login, find_totp_code

router = APIRouter(prefix="/staff")

NAME_BY_ROLE = {
    StaffRole.SUPPORT: "Blessing Etim",
    StaffRole.COMPLIANCE: "Aisha Lawal",
    StaffRole.FINANCE: "Uche Nnamdi",
    StaffRole.ADMIN: "Yetunde Balogun",
}


class StaffLoginResponse(ApiModel):
    email: str
    password: str
    code: str | None


@router.post("")
def create_login(
    environment: AppEnvironment, role: StaffRole = StaffRole.ADMIN
) -> StaffLoginResponse:
    """Create a staff member. Each test needs its own, because a code works only once."""
    email = f"staff-{secrets.token_hex(4)}@example.com"
    create_staff_login(environment, email=email, name=NAME_BY_ROLE[role], role=role)
    return get_login(environment, email)


@router.get("")
def get_login(environment: AppEnvironment, email: Email = STAFF_EMAIL) -> StaffLoginResponse:
    code = find_totp_code(environment, email)
    return StaffLoginResponse(email=email, password=STAFF_PASSWORD, code=code)
