"""Store the dollar value of each external send, and whether a deposit is dust"""

from decimal import Decimal

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"

DUST_THRESHOLD_NGN = 100

COLUMN_NAMES = ["id", "type", "asset_code", "amount", "platform_account", "created_at"]
transactions = sa.table(
    "transactions", *map(sa.column, [*COLUMN_NAMES, "send_value_usd", "is_dust"])
)
prices = sa.table("prices", *map(sa.column, ["code", "value"]))
samples = sa.table("price_samples", *map(sa.column, ["code", "sampled_at", "value"]))


def upgrade() -> None:
    op.add_column("transactions", sa.Column("send_value_usd", sa.String(), nullable=True))
    op.add_column(
        "transactions",
        sa.Column("is_dust", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    query = sa.select(
        transactions.c.id,
        transactions.c.type,
        transactions.c.amount,
        _select_price(transactions.c.asset_code).label("price_usd"),
        _select_price(sa.literal("NGN")).label("ngn_per_usd"),
    ).where(transactions.c.platform_account == "chain_settlement")
    for row in op.get_bind().execute(query).all():
        if row.price_usd is None or row.ngn_per_usd is None:
            continue
        value_usd = Decimal(row.amount) * Decimal(row.price_usd)
        update = transactions.update().where(transactions.c.id == row.id)
        if row.type == "send":
            op.execute(update.values(send_value_usd=f"{value_usd:f}"))
        elif value_usd * Decimal(row.ngn_per_usd) < DUST_THRESHOLD_NGN:
            op.execute(update.values(is_dust=True))


def _select_price(code: sa.ColumnElement[str]) -> sa.ColumnElement[str]:
    """The last sample before the transaction, or the current price if that one was pruned."""
    sampled_price = (
        sa.select(samples.c.value)
        .where(samples.c.code == code, samples.c.sampled_at <= transactions.c.created_at)
        .order_by(samples.c.sampled_at.desc())
        .limit(1)
    )
    current_price = sa.select(prices.c.value).where(prices.c.code == code)
    return sa.func.coalesce(sampled_price.scalar_subquery(), current_price.scalar_subquery())
