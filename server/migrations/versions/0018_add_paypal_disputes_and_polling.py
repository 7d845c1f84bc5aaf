"""Add PayPal disputes and polling"""

import sqlalchemy as sa
from alembic import op

revision = "0018"
down_revision = "0017"


def upgrade() -> None:
    _extend_transfers()
    _create_disputes()
    op.create_index("ix_remittance_refunds_transfer_id", "remittance_refunds", ["transfer_id"])
    op.create_table(
        "remittance_orders",
        sa.Column("paypal_ref", sa.String(), primary_key=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("poll_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )


def _extend_transfers() -> None:
    for column in (
        sa.Column("is_withheld", sa.Boolean(), nullable=False, server_default=sa.false()),
        sa.Column("dispute_status", sa.String(40)),
        sa.Column("poll_at", sa.DateTime(timezone=True)),
    ):
        op.add_column("remittance_transfers", column)
    op.create_index("ix_remittance_transfers_poll_at", "remittance_transfers", ["poll_at"])
    # Earlier releases ignored disputes, so every transfer that can have one is polled.
    op.execute("UPDATE remittance_transfers SET poll_at = created_at WHERE status != 'failed'")


def _create_disputes() -> None:
    op.create_table(
        "remittance_disputes",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("paypal_ref", sa.String(), nullable=False, index=True),
        sa.Column(
            "transfer_id", sa.Uuid(), sa.ForeignKey("remittance_transfers.id"), nullable=False
        ),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id"), index=True),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("reason", sa.String(), nullable=False),
        sa.Column("currency", sa.String(), nullable=False),
        sa.Column("amount", sa.String(), nullable=False),
        sa.Column("fee_usd", sa.String(), nullable=False),
        sa.Column("response_due_at", sa.DateTime(timezone=True)),
        sa.Column("reported_at", sa.DateTime(timezone=True)),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("transfer_id", "paypal_ref"),
    )
    op.create_index(
        "ix_remittance_disputes_queue", "remittance_disputes", ["status", "created_at", "id"]
    )
