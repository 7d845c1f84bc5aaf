"""Let push devices hide amounts"""

import sqlalchemy as sa
from alembic import op

revision = "0025"
down_revision = "0024"


def upgrade() -> None:
    op.add_column(
        "push_devices",
        sa.Column("hides_amounts", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
