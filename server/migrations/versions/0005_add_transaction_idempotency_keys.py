"""Store the idempotency key of each transaction"""

from uuid import UUID

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

transactions = sa.table(
    "transactions", *map(sa.column, ["id", "user_id", "idempotency_key", "created_at"])
)
records = sa.table(
    "idempotency_records", *map(sa.column, ["user_id", "idempotency_key", "created_at"])
)


def upgrade() -> None:
    # SQLite adds a NOT NULL column only with a default. No row keeps it.
    op.add_column(
        "transactions",
        sa.Column("idempotency_key", sa.Uuid(), nullable=False, server_default=UUID(int=0).hex),
    )
    op.execute(transactions.update().values(idempotency_key=transactions.c.id))
    # A record has the microsecond timestamp of every transaction that its request created,
    # whereas resource_id omits the trade of a cash-out and the debit of an investment.
    op.execute(
        transactions.update()
        .where(transactions.c.user_id == records.c.user_id)
        .where(transactions.c.created_at == records.c.created_at)
        .values(idempotency_key=records.c.idempotency_key)
    )


def downgrade() -> None:
    op.drop_column("transactions", "idempotency_key")
