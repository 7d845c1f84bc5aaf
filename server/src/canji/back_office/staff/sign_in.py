from pydantic import BaseModel
from pyotp.exceptions import OTPVerificationError

from canji.back_office.staff.credentials import derive_totp
from canji.back_office.staff.models import StaffMember
from canji.back_office.staff.service import find_staff_member, lock_staff_member
from canji.back_office.staff.sessions import create_staff_session
from canji.core.contacts import Email
from canji.core.errors import ApiError, ErrorCode
from canji.core.hashing import SecretHasher
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import Dependencies

# Codes are accepted for this many 30-second steps on either side of the present, for clock drift.
TOTP_VALID_WINDOW = 1


class StaffSignIn(BaseModel):
    email: Email
    password: str
    code: str


async def verify_staff_password(dependencies: Dependencies, sign_in: StaffSignIn) -> StaffMember:
    """Raises code_incorrect, whichever credential is wrong."""
    hasher = dependencies.secret_hasher
    staff_member = await dependencies.run_read(lambda uow: find_staff_member(uow, sign_in.email))
    if staff_member is None:
        # Hashing takes as long as verifying, so the response time does not reveal the account.
        await hasher.hash_secret(sign_in.password)
        raise _build_credentials_error()
    if not await hasher.verify_secret(sign_in.password, staff_member.password_hash):
        raise _build_credentials_error()
    return staff_member


def redeem_totp_code(
    uow: UnitOfWork, hasher: SecretHasher, verified_member: StaffMember, code: str
) -> str:
    """Return a new session token. Raises code_incorrect."""
    staff_member = lock_staff_member(uow, verified_member.email)
    if not staff_member.is_active or staff_member.password_hash != verified_member.password_hash:
        raise _build_credentials_error()
    try:
        timecode = derive_totp(hasher, staff_member.totp_seed).verify_and_get_timecode(
            "".join(code.split()), for_time=uow.now, valid_window=TOTP_VALID_WINDOW
        )
    except OTPVerificationError as error:
        raise _build_credentials_error() from error
    if timecode <= staff_member.last_totp_timecode:
        raise _build_credentials_error()
    staff_member.last_totp_timecode = timecode
    return create_staff_session(uow, staff_member.id)


def _build_credentials_error() -> ApiError:
    return ApiError(ErrorCode.CODE_INCORRECT, "email, password or code is incorrect")
