from uuid import UUID

from sqlmodel import col, select

from canji.back_office.staff.credentials import StaffCredentials
from canji.back_office.staff.models import StaffMember
from canji.back_office.staff.roles import StaffRole
from canji.back_office.staff.sessions import revoke_staff_sessions
from canji.core.errors import ApiError, ErrorCode
from canji.core.unit_of_work import UnitOfWork


def find_staff_member(uow: UnitOfWork, email: str) -> StaffMember | None:
    return uow.session.exec(select(StaffMember).where(StaffMember.email == email)).first()


def lock_staff_member(uow: UnitOfWork, email: str) -> StaffMember:
    """Lock and read the staff member with the lower-case address email. Raises not_found."""
    staff_member = uow.session.exec(
        select(StaffMember)
        .where(StaffMember.email == email)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    ).first()
    if staff_member is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"no staff member has email={email}")
    return staff_member


def lock_all_staff(uow: UnitOfWork) -> dict[UUID, StaffMember]:
    """Lock and reread every staff member, in id order, so that no role changes until the commit."""
    query = select(StaffMember).order_by(col(StaffMember.id)).with_for_update(key_share=True)
    staff = uow.session.exec(query.execution_options(populate_existing=True))
    return {staff_member.id: staff_member for staff_member in staff}


def create_staff_member(
    uow: UnitOfWork, *, email: str, name: str, role: StaffRole, credentials: StaffCredentials
) -> StaffMember:
    """Raises already_exists."""
    if find_staff_member(uow, email) is not None:
        raise ApiError(ErrorCode.ALREADY_EXISTS, f"a staff member already has email={email}")
    staff_member = StaffMember(
        email=email,
        name=name,
        role=role,
        password_hash=credentials.password_hash,
        totp_seed=credentials.totp_seed,
        created_at=uow.now,
    )
    uow.insert_row(staff_member)
    return staff_member


def reset_staff_member(
    uow: UnitOfWork, *, email: str, credentials: StaffCredentials
) -> StaffMember:
    """Replace the credentials, revoke every session and enable the account. Raises not_found."""
    staff_member = lock_staff_member(uow, email)
    staff_member.password_hash = credentials.password_hash
    staff_member.totp_seed = credentials.totp_seed
    staff_member.last_totp_timecode = 0
    staff_member.is_active = True
    revoke_staff_sessions(uow, staff_member.id)
    return staff_member


def disable_staff_member(uow: UnitOfWork, email: str) -> StaffMember:
    """Revoke every session and refuse further sign-ins. Raises not_found."""
    staff_member = lock_staff_member(uow, email)
    staff_member.is_active = False
    revoke_staff_sessions(uow, staff_member.id)
    return staff_member


def change_staff_role(uow: UnitOfWork, *, email: str, role: StaffRole) -> StaffMember:
    """Raises not_found, and state_conflict if the staff member already has role."""
    staff_member = lock_staff_member(uow, email)
    if staff_member.role is role:
        raise ApiError(ErrorCode.STATE_CONFLICT, f"email={email} already has role={role}")
    staff_member.role = role
    return staff_member
