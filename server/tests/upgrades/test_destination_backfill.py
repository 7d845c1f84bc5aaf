from sqlmodel import select

from canji.money.transactions.models import Transaction
from canji.money.transactions.search import find_destination


def test_stored_transactions_get_their_destination(environment):
    with environment.dependencies.begin_read() as uow:
        rows = uow.session.exec(select(Transaction)).all()

    assert {row.type for row in rows if row.destination} == {"bill", "receive", "send", "withdraw"}
    assert [row.destination or "" for row in rows] == [
        (find_destination(row.details) or "").lower() for row in rows
    ]
