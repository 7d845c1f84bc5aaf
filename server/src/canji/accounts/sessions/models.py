from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from canji.core.identifiers import generate_id


class UserSession(SQLModel, table=True):
    __tablename__ = "user_sessions"

    id: UUID = Field(default_factory=generate_id, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    device_name: str
    created_at: datetime
    # last_used_at is up to LAST_USE_RESOLUTION earlier than the last request.
    last_used_at: datetime
    expires_at: datetime = Field(index=True)
