"""Add ticket message fingerprints"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"

INDEX_NAME = "ix_ticket_messages_request_fingerprint"


def upgrade() -> None:
    op.add_column("ticket_messages", sa.Column("request_fingerprint", sa.String(), nullable=True))
    op.create_index(INDEX_NAME, "ticket_messages", ["request_fingerprint"])


def downgrade() -> None:
    op.drop_index(INDEX_NAME, "ticket_messages")
    op.drop_column("ticket_messages", "request_fingerprint")
