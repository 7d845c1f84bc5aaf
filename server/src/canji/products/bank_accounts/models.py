from datetime import datetime
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlmodel import Field, SQLModel

from canji.core.identifiers import generate_id
from canji.money.nicknames.counterparty_ids import derive_bank_account_id


class BankAccount(SQLModel, table=True):
    __tablename__ = "bank_accounts"
    __table_args__ = (UniqueConstraint("user_id", "bank_code", "account_number"),)

    id: UUID = Field(default_factory=generate_id, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id")
    bank_code: str
    bank_name: str
    account_number: str
    account_name: str
    # is_default is True for exactly one of a user's accounts.
    is_default: bool = False
    created_at: datetime

    @property
    def counterparty_id(self) -> UUID:
        return derive_bank_account_id(self.user_id, self.bank_code, self.account_number)
