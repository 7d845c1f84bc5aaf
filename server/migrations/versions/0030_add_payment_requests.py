"""Add payment requests"""

import sqlalchemy as sa
from alembic import op

revision = "0030"
down_revision = "0029"


def upgrade() -> None:
    op.create_table(
        "payment_requests",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("payer_id", sa.Uuid(), sa.ForeignKey("users.id")),
        sa.Column("requester_phone", sa.String()),
        sa.Column("payer_phone", sa.String()),
        sa.Column("asset_code", sa.String(40), nullable=False),
        sa.Column("amount", sa.String(), nullable=False),
        sa.Column("note", sa.String()),
        sa.Column("closed_status", sa.String(40)),
        sa.Column("transaction_id", sa.Uuid(), sa.ForeignKey("transactions.id")),
        sa.Column("idempotency_key", sa.Uuid()),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("user_id", "idempotency_key"),
    )
    op.create_index("ix_payment_requests_user", "payment_requests", ["user_id", "created_at", "id"])
    op.create_index("ix_payment_requests_payer", "payment_requests", ["payer_id", "expires_at"])
    op.create_table(
        "requester_blocks",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("requester_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("display_name", sa.String(), nullable=False),
        sa.Column("phone", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("user_id", "requester_id"),
    )
