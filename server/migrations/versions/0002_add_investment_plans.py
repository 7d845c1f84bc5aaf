"""Add the initial investment plans"""

from uuid import UUID

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

plans = sa.table(
    "investment_plans",
    sa.column("id", sa.Uuid()),
    sa.column("name", sa.String()),
    sa.column("annual_rate_pct", sa.String()),
    sa.column("term_days", sa.Integer()),
    sa.column("min_usd", sa.String()),
    sa.column("active", sa.Boolean()),
    sa.column("version", sa.Integer()),
)

PLAN_ROWS = [
    (UUID("0d6a1c52-7f0e-4b53-9a41-5c2e8b7d3f01"), "Starter", "5", 30, "10.00", True, 1),
    (UUID("4b9e7a18-2c6d-4e0f-8d37-91f4a6c05e02"), "Builder", "8", 90, "10.00", True, 1),
    (UUID("8f23d4b6-51a9-47c8-b6e2-3d70c9e1a403"), "Steady", "12", 180, "50.00", True, 1),
    (UUID("c7518e9d-b304-4a6b-a0f9-e82b46d7c104"), "Harvest", "25", 365, "100.00", True, 1),
]


def upgrade() -> None:
    op.execute(plans.insert().values(PLAN_ROWS))


def downgrade() -> None:
    op.execute(plans.delete().where(plans.c.id.in_([row[0] for row in PLAN_ROWS])))
