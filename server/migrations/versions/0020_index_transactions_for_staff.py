"""Index transactions for staff"""

import json

import sqlalchemy as sa
from alembic import op

revision = "0020"
down_revision = "0019"

BATCH_SIZE = 5_000
DESTINATION_FIELDS = ("address", "account_number", "customer_ref")

transactions = sa.table(
    "transactions", sa.column("id", sa.Uuid()), sa.column("details"), sa.column("destination")
)


def upgrade() -> None:
    op.add_column("transactions", sa.Column("destination", sa.String()))
    _fill_destinations()
    op.create_index("ix_transactions_created", "transactions", ["created_at", "id"])
    for name in ("destination", "external_ref"):
        is_set = sa.column(name).is_not(None)
        op.create_index(
            f"ix_transactions_{name}",
            "transactions",
            [name],
            sqlite_where=is_set,
            postgresql_where=is_set,
        )
    op.create_index("ix_virtual_accounts_account_number", "virtual_accounts", ["account_number"])


def _fill_destinations() -> None:
    connection = op.get_bind()
    query = sa.select(transactions).order_by(transactions.c.id).limit(BATCH_SIZE)
    update = transactions.update().where(transactions.c.id == sa.bindparam("row_id"))
    rows = connection.execute(query).all()
    while rows:
        values = [
            {"row_id": row.id, "destination": destination.lower()}
            for row in rows
            if (destination := _find_destination(json.loads(row.details)))
        ]
        if values:
            connection.execute(update, values)
        rows = connection.execute(query.where(transactions.c.id > rows[-1].id)).all()


def _find_destination(details: dict[str, str | None]) -> str | None:
    return next(filter(None, map(details.get, DESTINATION_FIELDS)), None)
