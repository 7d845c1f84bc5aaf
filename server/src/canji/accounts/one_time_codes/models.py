from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel, UniqueConstraint

from canji.core.columns import create_enum_type


class CodePurpose(StrEnum):
    PHONE_VERIFICATION = auto()
    EMAIL_VERIFICATION = auto()
    SIGN_IN_EMAIL = auto()
    SIGN_IN_SMS = auto()
    PIN_RESET_EMAIL = auto()
    PIN_RESET_SMS = auto()
    PHONE_CHANGE_EMAIL = auto()
    PHONE_CHANGE_SMS = auto()


class OneTimeCode(SQLModel, table=True):
    __tablename__ = "one_time_codes"
    __table_args__ = (UniqueConstraint("destination", "sequence_number"),)

    # The id is fully random, because knowing it proves that the caller passed the step that issued
    # the code.
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    purpose: CodePurpose = Field(sa_type=create_enum_type(CodePurpose))
    # user_id is None if no account has the destination. Such a code is never sent and never
    # accepted.
    user_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    # destination is an E.164 number or an e-mail address.
    destination: str
    # For purpose=phone_change_email, requested_phone receives the next code.
    requested_phone: str | None = None
    # Parallel requests for one destination compute the same number, so only one is stored.
    sequence_number: int
    code_hash: str
    failed_attempt_count: int = 0
    # is_closed is True once the code is used, replaced or revoked. It then cannot be resent either.
    is_closed: bool = False
    has_delivery_failed: bool = False
    created_at: datetime = Field(index=True)
