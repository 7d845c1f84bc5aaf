"""Add rail and shortfall pauses"""

import sqlalchemy as sa
from alembic import op

revision = "0019"
down_revision = "0018"


def upgrade() -> None:
    op.create_table(
        "rail_pauses",
        sa.Column("switch", sa.String(), primary_key=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.add_column("assets", sa.Column("shortfall_paused_at", sa.DateTime(timezone=True)))
