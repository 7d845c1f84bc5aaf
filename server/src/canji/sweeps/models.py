from datetime import datetime

from sqlmodel import Field, SQLModel


class Sweep(SQLModel, table=True):
    """A deposit address that can hold funds. The row is deleted once nothing is worth moving.

    One step is in flight at a time, so an ETH sweep never takes the gas of a USDT sweep.
    """

    __tablename__ = "sweeps"

    id: int = Field(foreign_key="deposit_addresses.id", primary_key=True)
    # Grows with each deposit, so that one made while the balance is being read keeps the row.
    request_count: int = 1
    due_at: datetime = Field(index=True)
    # The step in flight, stored before its first broadcast.
    transaction_hash: str | None = None
    payload: bytes | None = None
