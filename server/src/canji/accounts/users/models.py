from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel

from canji.core.assets import BaseCurrency
from canji.core.columns import create_enum_type
from canji.core.identifiers import generate_id

# An unverified registration or a deleted account reserves neither its phone nor its e-mail.
IS_CUSTOMER = text("phone_verified AND deleted_at IS NULL")
IS_REGISTRATION = text("NOT phone_verified")
# Outgoing payments are held for this long after a PIN reset or a contact change.
CREDENTIAL_CHANGE_WINDOW = timedelta(hours=24)


class UserStatus(StrEnum):
    ACTIVE = auto()
    FROZEN = auto()


class FreezeInitiator(StrEnum):
    CUSTOMER = auto()
    STAFF = auto()
    SYSTEM = auto()


def _create_customer_index(column_name: str) -> Index:
    return Index(
        f"uq_users_customer_{column_name}",
        column_name,
        unique=True,
        sqlite_where=IS_CUSTOMER,
        postgresql_where=IS_CUSTOMER,
    )


class UserSnapshot(SQLModel):
    """A user's columns without ORM state. A function that only reads them takes this type."""

    id: UUID = Field(default_factory=generate_id, primary_key=True)
    # email is None after staff detach an unverified address.
    email: str | None = Field(index=True)
    email_verified: bool = False
    phone: str = Field(index=True)
    phone_verified: bool = False
    legal_name: str | None = None
    base_currency: BaseCurrency = Field(
        default=BaseCurrency.NGN, sa_type=create_enum_type(BaseCurrency)
    )
    base_currency_chosen: bool = False
    # accepted_terms_version is the version of the latest consent, kept here so that the profile
    # needs no second query.
    accepted_terms_version: str | None = None
    kyc_tier: int = 0
    status: UserStatus = Field(default=UserStatus.ACTIVE, sa_type=create_enum_type(UserStatus))
    # Both describe the latest freeze, and stay after it ends.
    frozen_at: datetime | None = None
    frozen_by: FreezeInitiator | None = Field(
        default=None, sa_type=create_enum_type(FreezeInitiator)
    )

    pin_hash: str | None = None
    failed_pin_attempt_count: int = 0
    pin_locked_until: datetime | None = None
    # pin_reset_required is set by staff. The stored PIN authorizes nothing until the reset flow
    # replaces it.
    pin_reset_required: bool = False
    # A standing instruction stores this value, and runs only while the two are equal.
    authorization_version: int = 0

    pin_reset_at: datetime | None = None
    email_changed_at: datetime | None = None
    phone_changed_at: datetime | None = None
    created_at: datetime
    deleted_at: datetime | None = None

    @property
    def has_pin(self) -> bool:
        return self.pin_hash is not None

    @property
    def contacts_locked_until(self) -> datetime | None:
        """After a PIN reset, no contact can change until this time, which can be in the past."""
        return self.pin_reset_at + CREDENTIAL_CHANGE_WINDOW if self.pin_reset_at else None


class User(UserSnapshot, table=True):
    __tablename__ = "users"
    __table_args__ = (
        _create_customer_index("phone"),
        _create_customer_index("email"),
        Index(
            "ix_users_registration",
            "created_at",
            sqlite_where=IS_REGISTRATION,
            postgresql_where=IS_REGISTRATION,
        ),
        Index("ix_users_created_at", "created_at", "id"),
    )


class LegalNameWord(SQLModel, table=True):
    """One word of User.legal_name, in lower case and without accents."""

    __tablename__ = "legal_name_words"

    word: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
