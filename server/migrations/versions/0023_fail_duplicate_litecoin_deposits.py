"""Fail the pending deposits that would credit a Litecoin MWEB peg-out a second time

A peg-out was recorded twice: under a key that ends in ":None", and as the output that pays it.
"""

import json
from datetime import UTC, datetime

import sqlalchemy as sa
from alembic import op

revision = "0023"
down_revision = "0022"

REQUIRED_CONFIRMATION_COUNT = 6

deposits = sa.table(
    "deposits", *map(sa.column, ["key", "state", "deposit_address_id", "transaction_id"])
)
transactions = sa.table(
    "transactions",
    *map(sa.column, ["id", "amount", "details", "status", "latest_step"]),
    sa.column("created_at", sa.DateTime(timezone=True)),
    sa.column("updated_at", sa.DateTime(timezone=True)),
)
events = sa.table(
    "transaction_events",
    sa.column("transaction_id"),
    sa.column("step"),
    sa.column("created_at", sa.DateTime(timezone=True)),
)


def upgrade() -> None:
    credited_peg_outs = _list_deposits("final", "LTC:%:None")
    for deposit in _list_deposits("pending", "LTC:%"):
        if deposit.key.endswith(":None"):
            _fail_deposit(deposit, state="dropped")
        elif twin := next((row for row in credited_peg_outs if _is_twin(deposit, row)), None):
            credited_peg_outs.remove(twin)
            # A scan can report this output again, and ignores it only if it is final.
            _fail_deposit(deposit, state="final")


def _list_deposits(state: str, key_pattern: str) -> list[sa.Row]:
    query = (
        sa.select(deposits, transactions)
        .join_from(deposits, transactions, deposits.c.transaction_id == transactions.c.id)
        .where(deposits.c.state == state, deposits.c.key.like(key_pattern))
    )
    return list(op.get_bind().execute(query))


def _is_twin(output: sa.Row, peg_out: sa.Row) -> bool:
    """The scan that credited a peg-out left its output pending, with enough confirmations."""
    confirmation_count = json.loads(output.details)["confirmation_count"]
    return (output.deposit_address_id, output.amount) == (
        peg_out.deposit_address_id,
        peg_out.amount,
    ) and confirmation_count >= REQUIRED_CONFIRMATION_COUNT


def _fail_deposit(deposit: sa.Row, *, state: str) -> None:
    now = datetime.now(UTC)
    op.execute(deposits.update().where(deposits.c.key == deposit.key).values(state=state))
    op.execute(
        transactions.update()
        .where(transactions.c.id == deposit.transaction_id)
        .values(status="failed", latest_step="failed", updated_at=now)
    )
    op.execute(
        events.insert().values(transaction_id=deposit.transaction_id, step="failed", created_at=now)
    )
