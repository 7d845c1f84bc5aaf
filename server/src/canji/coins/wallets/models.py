from datetime import datetime
from decimal import Decimal

from sqlmodel import Field, SQLModel

from canji.core.assets import LedgerAssetCode, Network
from canji.core.columns import DecimalText, LedgerAssetText, create_enum_type


class HotWalletBalance(SQLModel, table=True):
    """What a hot wallet could send when it was last read, so that no request waits for a node."""

    __tablename__ = "hot_wallet_balances"

    network: Network = Field(sa_type=create_enum_type(Network), primary_key=True)
    asset_code: LedgerAssetCode = Field(sa_type=LedgerAssetText, primary_key=True)
    amount: Decimal = Field(sa_type=DecimalText)
    read_at: datetime


class ConflictKey(SQLModel, table=True):
    """A nonce or an input of a transaction that the platform has signed."""

    __tablename__ = "conflict_keys"

    network: Network = Field(sa_type=create_enum_type(Network), primary_key=True)
    key: str = Field(primary_key=True)
    transaction_hash: str = Field(primary_key=True, index=True)
