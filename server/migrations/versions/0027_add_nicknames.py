"""Add nicknames, and the counterparty ids that they attach to"""

import json
import re
from typing import Any
from uuid import uuid5

import sqlalchemy as sa
from alembic import op

revision = "0027"
down_revision = "0026"

BATCH_SIZE = 5_000
DIRECTION_CONTROL_PATTERN = re.compile(r"[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]")
# A payment to another customer's address stored no network, because each asset had only one.
NETWORK_BY_ASSET = {
    "BTC": "bitcoin",
    "DASH": "dash",
    "ETH": "ethereum",
    "LTC": "litecoin",
    "USDT": "ethereum",
}

transactions = sa.table(
    "transactions",
    sa.column("id", sa.Uuid()),
    sa.column("user_id", sa.Uuid()),
    sa.column("counterparty_id", sa.Uuid()),
    *map(sa.column, ("type", "asset_code", "details")),
)
transfers = sa.table(
    "transfers",
    *(sa.column(name, sa.Uuid()) for name in ("id", "recipient_id", "credit_transaction_id")),
)
address_book_entries = sa.table(
    "address_book_entries",
    sa.column("user_id", sa.Uuid()),
    *map(sa.column, ("label", "asset_code", "network", "address")),
)


def upgrade() -> None:
    nicknames = op.create_table(
        "nicknames",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("counterparty_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name="fk_nicknames_user_id"),
        sa.PrimaryKeyConstraint("user_id", "counterparty_id", name="pk_nicknames"),
    )
    op.add_column("transactions", sa.Column("counterparty_id", sa.Uuid()))
    op.add_column(
        "transactions",
        sa.Column("is_user_initiated", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    _fill_counterparty_ids()
    is_set = sa.column("counterparty_id").is_not(None)
    op.create_index(
        "ix_transactions_counterparty_id",
        "transactions",
        ["counterparty_id"],
        sqlite_where=is_set,
        postgresql_where=is_set,
    )
    _copy_address_labels(nicknames)


def _fill_counterparty_ids() -> None:
    connection = op.get_bind()
    query = (
        sa.select(transactions, transfers.c.recipient_id, transfers.c.credit_transaction_id)
        .outerjoin(transfers, transfers.c.id == transactions.c.id)
        .where(transactions.c.type.in_(("withdraw", "bill", "send")))
        .order_by(transactions.c.id)
        .limit(BATCH_SIZE)
    )
    update = transactions.update().where(transactions.c.id == sa.bindparam("row_id"))
    debits = connection.execute(query).all()
    while debits:
        if values := [value for debit in debits for value in _list_updates(debit)]:
            connection.execute(update, values)
        debits = connection.execute(query.where(transactions.c.id > debits[-1].id)).all()


# Any, because the row's columns are untyped.
def _list_updates(debit: sa.Row[*tuple[Any, ...]]) -> list[dict[str, object]]:
    """Return the update of debit and, for a transfer by phone number, that of its credit."""
    updates: list[dict[str, object]] = []
    match json.loads(debit.details):
        case {"kind": "withdrawal", "bank_code": bank_code, "account_number": account_number}:
            name = f"bank:{bank_code}:{account_number}"
        case {"kind": "bill", "category": "airtime" | "data", "customer_ref": customer_ref}:
            name = f"phone:{customer_ref}"
        case {"kind": "bill", "category": category, "customer_ref": customer_ref}:
            name = f"{category}:{customer_ref}"
        case {"address": str(address)} as details:
            network = details.get("network") or NETWORK_BY_ASSET[debit.asset_code]
            name = f"address:{debit.asset_code}:{network}:{address}"
        case {"kind": "transfer"}:
            name = f"user:{debit.recipient_id}"
            if credit_id := debit.credit_transaction_id:
                sender_id = uuid5(debit.recipient_id, f"user:{debit.user_id}")
                updates.append({"row_id": credit_id, "counterparty_id": sender_id})
        case _:
            return []
    return [*updates, {"row_id": debit.id, "counterparty_id": uuid5(debit.user_id, name)}]


def _copy_address_labels(nicknames: sa.Table) -> None:
    rows = [
        {
            "user_id": entry.user_id,
            "counterparty_id": uuid5(
                entry.user_id, f"address:{entry.asset_code}:{entry.network}:{entry.address}"
            ),
            "text": text,
        }
        for entry in op.get_bind().execute(sa.select(address_book_entries))
        if (text := " ".join(DIRECTION_CONTROL_PATTERN.sub("", entry.label).split()))
    ]
    op.bulk_insert(nicknames, rows)
