"""Let an asset have several networks, and record what signed transactions compete for"""

import sqlalchemy as sa
from alembic import op

revision = "0022"
down_revision = "0021"

# Each asset had one network when the existing rows were written.
NETWORK_BY_ASSET = {
    "BTC": "bitcoin",
    "ETH": "ethereum",
    "USDT": "ethereum",
    "DASH": "dash",
    "LTC": "litecoin",
}

operations = sa.table("operations", sa.column("id"), sa.column("rail"), sa.column("network"))
transactions = sa.table("transactions", sa.column("id"), sa.column("asset_code"))


def upgrade() -> None:
    _add_operation_networks()
    _add_sweep_networks()
    with op.batch_alter_table("address_book_entries") as batch_op:
        batch_op.drop_constraint(
            op.f("uq_address_book_entries_user_id_asset_code_address"), type_="unique"
        )
        batch_op.create_unique_constraint(
            op.f("uq_address_book_entries_user_id_asset_code_network_address"),
            ["user_id", "asset_code", "network", "address"],
        )
    op.add_column(
        "deposit_cursors", sa.Column("block_time", sa.DateTime(timezone=True), nullable=True)
    )
    op.create_table(
        "hot_wallet_balances",
        sa.Column("network", sa.String(length=40), nullable=False),
        sa.Column("asset_code", sa.String(length=40), nullable=False),
        sa.Column("amount", sa.String(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("network", "asset_code", name=op.f("pk_hot_wallet_balances")),
    )
    op.create_table(
        "conflict_keys",
        sa.Column("network", sa.String(length=40), nullable=False),
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("transaction_hash", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint(
            "network", "key", "transaction_hash", name=op.f("pk_conflict_keys")
        ),
    )
    op.create_index(
        op.f("ix_conflict_keys_transaction_hash"), "conflict_keys", ["transaction_hash"]
    )


def _add_operation_networks() -> None:
    op.add_column("operations", sa.Column("network", sa.String(length=40), nullable=True))
    network = sa.select(sa.case(NETWORK_BY_ASSET, value=transactions.c.asset_code)).where(
        transactions.c.id == operations.c.id
    )
    op.execute(
        operations.update()
        .where(operations.c.rail == "chains")
        .values(network=network.scalar_subquery())
    )


def _add_sweep_networks() -> None:
    op.add_column("sweeps", sa.Column("network", sa.String(length=40), nullable=True))
    op.execute(
        "UPDATE sweeps SET network = (SELECT network FROM deposit_addresses WHERE deposit_addresses.id = sweeps.id)"
    )
    with op.batch_alter_table("sweeps") as batch_op:
        batch_op.alter_column("network", existing_type=sa.String(length=40), nullable=False)
        batch_op.drop_constraint(op.f("pk_sweeps"), type_="primary")
        batch_op.create_primary_key(op.f("pk_sweeps"), ["id", "network"])
