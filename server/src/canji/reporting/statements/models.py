from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class IssuedStatement(SQLModel, table=True):
    """What the verification page of one PDF shows. The file itself is not kept."""

    __tablename__ = "issued_statements"

    token: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    # summary_json is a StatementSummary.
    summary_json: str
    file_sha256: str
    created_at: datetime


class StatementLease(SQLModel, table=True):
    """Exists while one API process is making a statement for the user."""

    __tablename__ = "statement_leases"

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    expires_at: datetime
