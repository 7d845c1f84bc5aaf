"""Add consents, and the disclosure that an investment was bought under"""

import sqlalchemy as sa
from alembic import op

revision = "0034"
down_revision = "0033"


def upgrade() -> None:
    op.create_table(
        "consents",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("terms_version", sa.String(), nullable=False),
        sa.Column("terms_url", sa.String(), nullable=False),
        sa.Column("privacy_url", sa.String(), nullable=False),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name="fk_consents_user_id", ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "terms_version", name="pk_consents"),
    )
    op.add_column("users", sa.Column("accepted_terms_version", sa.String()))
    op.add_column("investments", sa.Column("return_payer", sa.String()))
    op.add_column("investments", sa.Column("risk_statement", sa.String()))
