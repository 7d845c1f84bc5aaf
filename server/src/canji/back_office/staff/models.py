from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from canji.back_office.staff.roles import StaffRole
from canji.core.columns import create_enum_type
from canji.core.identifiers import generate_id


class StaffMember(SQLModel, table=True):
    """An account for the admin console. It shares nothing with a customer's account."""

    __tablename__ = "staff_members"

    id: UUID = Field(default_factory=generate_id, primary_key=True)
    email: str = Field(unique=True)
    name: str
    role: StaffRole = Field(sa_type=create_enum_type(StaffRole))
    password_hash: str
    # The TOTP secret is a keyed digest of this value, so the database alone yields no codes.
    totp_seed: str
    # last_totp_timecode is the time step of the last accepted code. A code is accepted only for a
    # later step.
    last_totp_timecode: int = 0
    is_active: bool = True
    created_at: datetime


class StaffSession(SQLModel, table=True):
    __tablename__ = "staff_sessions"

    token_digest: str = Field(primary_key=True)
    staff_member_id: UUID = Field(foreign_key="staff_members.id", index=True)
    expires_at: datetime
