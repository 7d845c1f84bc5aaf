"""Add the assets table"""

from uuid import UUID

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

ASSET_ROWS = [
    (UUID("902d6dfc-1122-4eaf-87ba-397e48b98082"), "NGN", "fiat", 2, None, True),
    (UUID("5d256d26-1cad-48af-baf4-0995514e289a"), "USD", "fiat", 2, None, True),
    (UUID("7d88be7c-ba2e-49e9-8d2e-a377d1d64005"), "BTC", "crypto", 8, "bitcoin", True),
    (UUID("a9c20456-eecb-45b5-a279-fb5b7a3d25dc"), "ETH", "crypto", 18, "ethereum", True),
    (UUID("c1e958ad-8655-45a7-bb92-445e04898348"), "USDT", "crypto", 6, "ethereum", True),
    (UUID("3c67eab6-8104-4d81-a951-911b51bcb88f"), "DASH", "crypto", 8, "dash", True),
    (UUID("52a4f41a-eaf3-4590-b23a-19d251b82bdf"), "LTC", "crypto", 8, "litecoin", True),
]


def upgrade() -> None:
    assets = op.create_table(
        "assets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.String(length=40), nullable=False),
        sa.Column("kind", sa.String(length=40), nullable=False),
        sa.Column("decimals", sa.Integer(), nullable=False),
        sa.Column("network", sa.String(length=40), nullable=True),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assets")),
        sa.UniqueConstraint("code", name=op.f("uq_assets_code")),
    )
    op.execute(assets.insert().values(ASSET_ROWS))


def downgrade() -> None:
    op.drop_table("assets")
