"""Add the row that the health check writes"""

import sqlalchemy as sa
from alembic import op

revision = "0033"
down_revision = "0032"


def upgrade() -> None:
    table = op.create_table(
        "health_checks",
        sa.Column("id", sa.Integer(), primary_key=True),
        sa.Column("written_at", sa.DateTime(timezone=True)),
    )
    op.bulk_insert(table, [{"id": 1}])
