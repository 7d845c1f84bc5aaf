from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class VirtualAccount(SQLModel, table=True):
    __tablename__ = "virtual_accounts"

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    bank_name: str
    account_number: str = Field(index=True)
    account_name: str
    # holder_name is the name that was last sent to the provider, which derives account_name from
    # it.
    holder_name: str


class PendingVirtualAccount(SQLModel, table=True):
    """An account that its user has asked for and the bank is still opening."""

    __tablename__ = "pending_virtual_accounts"

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    created_at: datetime
    poll_due_at: datetime = Field(index=True)


class BankDeposit(SQLModel, table=True):
    """Links a provider's deposit to its one transaction, so that it is credited once."""

    __tablename__ = "bank_deposits"

    provider_id: str = Field(primary_key=True)
    transaction_id: UUID = Field(foreign_key="transactions.id", unique=True)


class UnresolvedDeposit(SQLModel, table=True):
    """A listed deposit that was pending, invalid or not recorded. Each poll queries it by id."""

    __tablename__ = "unresolved_bank_deposits"

    provider_id: str = Field(primary_key=True)


# An upgraded database also has id=1, a provider's opaque cursor that cannot be read as a time.
DEPOSIT_CURSOR_ID = 2


class BankDepositCursor(SQLModel, table=True):
    """value is the ISO 8601 time up to which every deposit is recorded or unresolved."""

    __tablename__ = "bank_deposit_cursors"

    id: int = Field(default=DEPOSIT_CURSOR_ID, primary_key=True)
    value: str
