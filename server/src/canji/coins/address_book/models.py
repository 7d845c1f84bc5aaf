from datetime import datetime
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlmodel import Field, SQLModel

from canji.core.assets import AssetCode, Network
from canji.core.columns import create_enum_type
from canji.core.identifiers import generate_id
from canji.money.nicknames.counterparty_ids import derive_address_id


class AddressBookEntry(SQLModel, table=True):
    __tablename__ = "address_book_entries"
    __table_args__ = (UniqueConstraint("user_id", "asset_code", "network", "address"),)

    id: UUID = Field(default_factory=generate_id, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id")
    label: str
    asset_code: AssetCode = Field(sa_type=create_enum_type(AssetCode))
    network: Network = Field(sa_type=create_enum_type(Network))
    address: str
    created_at: datetime

    @property
    def counterparty_id(self) -> UUID:
        return derive_address_id(self.user_id, self.asset_code, self.network, self.address)
