"""Add pending virtual accounts"""

import sqlalchemy as sa
from alembic import op

revision = "0035"
down_revision = "0034"


def upgrade() -> None:
    op.create_table(
        "pending_virtual_accounts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("poll_due_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name="fk_pending_virtual_accounts_user_id"
        ),
        sa.PrimaryKeyConstraint("user_id", name="pk_pending_virtual_accounts"),
    )
    op.create_index(
        "ix_pending_virtual_accounts_poll_due_at", "pending_virtual_accounts", ["poll_due_at"]
    )
