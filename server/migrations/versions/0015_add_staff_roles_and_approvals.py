"""Add staff roles and approvals"""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"

IS_WAITING = sa.text("status = 'waiting'")
AUDIT_TRIGGERS_QUERY = sa.text(
    "SELECT sql FROM sqlite_master WHERE type = 'trigger' AND tbl_name = 'audit_entries'"
)


def upgrade() -> None:
    # SQLite cannot drop the default afterwards, so it is the role with the least access.
    op.add_column(
        "staff_members", sa.Column("role", sa.String(40), nullable=False, server_default="support")
    )
    op.execute("UPDATE staff_members SET role = 'admin'")
    _allow_audit_entries_without_staff_member()
    _create_approval_requests()


def _allow_audit_entries_without_staff_member() -> None:
    connection = op.get_bind()
    # SQLite recreates the table, which drops the triggers that make it append-only.
    is_sqlite = connection.dialect.name == "sqlite"
    trigger_statements = connection.scalars(AUDIT_TRIGGERS_QUERY).all() if is_sqlite else []
    with op.batch_alter_table("audit_entries") as batch_op:
        batch_op.alter_column("staff_member_id", existing_type=sa.Uuid(), nullable=True)
    for statement in trigger_statements:
        op.execute(statement)


def _create_approval_requests() -> None:
    op.create_table(
        "approval_requests",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("action", sa.String(40), nullable=False),
        sa.Column("form", sa.JSON(), nullable=False),
        sa.Column("fingerprint", sa.String(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("subject_description", sa.String(), nullable=False),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id"), index=True),
        sa.Column("requester_id", sa.Uuid(), sa.ForeignKey("staff_members.id"), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reviewer_id", sa.Uuid(), sa.ForeignKey("staff_members.id")),
        sa.Column("review_note", sa.String()),
        sa.Column("reviewed_at", sa.DateTime(timezone=True)),
    )
    op.create_index(
        "ix_approval_requests_queue", "approval_requests", ["status", "created_at", "id"]
    )
    op.create_index(
        "uq_approval_requests_waiting",
        "approval_requests",
        ["fingerprint"],
        unique=True,
        sqlite_where=IS_WAITING,
        postgresql_where=IS_WAITING,
    )
