from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from canji.core.assets import Network
from canji.integrations.chains.protocol import SignedTransaction


class SigningResult(SQLModel, table=True):
    """The only bytes that may be broadcast for a send, stored before the first broadcast.

    A row without a hash records that the gateway rejected the send. It stops a slower worker
    from signing a send that is being reversed.
    """

    __tablename__ = "signing_results"

    id: UUID = Field(foreign_key="transactions.id", primary_key=True)
    # Two equal sends that are signed at once can get the same bytes, which pay only one of them.
    transaction_hash: str | None = Field(default=None, unique=True)
    payload: bytes | None = None
    created_at: datetime

    def build_transaction(self, network: Network) -> SignedTransaction | None:
        if self.transaction_hash is None or self.payload is None:
            return None
        return SignedTransaction(network, self.transaction_hash, self.payload)
