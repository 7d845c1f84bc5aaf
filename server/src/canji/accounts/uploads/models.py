from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from canji.core.identifiers import generate_id


class Upload(SQLModel, table=True):
    __tablename__ = "uploads"
    __table_args__ = (Index("ix_uploads_unattached", "is_attached", "created_at"),)

    id: UUID = Field(default_factory=generate_id, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    # The extension always matches content_type.
    file_name: str
    content_type: str
    size_bytes: int
    # is_attached is True once another row refers to the upload. Unattached uploads are pruned.
    is_attached: bool = False
    created_at: datetime


class UploadContent(SQLModel, table=True):
    """The bytes of an upload, in their own table so that a list of uploads does not load them."""

    __tablename__ = "upload_contents"

    upload_id: UUID = Field(foreign_key="uploads.id", primary_key=True, ondelete="CASCADE")
    content: bytes
