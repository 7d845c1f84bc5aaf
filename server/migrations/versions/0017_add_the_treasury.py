"""Add inventory, checkpointed ledger totals, treasury movements and readings"""

import sqlalchemy as sa
from alembic import op

revision = "0017"
down_revision = "0016"

ASSET_CODES = ("NGN", "USD", "BTC", "ETH", "USDT", "DASH", "LTC")
SERIAL_ID_TYPE = sa.BigInteger().with_variant(sa.Integer(), "sqlite")


def upgrade() -> None:
    _create_inventory_tables()
    _create_checkpoint_tables()
    _create_treasury_tables()
    op.create_index("ix_deposits_deposit_address_id", "deposits", ["deposit_address_id"])


def _create_inventory_tables() -> None:
    bases = op.create_table(
        "inventory_bases",
        sa.Column("asset_code", sa.String(length=40), primary_key=True),
        sa.Column("amount", sa.String(), nullable=True),
    )
    op.bulk_insert(bases, [{"asset_code": code} for code in ASSET_CODES])
    op.create_table(
        "inventory_changes",
        sa.Column("id", SERIAL_ID_TYPE, primary_key=True),
        sa.Column("asset_code", sa.String(length=40), nullable=False, index=True),
        sa.Column("amount", sa.String(), nullable=False),
    )


def _create_checkpoint_tables() -> None:
    checkpoints = op.create_table(
        "ledger_checkpoints",
        sa.Column("id", sa.Integer(), primary_key=True),
        sa.Column("last_entry_id", sa.BigInteger(), nullable=False),
    )
    op.bulk_insert(checkpoints, [{"id": 1, "last_entry_id": 0}])
    op.create_table(
        "ledger_gaps",
        sa.Column("id", SERIAL_ID_TYPE, primary_key=True),
        sa.Column("first_entry_id", sa.BigInteger(), nullable=False),
        sa.Column("last_entry_id", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "ledger_totals",
        sa.Column("key", sa.String(), primary_key=True),
        sa.Column("amount", sa.String(), nullable=False),
    )
    op.create_table(
        "daily_revenues",
        sa.Column("day", sa.Date(), primary_key=True),
        sa.Column("key", sa.String(), primary_key=True),
        sa.Column("amount", sa.String(), nullable=False),
    )


def _create_treasury_tables() -> None:
    op.create_table(
        "treasury_movements",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("kind", sa.String(length=40), nullable=False, index=True),
        sa.Column("source", sa.String(), nullable=True),
        sa.Column("source_amount", sa.String(), nullable=False),
        sa.Column("destination", sa.String(), nullable=True),
        sa.Column("destination_amount", sa.String(), nullable=False),
        sa.Column("note", sa.String(), nullable=False),
        sa.Column("arrival_deadline", sa.DateTime(timezone=True), nullable=True, index=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index("ix_treasury_movements_history", "treasury_movements", ["created_at", "id"])
    op.create_table(
        "holding_readings",
        sa.Column("holding", sa.String(), primary_key=True),
        sa.Column("is_current", sa.Boolean(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reported_amount", sa.String(), nullable=True),
        sa.Column("difference", sa.String(), nullable=False),
        sa.Column("matched_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("short_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_alert_due", sa.Boolean(), nullable=False),
    )
