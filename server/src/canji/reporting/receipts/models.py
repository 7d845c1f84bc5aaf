from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from canji.reporting.documents.links import generate_token


class SharedReceipt(SQLModel, table=True):
    __tablename__ = "shared_receipts"

    token: str = Field(default_factory=generate_token, primary_key=True)
    transaction_id: UUID = Field(foreign_key="transactions.id", index=True)
    # content_json is the ReceiptContent of the image. A name or number that is known only later
    # stays private.
    content_json: str
    created_at: datetime
