import csv
import io
from datetime import timedelta
from decimal import Decimal

import pytest

from canji.back_office.console import transaction_export
from canji.core.clock import get_lagos_date
from tests.support.bills import AIRTIME, post_bill
from tests.support.coins import ETHEREUM_ADDRESS, send_coins
from tests.support.naira import request_withdrawal
from tests.support.staff import create_signed_in_staff, list_access_entries
from tests.support.trades import execute_swap


@pytest.fixture
def payments(environment, customer, create_customer):
    """Two customers' deposits, then a ₦5,000 withdrawal, a 0.5 ETH send and a 0.1 ETH swap."""
    holder = create_customer(ETH="1")
    withdrawal_id = request_withdrawal(customer, "5000").json()["id"]
    send_id = send_coins(holder).json()["id"]
    execute_swap(holder, "0.1", "ETH", "USD")
    environment.run_due_jobs()
    return {
        "withdrawal": customer.get_transaction(withdrawal_id),
        "send": holder.get_transaction(send_id),
    }


def list_types(staff, **filters):
    return [title.strip() for title in staff.list_row_titles("/transactions", **filters)]


def export_rows(staff, **filters):
    text = staff.get("/transactions/export", **filters).content.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text)))


@pytest.mark.usefixtures("payments")
@pytest.mark.parametrize(
    ("filters", "expected_types"),
    [
        (
            {"type": "", "status": "completed"},
            ["Swap", "Send", "Withdrawal", "Received", "Funding"],
        ),
        ({"type": "send"}, ["Send"]),
        ({"asset": "USD"}, ["Swap"]),
        ({"status": "pending"}, []),
        ({"minimum_ngn": "₦1,000,000"}, ["Send", "Received"]),
        ({"minimum_ngn": "5000", "maximum_ngn": "NGN 19 999.99"}, ["Withdrawal"]),
        ({"search": ETHEREUM_ADDRESS.upper()}, ["Send"]),
        ({"search": "012 345 6789"}, ["Withdrawal"]),
    ],
)
def test_filters_select_across_customers(staff, filters, expected_types):
    assert list_types(staff, **filters) == expected_types


def test_search_finds_hash_session_id_reference_and_own_account(staff, customer, payments):
    searches = [
        payments["send"]["externalRef"].removeprefix("0x").upper(),
        payments["withdrawal"]["externalRef"],
        payments["withdrawal"]["reference"].lower(),
        customer.get("/v1/virtual-account").json()["accountNumber"],
    ]

    results = [list_types(staff, search=search) for search in searches]

    assert results == [["Send"], ["Withdrawal"], ["Withdrawal"], ["Funding"]]


@pytest.mark.parametrize("search", ["0803 123 4567", "+2348031234567"])
def test_search_finds_airtime_by_any_form_of_its_number(staff, customer, search):
    post_bill(customer, AIRTIME)

    assert list_types(staff, search=search) == ["Bill"]


def test_dates_include_both_days(environment, staff, customer):
    today = get_lagos_date(environment.clock.get_time())

    assert list_types(staff, from_date=str(today), to_date=str(today)) == ["Funding"]
    assert list_types(staff, from_date=str(today + timedelta(days=1))) == []
    assert list_types(staff, to_date=str(today - timedelta(days=1))) == []


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("to_date", "9999-12-31"),
        ("to_date", "2025-12-31"),
        ("minimum_ngn", "1e999"),
        ("maximum_ngn", "5,00"),
        ("type", "gift"),
    ],
)
def test_invalid_filter_is_marked(staff, field, value):
    response = staff.get("/transactions", from_date="2026-01-01", **{field: value})

    assert response.status_code == 422
    assert f'name="{field}" aria-invalid="true"' in response.text


@pytest.mark.usefixtures("payments")
def test_export_lists_every_batch(staff, monkeypatch):
    monkeypatch.setattr(transaction_export, "BATCH_SIZE", 2)

    assert [(row["Type"], row["Amount"]) for row in export_rows(staff, asset="ETH")] == [
        ("swap", "0.100000000000000000"),
        ("send", "0.500000000000000000"),
        ("receive", "1.000000000000000000"),
    ]


def test_export_holds_no_connection_between_batches(environment, customer):
    pool = environment.dependencies.database.read_engine.pool

    chunks = transaction_export.generate_csv(environment.dependencies, [])

    assert [pool.checkedout() for _ in chunks] == [0, 0]


def test_export_keeps_formulas_and_account_numbers_as_text(environment, staff, customer):
    request_withdrawal(customer, "5000")
    environment.bank_rail.receive_deposit(customer.id, Decimal(700), sender_name='=HYPERLINK("x")')
    environment.run_due_jobs()

    deposit, withdrawal, _ = export_rows(staff)

    assert deposit["Counterparty"] == '\'=HYPERLINK("x")'
    assert withdrawal["Address or account"] == "'0123456789"


def test_export_is_audited_with_its_filters(environment, staff):
    export_rows(staff, asset="BTC", minimum_ngn="500")

    entry = list_access_entries(environment)[-1]
    assert (entry.action, entry.subject_description) == (
        "export_transactions",
        "Asset: BTC, Minimum: 500",
    )


@pytest.mark.parametrize(("role", "expected_status"), [("support", 403), ("finance", 200)])
def test_export_is_closed_to_support(client, role, expected_status):
    staff = create_signed_in_staff(client, role)

    assert staff.get("/transactions/export").status_code == expected_status
