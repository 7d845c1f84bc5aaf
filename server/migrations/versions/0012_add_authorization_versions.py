"""Add the version that standing instructions are authorized under"""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.add_column(
        "users",
        sa.Column("authorization_version", sa.Integer(), nullable=False, server_default="0"),
    )
