"""Store the asset and memo of each deposit address"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"

NATIVE_ASSET_BY_NETWORK = {"bitcoin": "BTC", "ethereum": "ETH", "dash": "DASH", "litecoin": "LTC"}

addresses = sa.table("deposit_addresses", sa.column("network"), sa.column("asset_code"))


def upgrade() -> None:
    op.add_column("deposit_addresses", sa.Column("memo", sa.String(), nullable=True))
    # SQLite adds a NOT NULL column only with a default. No row keeps it.
    op.add_column(
        "deposit_addresses",
        sa.Column("asset_code", sa.String(length=40), nullable=False, server_default=""),
    )
    native_asset = sa.case(NATIVE_ASSET_BY_NETWORK, value=addresses.c.network)
    op.execute(addresses.update().values(asset_code=native_asset))


def downgrade() -> None:
    op.drop_column("deposit_addresses", "asset_code")
    op.drop_column("deposit_addresses", "memo")
