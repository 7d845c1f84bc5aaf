from dataclasses import replace
from datetime import timedelta
from decimal import Decimal
from unittest.mock import ANY, patch

import pytest
from sqlalchemy import MetaData, NullPool, create_engine, inspect

from tests.support.environment import migrate_url
from tests.support.naira import get_naira_balance, request_withdrawal
from tests.support.trades import execute_swap

PENDING_WITHDRAWAL_KEY = "00000000-0000-4000-8000-000000000009"
DERIVED_TABLE_PREFIXES = ("alembic_version", "search_index")
# test_price_records.py finds each of its values in the table that replaced it.
REPLACED_TABLE_NAME = "price_samples"


def read_rows(engine, metadata):
    with engine.connect() as connection:
        return {
            name: connection.execute(table.select().order_by(*table.primary_key)).all()
            for name, table in metadata.tables.items()
        }


@pytest.mark.parametrize(("release", "table_count"), [("1.0.0", 50), ("1.1.0", 52)])
def test_upgrade_keeps_every_row_and_value(released_database_url, table_count):
    engine = create_engine(released_database_url, poolclass=NullPool)
    released_metadata = MetaData()
    released_metadata.reflect(
        engine,
        only=lambda name, _: not name.startswith((*DERIVED_TABLE_PREFIXES, REPLACED_TABLE_NAME)),
    )
    released_rows = read_rows(engine, released_metadata)

    migrate_url(released_database_url)

    assert len([rows for rows in released_rows.values() if rows]) == table_count
    assert read_rows(engine, released_metadata) == released_rows


@pytest.mark.parametrize("release", ["1.0.0"])
def test_failed_upgrade_leaves_released_schema(released_database_url):
    with patch("alembic.op.add_column", side_effect=MemoryError), pytest.raises(MemoryError):
        migrate_url(released_database_url)

    assert not inspect(create_engine(released_database_url, poolclass=NullPool)).has_table("assets")


def test_portfolio_shows_stored_balances(customer):
    balances = customer.get("/v1/portfolio").json()["balances"]

    assert [(row["assetCode"], row["available"], row["locked"]) for row in balances[:5]] == [
        ("NGN", "174289.79", "5500.00"),
        ("USD", "110.73", "0.00"),
        ("BTC", "0.01786479", "0.00100000"),
        ("ETH", "0.500000000000000001", "0.500000000000000000"),
        ("USDT", "25.000000", "0.000000"),
    ]


def test_activity_lists_stored_transactions(customer):
    transactions = customer.list_transactions(limit=100)

    assert [(row["type"], row["status"], row["amount"]) for row in transactions] == [
        ("receive", "completed", "25.000000"),
        ("receive", "pending", "2.00000000"),
        ("fund", "pending", "3000.00"),
        ("bill", "pending", "500.00"),
        ("send", "pending", "0.00100000"),
        ("withdraw", "pending", "5000.00"),
        ("send", "pending", "0.500000000000000000"),
        ("remittance", "pending", "1433.70"),
        ("swap", "completed", "47.50"),
        ("remittance", "completed", "47.50"),
        ("send", "completed", "30.00"),
        ("remittance", "completed", "95.30"),
        ("loan_repay", "completed", "600.00"),
        ("loan_disburse", "completed", "20000.00"),
        ("invest", "completed", "50.00"),
        ("bill", "completed", "10000.00"),
        ("send", "completed", "2500.00"),
        ("withdraw", "completed", "20000.00"),
        ("sell", "completed", "0.00013521"),
        ("swap", "completed", "0.00100000"),
        ("receive", "completed", "1.000000000000000001"),
        ("receive", "completed", "0.02000000"),
        ("fund", "completed", "100000.00"),
    ]


def test_activity_rows_equal_their_receipts(customer):
    rows = customer.list_transactions(limit=100)

    receipts = [customer.get_transaction(row["id"]) for row in rows]

    assert len(rows) == 23
    receipt_fields = {"timeline": ANY, "explorerUrl": ANY, "latePayment": ANY}
    assert [row | receipt_fields for row in rows] == receipts


def test_stored_pin_authorizes_payment(customer):
    swap = execute_swap(customer, "0.01").json()

    assert (swap["status"], swap["toAmount"]) == ("completed", "1479258.00")


def test_stored_idempotency_key_replays_without_second_debit(customer):
    [withdrawal] = customer.list_transactions(type="withdraw", status="pending")

    response = request_withdrawal(customer, "5000", idempotency_key=PENDING_WITHDRAWAL_KEY)

    assert response.json()["id"] == withdrawal["id"]
    assert get_naira_balance(customer) == ("174289.79", "5500.00")


def test_queued_and_submitted_operations_complete(customer, environment):
    debits = [row for row in customer.list_transactions(status="pending") if not row["isCredit"]]

    environment.run_due_jobs()

    statuses = [customer.get_transaction(debit["id"])["status"] for debit in debits]
    assert statuses == ["completed"] * 4


def test_held_remittance_is_credited_when_its_hold_ends(customer, environment):
    # A release reads the capture from PayPal, and a dump has none of the fake's records.
    held = customer.list_transactions(type="remittance")[0]
    gateway = environment.paypal_gateway
    gross_amount = Decimal(held["details"]["grossAmount"])
    payment = gateway.create_payment(gross_amount, custom_id=None, payer_name=held["counterparty"])
    gateway.payments.set_value(held["externalRef"], replace(payment, id=held["externalRef"]))

    environment.advance_clock(timedelta(hours=72))

    assert customer.list_transactions(type="remittance")[0]["status"] == "completed"


@pytest.mark.parametrize("release", ["1.1.0"])
def test_queued_token_send_completes(second_customer, environment):
    environment.run_due_jobs()

    [send] = second_customer.list_transactions(type="send", assetCode="USDT")
    assert (send["status"], send["amount"]) == ("completed", "100.000000")
