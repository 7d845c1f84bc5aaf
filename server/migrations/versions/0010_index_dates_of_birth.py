"""Index identity records by date of birth"""

from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_index(
        "ix_identity_records_date_of_birth", "identity_records", ["date_of_birth", "id_type"]
    )


def downgrade() -> None:
    op.drop_index("ix_identity_records_date_of_birth", "identity_records")
