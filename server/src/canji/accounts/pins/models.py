from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from canji.core.identifiers import generate_id


class PinLockout(SQLModel, table=True):
    __tablename__ = "pin_lockouts"

    id: UUID = Field(default_factory=generate_id, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    created_at: datetime
