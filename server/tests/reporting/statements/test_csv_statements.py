from datetime import timedelta

import pytest
from sqlmodel import delete

from canji.accounts.users.ownership import lock_row
from canji.money.prices.models import PriceRecord
from canji.money.transactions.models import Transaction, TransactionType
from canji.money.transactions.service import reverse_debit
from canji.reporting.documents.descriptions import DESCRIPTION_BY_TYPE
from tests.support.documents import read_columns, request_statement
from tests.support.naira import request_withdrawal
from tests.support.prices import refresh_price
from tests.support.remittances import PayPalDriver, get_handle
from tests.support.responses import get_error
from tests.support.trades import execute_swap
from tests.support.transactions import record_pending_withdrawal

AMOUNT_COLUMNS = ("Description", "Money in", "Money out", "Balance")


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
        ("\t=1+1", "'=1+1"),
        ("\u202e=1+1", "'=1+1"),
        ('Ọlá",=1+1\nLtd', 'Ọlá",=1+1 Ltd'),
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


VALUE_COLUMNS = ("Asset", "Fee", "Rate", "Rate unit", "Naira value")


@pytest.mark.parametrize(
    ("from_amount", "from_asset", "to_asset", "expected_rows"),
    [
        (
            "100000",
            "NGN",
            "BTC",
            [
                ("NGN", "1000.00", "149420000.00", "NGN per BTC", "100000.00"),
                ("BTC", "0.00000669", "149420000.00", "NGN per BTC", "100000.00"),
            ],
        ),
        (
            "500",
            "USDT",
            "NGN",
            [
                ("NGN", "7750.00", "1550.00", "NGN per USDT", "767250.00"),
                ("USDT", "5.000000", "1550.00", "NGN per USDT", "767250.00"),
            ],
        ),
        (
            "0.01",
            "BTC",
            "USD",
            [
                ("USD", "9.64", "96400.00", "USD per BTC", "1479258.00"),
                ("BTC", "0.00010000", "96400.00", "USD per BTC", "1494200.00"),
            ],
        ),
    ],
)
def test_trade_has_its_fee_rate_and_naira_value(
    create_customer, from_amount, from_asset, to_asset, expected_rows
):
    customer = create_customer(**{from_asset: from_amount})
    reference = execute_swap(customer, from_amount, from_asset, to_asset).json()["reference"]

    rows = read_columns(request_statement(customer), "Reference", *VALUE_COLUMNS)

    assert [row[1:] for row in rows if row[0] == reference] == expected_rows


def test_coin_deposit_keeps_the_value_of_its_time(environment, create_customer):
    customer = create_customer(BTC="0.01")
    refresh_price(environment, "BTC", "100000")

    rows = read_columns(request_statement(customer, asset_code="BTC"), *VALUE_COLUMNS)

    assert rows[1] == ("BTC", "0.00000000", "149420000.00", "NGN per BTC", "1494200.00")


def test_value_without_a_recorded_price_is_empty(environment, create_customer):
    customer = create_customer(BTC="0.01")
    with environment.dependencies.begin_write() as uow:
        uow.session.exec(delete(PriceRecord))

    rows = read_columns(request_statement(customer, asset_code="BTC"), "Rate", "Naira value")

    assert rows[1] == ("", "")


def test_withdrawal_names_its_account_and_narration(create_customer):
    customer = create_customer(NGN="5000")
    request_withdrawal(customer, "1000", narration="=School fees")

    columns = ("Counterparty bank", "Counterparty account", "Narration")
    rows = read_columns(request_statement(customer), *columns)

    assert rows[2] == ("GTBank", "'0123456789", "'=School fees")


def test_released_columns_come_first(create_customer):
    assert (
        request_statement(create_customer())
        .json()["csv"]
        .startswith(
            '\ufeff"Date (Lagos time)","Asset","Description","Counterparty","Reference","Status",'
            '"Money in","Money out","Balance",'
        )
    )
