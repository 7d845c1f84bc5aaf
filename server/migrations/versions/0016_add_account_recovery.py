"""Record freezes, former contacts, the last use of sessions and the devices of passkeys"""

import sqlalchemy as sa
from alembic import op

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.add_column("users", sa.Column("frozen_at", sa.DateTime(timezone=True)))
    op.add_column("users", sa.Column("frozen_by", sa.String(40)))
    op.add_column("users", sa.Column("phone_changed_at", sa.DateTime(timezone=True)))
    op.add_column(
        "users",
        sa.Column("pin_reset_required", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    op.add_column("one_time_codes", sa.Column("requested_phone", sa.String()))
    _add_session_last_use()
    _create_passkey_uses()
    _create_former_contacts()
    _create_outbox_messages()


def _add_session_last_use() -> None:
    # SQLite adds a NOT NULL column only with a default. No row keeps it.
    op.add_column(
        "user_sessions",
        sa.Column(
            "last_used_at",
            sa.DateTime(timezone=True),
            nullable=False,
            server_default="1970-01-01 00:00:00",
        ),
    )
    op.execute("UPDATE user_sessions SET last_used_at = created_at")


def _create_passkey_uses() -> None:
    op.create_table(
        "passkey_uses",
        sa.Column("id", sa.BigInteger().with_variant(sa.Integer(), "sqlite"), primary_key=True),
        sa.Column(
            "passkey_id",
            sa.Uuid(),
            sa.ForeignKey("passkeys.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column(
            "session_id",
            sa.Uuid(),
            sa.ForeignKey("user_sessions.id", ondelete="SET NULL"),
            index=True,
        ),
        sa.Column("device_name", sa.String(), nullable=False),
    )
    op.execute(
        "INSERT INTO passkey_uses (passkey_id, device_name) SELECT id, device_name FROM passkeys"
    )
    # Uses were not recorded, so any session that existed at a passkey's last use may have made it.
    op.execute(
        "INSERT INTO passkey_uses (passkey_id, session_id, device_name) "
        "SELECT passkeys.id, user_sessions.id, user_sessions.device_name "
        "FROM passkeys JOIN user_sessions ON user_sessions.user_id = passkeys.user_id "
        "WHERE user_sessions.created_at <= COALESCE(passkeys.last_used_at, passkeys.created_at)"
    )


def _create_former_contacts() -> None:
    op.create_table(
        "former_contacts",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("kind", sa.String(40), nullable=False),
        sa.Column("value", sa.String(), nullable=False, index=True),
        sa.Column("was_verified", sa.Boolean(), nullable=False),
        sa.Column("replaced_at", sa.DateTime(timezone=True), nullable=False),
    )


def _create_outbox_messages() -> None:
    op.create_table(
        "outbox_messages",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("destination", sa.String(), nullable=False),
        sa.Column("subject", sa.String()),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
