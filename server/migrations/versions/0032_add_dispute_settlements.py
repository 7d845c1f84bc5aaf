"""Add dispute settlements"""

import sqlalchemy as sa
from alembic import op

revision = "0032"
down_revision = "0031"


def upgrade() -> None:
    op.add_column(
        "remittance_disputes",
        sa.Column("settlement_usd", sa.String(), nullable=False, server_default="0"),
    )
