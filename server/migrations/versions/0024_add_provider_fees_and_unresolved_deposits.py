"""Store the provider's fee of each operation, and the bank deposits to query again"""

import sqlalchemy as sa
from alembic import op

revision = "0024"
down_revision = "0023"


def upgrade() -> None:
    op.add_column(
        "operations", sa.Column("provider_fee", sa.String(), nullable=False, server_default="0")
    )
    op.create_table(
        "unresolved_bank_deposits",
        sa.Column("provider_id", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("provider_id", name=op.f("pk_unresolved_bank_deposits")),
    )
