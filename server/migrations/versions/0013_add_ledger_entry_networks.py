"""Store the network of each chain settlement entry, and when a PayPal payment settled"""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"

# Each asset had one network when the existing entries were written.
NETWORK_BY_ASSET = {
    "BTC": "bitcoin",
    "ETH": "ethereum",
    "USDT": "ethereum",
    "DASH": "dash",
    "LTC": "litecoin",
}

entries = sa.table(
    "ledger_entries", sa.column("account"), sa.column("asset_code"), sa.column("network")
)


def upgrade() -> None:
    op.add_column("ledger_entries", sa.Column("network", sa.String(length=40), nullable=True))
    network = sa.case(NETWORK_BY_ASSET, value=entries.c.asset_code)
    op.execute(
        entries.update().where(entries.c.account == "chain_settlement").values(network=network)
    )
    op.add_column(
        "remittance_transfers", sa.Column("settled_at", sa.DateTime(timezone=True), nullable=True)
    )
