from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class Consent(SQLModel, table=True):
    """A user's first acceptance of one version of the terms and the privacy notice."""

    __tablename__ = "consents"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    terms_version: str = Field(primary_key=True)
    # Both URLs are where the two documents were published at accepted_at.
    terms_url: str
    privacy_url: str
    accepted_at: datetime
