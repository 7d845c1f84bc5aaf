from datetime import datetime
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlmodel import Field, SQLModel

from canji.core.assets import Network
from canji.core.columns import create_enum_type
from canji.integrations.chains.protocol import DepositState


class DepositAddress(SQLModel, table=True):
    """A user's permanent address on a network. Every asset of the network shares it."""

    __tablename__ = "deposit_addresses"
    __table_args__ = (
        UniqueConstraint("user_id", "network"),
        UniqueConstraint("network", "address"),
        # Lets a restore from a backup skip the indexes that were issued after it.
        {"sqlite_autoincrement": True},
    )

    # Assigned by the database. It is the index that the chain gateway derives the address from.
    id: int = Field(default=None, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id")
    network: Network = Field(sa_type=create_enum_type(Network))
    # None while the index is reserved and the gateway has not yet returned an address.
    address: str | None = None
    created_at: datetime


class Deposit(SQLModel, table=True):
    """The last recorded state of a payment to a deposit address."""

    __tablename__ = "deposits"

    key: str = Field(primary_key=True)
    deposit_address_id: int = Field(foreign_key="deposit_addresses.id")
    # A failed transaction stays failed, so a dropped deposit that reappears gets a new one.
    transaction_id: UUID = Field(foreign_key="transactions.id")
    transaction_hash: str
    state: DepositState = Field(sa_type=create_enum_type(DepositState), index=True)


class DepositCursor(SQLModel, table=True):
    __tablename__ = "deposit_cursors"

    network: Network = Field(sa_type=create_enum_type(Network), primary_key=True)
    cursor: str
