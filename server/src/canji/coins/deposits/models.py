from datetime import datetime
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlmodel import Field, SQLModel

from canji.core.assets import AssetCode, Network
from canji.core.columns import create_enum_type
from canji.integrations.chains.protocol import DepositState, SignedTransaction


class DepositAddress(SQLModel, table=True):
    """A user's permanent address on a network. Ethereum's also serves BNB Smart Chain."""

    __tablename__ = "deposit_addresses"
    __table_args__ = (
        UniqueConstraint("user_id", "network"),
        UniqueConstraint("network", "address"),
        # AUTOINCREMENT lets a restore from a backup skip the indexes that were issued after it.
        {"sqlite_autoincrement": True},
    )

    # id is assigned by the database. It is the index that the chain gateway derives the address
    # from.
    id: int = Field(default=None, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id")
    # asset_code is the first asset of network. Every other asset is paid to the same address.
    asset_code: AssetCode = Field(sa_type=create_enum_type(AssetCode))
    network: Network = Field(sa_type=create_enum_type(Network))
    # address is None while the index is reserved and the gateway has not yet returned an address.
    address: str | None = None
    # memo is None on a network that gives each user an address, as every supported one does.
    memo: str | None = None
    created_at: datetime

    def get_address(self) -> str:
        """Raises ValueError while the index is only reserved."""
        if self.address is None:
            raise ValueError(f"deposit_address_id={self.id} has no address")
        return self.address


class Deposit(SQLModel, table=True):
    """The last recorded state of a payment to a deposit address."""

    __tablename__ = "deposits"

    key: str = Field(primary_key=True)
    deposit_address_id: int = Field(foreign_key="deposit_addresses.id", index=True)
    # A failed transaction stays failed, so a dropped deposit that reappears gets a new one.
    transaction_id: UUID = Field(foreign_key="transactions.id")
    transaction_hash: str
    state: DepositState = Field(sa_type=create_enum_type(DepositState), index=True)


class DepositCursor(SQLModel, table=True):
    __tablename__ = "deposit_cursors"

    network: Network = Field(sa_type=create_enum_type(Network), primary_key=True)
    cursor: str
    # block_time is that of the newest block that has been scanned.
    block_time: datetime | None = None


class Sweep(SQLModel, table=True):
    """A deposit address that can hold funds. The row is deleted once nothing is worth moving.

    One step is in flight at a time, so an ETH sweep never takes the gas of a USDT sweep.
    """

    __tablename__ = "sweeps"

    id: int = Field(foreign_key="deposit_addresses.id", primary_key=True)
    network: Network = Field(sa_type=create_enum_type(Network), primary_key=True)
    # request_count grows with each deposit, so that one made while the balance is being read keeps
    # the row.
    request_count: int = 1
    due_at: datetime = Field(index=True)
    # Both describe the step in flight, and are stored before its first broadcast.
    transaction_hash: str | None = None
    payload: bytes | None = None

    @property
    def step(self) -> SignedTransaction | None:
        if self.transaction_hash is None or self.payload is None:
            return None
        return SignedTransaction(self.network, self.transaction_hash, self.payload)
