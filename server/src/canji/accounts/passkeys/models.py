from datetime import datetime
from uuid import UUID

from sqlmodel import BigInteger, Field, SQLModel

from canji.core.columns import SERIAL_ID_TYPE
from canji.core.identifiers import generate_id


class Passkey(SQLModel, table=True):
    __tablename__ = "passkeys"

    id: UUID = Field(default_factory=generate_id, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    # credential_id is base64url, as clients send it.
    credential_id: str = Field(unique=True)
    public_key: bytes
    sign_count: int = Field(sa_type=BigInteger)
    device_name: str
    created_at: datetime
    last_used_at: datetime | None = None


class PasskeyUse(SQLModel, table=True):
    """Records that a session created a passkey or signed with it."""

    __tablename__ = "passkey_uses"

    id: int | None = Field(default=None, primary_key=True, sa_type=SERIAL_ID_TYPE)
    passkey_id: UUID = Field(foreign_key="passkeys.id", ondelete="CASCADE", index=True)
    # session_id is None once the session has ended. Only device_name then identifies the device.
    session_id: UUID | None = Field(foreign_key="user_sessions.id", ondelete="SET NULL", index=True)
    device_name: str


class PasskeyChallenge(SQLModel, table=True):
    __tablename__ = "passkey_challenges"

    challenge: bytes = Field(primary_key=True)
    # purpose is the one action that a response authorizes, such as "quote:<id>".
    purpose: str
    # user_id is None for a sign-in, where the passkey identifies the user.
    user_id: UUID | None = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    expires_at: datetime = Field(index=True)
