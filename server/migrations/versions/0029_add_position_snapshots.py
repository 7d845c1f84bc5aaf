"""Add position snapshots, and mark every balance so that the job derives them"""

from datetime import UTC, datetime

import sqlalchemy as sa
from alembic import op

revision = "0029"
down_revision = "0028"

balances = sa.table("balances", sa.column("changed_since", sa.DateTime(timezone=True)))


def upgrade() -> None:
    op.create_table(
        "position_snapshots",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("asset_code", sa.String(40), nullable=False),
        sa.Column("effective_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("entry_id", sa.BigInteger(), nullable=False),
        sa.Column("positions", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_position_snapshots_user_id")
        ),
        sa.PrimaryKeyConstraint(
            "user_id", "asset_code", "effective_at", "entry_id", name=op.f("pk_position_snapshots")
        ),
    )
    op.add_column("balances", sa.Column("changed_since", sa.DateTime(timezone=True)))
    op.execute(balances.update().values(changed_since=datetime.fromtimestamp(0, UTC)))
    is_changed = sa.column("changed_since").is_not(None)
    op.create_index(
        "ix_balances_changed_since",
        "balances",
        ["changed_since"],
        sqlite_where=is_changed,
        postgresql_where=is_changed,
    )
