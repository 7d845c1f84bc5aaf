import csv
import io
from datetime import timedelta

import pytest

from canji.accounts.users.ownership import lock_row
from canji.money.transactions.models import Transaction, TransactionType
from canji.money.transactions.service import reverse_debit
from canji.reporting.statements.csv_format import DESCRIPTION_BY_TYPE
from tests.support.remittances import PayPalDriver, get_handle
from tests.support.responses import get_error
from tests.support.trades import execute_swap
from tests.support.transactions import record_pending_withdrawal

AMOUNT_COLUMNS = ("Description", "Money in", "Money out", "Balance")


def request_statement(customer, from_date="2027-01-08", to_date="2027-01-08", asset_code=None):
    body = {"fromDate": from_date, "toDate": to_date, "assetCode": asset_code}
    return customer.post("/v1/statements", body)


def read_columns(response, *columns):
    rows = csv.DictReader(io.StringIO(response.json()["csv"].removeprefix("\ufeff"), newline=""))
    return [tuple(row[column] for column in columns) for row in rows]


def test_statement_covers_whole_lagos_days(environment, create_customer):
    customer = create_customer(NGN="10000")
    for delay, amount in [
        (timedelta(hours=13, minutes=59, seconds=59), "1000"),
        (timedelta(seconds=1), "2000"),
        (timedelta(hours=23, minutes=59, seconds=59), "500"),
        (timedelta(seconds=1), "3000"),
    ]:
        environment.advance_clock(delay)
        record_pending_withdrawal(environment, customer, amount)

    response = request_statement(customer, "2027-01-09", "2027-01-09")

    assert read_columns(response, "Date (Lagos time)", *AMOUNT_COLUMNS) == [
        ("2027-01-09", "Opening balance", "", "", "9000.00"),
        ("2027-01-09 00:00:00", "Withdrawal", "", "2000.00", "7000.00"),
        ("2027-01-09 23:59:59", "Withdrawal", "", "500.00", "6500.00"),
        ("2027-01-09", "Closing balance", "", "", "6500.00"),
    ]


def test_partial_chargeback_is_not_described_as_send(client, environment, create_customer):
    customer, paypal = create_customer(), PayPalDriver(client, environment)
    paypal.send_event(paypal.send_payment(get_handle(customer)), "REFUNDED", "30")

    rows = read_columns(request_statement(customer, asset_code="USD"), *AMOUNT_COLUMNS)

    assert rows[2] == ("Taken back by PayPal", "", "30.00", "65.30")


def test_trade_appears_under_both_assets(create_customer):
    customer = create_customer(BTC="0.01")
    execute_swap(customer)

    assert read_columns(request_statement(customer), "Asset", *AMOUNT_COLUMNS) == [
        ("NGN", "Opening balance", "", "", "0.00"),
        ("NGN", "Swap: BTC to NGN", "1479258.00", "", "1479258.00"),
        ("NGN", "Closing balance", "", "", "1479258.00"),
        ("BTC", "Opening balance", "", "", "0.00000000"),
        ("BTC", "Received", "0.01000000", "", "0.01000000"),
        ("BTC", "Swap: BTC to NGN", "", "0.01000000", "0.00000000"),
        ("BTC", "Closing balance", "", "", "0.00000000"),
    ]


def test_reversal_is_its_own_row(environment, create_customer):
    customer = create_customer(NGN="5000")
    withdrawal = record_pending_withdrawal(environment, customer)
    with environment.dependencies.begin_write() as uow:
        reverse_debit(uow, lock_row(uow, Transaction, withdrawal.id))

    assert read_columns(request_statement(customer), "Status", *AMOUNT_COLUMNS)[2:4] == [
        ("Reversed", "Withdrawal", "", "1000.00", "4000.00"),
        ("Reversed", "Reversal: Withdrawal", "1000.00", "", "5000.00"),
    ]


def test_single_asset_statement_keeps_every_decimal(create_customer):
    customer = create_customer(NGN="5000", ETH="0.000000000000000001")

    assert read_columns(request_statement(customer, asset_code="ETH"), "Balance") == [
        ("0.000000000000000000",),
        ("0.000000000000000001",),
        ("0.000000000000000001",),
    ]


def test_statement_omits_entries_of_another_user(create_customer):
    create_customer(NGN="5000")

    assert read_columns(request_statement(create_customer()), "Balance") == [("0.00",), ("0.00",)]


@pytest.mark.parametrize(
    ("name", "expected_cell"),
    [
        ("=1+1", "'=1+1"),
        ("+1+1", "'+1+1"),
        ("-1+1", "'-1+1"),
        ("@SUM(A1)", "'@SUM(A1)"),
        ("\t=1+1", "'\t=1+1"),
        ('Ọlá",=1+1\nLtd', 'Ọlá",=1+1\nLtd'),
    ],
)
def test_counterparty_stays_text(environment, create_customer, name, expected_cell):
    customer = create_customer(NGN="5000")
    record_pending_withdrawal(environment, customer, name=name)

    assert read_columns(request_statement(customer), "Counterparty")[2] == (expected_cell,)


@pytest.mark.parametrize(
    ("from_date", "to_date"),
    [
        ("2027-01-09", "2027-01-08"),
        ("0001-01-01", "2027-01-08"),
        ("2027-01-08", "9999-12-31"),
        ("2027-02-30", "2027-03-01"),
    ],
)
def test_statement_rejects_invalid_range(create_customer, from_date, to_date):
    response = request_statement(create_customer(), from_date, to_date)

    assert get_error(response) == (422, "validation_failed")


def test_every_transaction_type_has_a_description():
    assert set(DESCRIPTION_BY_TYPE) == set(TransactionType)
