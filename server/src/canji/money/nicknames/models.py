from uuid import UUID

from sqlmodel import Field, SQLModel


class Nickname(SQLModel, table=True):
    """What user_id calls a counterparty. No other user sees it."""

    __tablename__ = "nicknames"

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    counterparty_id: UUID = Field(primary_key=True)
    text: str
