import re
from datetime import timedelta
from decimal import Decimal

import pytest

from canji.back_office.console.formatting import format_abbreviated_naira
from canji.back_office.treasury.movements import ARRIVAL_TIMEOUT
from dev.fakes.rail import RailMode, RailName
from dev.treasury import PROVIDER_HOLDINGS
from tests.support.investments import request_investment
from tests.support.ledger import get_nonzero_totals
from tests.support.loans import create_disbursed_loan
from tests.support.naira import request_withdrawal
from tests.support.responses import get_error
from tests.support.staff import approve_latest_request, create_signed_in_staff
from tests.support.trades import execute_swap, request_quote
from tests.support.treasury import (
    BANK,
    BILLER,
    BITCOIN_NODE,
    LITECOIN_NODE,
    adjust_holding,
    list_differences,
    open_holdings,
    read_treasury,
    set_inventory,
    take_readings,
)


def post_movement(staff, kind, source=None, destination=None):
    """source and destination are each a holding and an amount."""
    fields = dict(zip(("source", "source_amount"), source or (), strict=False))
    fields.update(zip(("destination", "destination_amount"), destination or (), strict=False))
    return staff.post(
        "/treasury/movements", action="record_movement", kind=kind, note="Checked", **fields
    )


def get_page_text(staff, path):
    return " ".join(re.sub("<[^>]+>", " ", staff.get(path).raise_for_status().text).split())


@pytest.fixture
def opened_treasury(environment):
    open_holdings(environment, *map(str, PROVIDER_HOLDINGS))
    take_readings(environment, 1)


@pytest.mark.parametrize(
    ("kind", "source", "destination", "expected_inventories"),
    [
        ("capital_in", None, (BANK, " ₦1,500,000.50"), ["2500000.50", "1.00000000"]),
        ("capital_out", (BANK, "1 000 000"), None, ["0.00", "1.00000000"]),
        ("opening_balance", None, (BANK, "−250"), ["999750.00", "1.00000000"]),
        ("exchange", (BANK, "750000"), (BITCOIN_NODE, ".005"), ["250000.00", "1.00000000"]),
        (
            "transfer",
            (BITCOIN_NODE, "0.5"),
            ("cold_storage:BTC", "0.4999"),
            ["1000000.00", "0.99990000"],
        ),
        ("provider_charge", (BANK, "53.75"), None, ["999946.25", "1.00000000"]),
        ("loss", (BITCOIN_NODE, "0.25"), None, ["1000000.00", "0.75000000"]),
    ],
)
def test_approved_movement_changes_inventory(
    client, staff, kind, source, destination, expected_inventories
):
    set_inventory(client, NGN="1000000", BTC="1")

    post_movement(staff, kind, source, destination)
    approve_latest_request(client)

    inventories = [read_treasury(client, code)["inventory"] for code in ("NGN", "BTC")]
    assert inventories == expected_inventories


def test_movement_posts_nothing_before_approval(environment, staff):
    response = post_movement(staff, "provider_charge", (BANK, "53.75"))

    assert (response.status_code, get_nonzero_totals(environment)) == (303, {})


def test_invalid_movement_names_its_cause(client, environment, staff, create_customer):
    create_customer(NGN="500")
    set_inventory(client, NGN="1000")
    open_holdings(environment, BANK)
    cases = [
        ("capital_in", None, (BANK, "1,5"), "Enter a number"),
        ("capital_in", None, (BANK, "0"), "Enter an amount above zero."),
        ("capital_in", None, (BANK, "1.005"), "NGN has at most 2 decimals."),
        ("capital_in", None, ("fee_revenue:NGN", "1"), "Choose one from the list."),
        ("capital_out", None, None, "Choose where the money leaves."),
        ("capital_out", (BANK, "1000.01"), None, "only ₦1,000.00 beyond what it owes customers"),
        ("transfer", (BANK, "1500.01"), (BILLER, "1500"), "The ledger has only ₦1,500.00 there."),
        ("transfer", (BANK, "1"), (BILLER, "2"), "More can’t arrive than was sent."),
        ("transfer", (BANK, "1"), (BITCOIN_NODE, "1"), "Choose another place that holds NGN."),
        ("exchange", (BANK, "1"), (BILLER, "1"), "needs two different assets"),
        ("opening_balance", None, (BANK, "1"), "Its opening balance is already recorded."),
    ]

    for *movement, expected_text in cases:
        assert expected_text in post_movement(staff, *movement).text


def test_move_that_never_arrives_becomes_a_shortfall(client, environment, staff):
    post_movement(staff, "transfer", (BANK, "500000"), (BILLER, "500000"))
    approve_latest_request(client)
    adjust_holding(client, "NGN", "-500000")
    take_readings(environment, 1)
    differences_in_transit = list_differences(environment.dependencies)

    environment.clock.advance_time(ARRIVAL_TIMEOUT)

    assert differences_in_transit == {}
    assert list_differences(environment.dependencies) == {BILLER: -500_000}


def test_move_that_arrived_explains_no_later_shortfall(client, environment, staff):
    post_movement(staff, "transfer", (BILLER, "500000"), (BANK, "500000"))
    approve_latest_request(client)
    environment.biller.balance.add_amount(-500_000)
    adjust_holding(client, "NGN", "500000")
    take_readings(environment, 1)

    adjust_holding(client, "NGN", "-20000")

    assert list_differences(environment.dependencies) == {BANK: -20_000}


def test_undebited_payout_is_not_mistaken_for_arrival_of_move(
    client, environment, staff, create_customer
):
    environment.rails[RailName.PAYOUTS].set_mode(RailMode.PENDING)
    request_withdrawal(create_customer(NGN="40000"), "40000").raise_for_status()
    environment.run_due_jobs()
    # The fake debits a pending payout at once. This bank debits it after the reading.
    adjust_holding(client, "NGN", "40000")
    post_movement(staff, "transfer", (BILLER, "30000"), (BANK, "30000"))
    approve_latest_request(client)
    environment.biller.balance.add_amount(-30_000)
    take_readings(environment, 1)

    adjust_holding(client, "NGN", "-40000")

    assert list_differences(environment.dependencies) == {}


def test_outside_purchase_is_sold_only_once_it_arrives(client, environment, staff, customer):
    set_inventory(client, BTC="0")
    post_movement(staff, "exchange", (BANK, "750000"), (BITCOIN_NODE, "0.005"))
    approve_latest_request(client)
    errors = [get_error(request_quote(customer, "NGN", "BTC", toAmount="0.005"))]
    environment.advance_clock(timedelta(minutes=5))
    errors.append(get_error(request_quote(customer, "NGN", "BTC", toAmount="0.005")))
    page_text = get_page_text(staff, "/treasury")

    adjust_holding(client, "BTC", "0.005")
    environment.advance_clock(timedelta(minutes=5))

    assert errors == [(503, "liquidity_unavailable")] * 2
    assert "None 0.005 BTC on its way" in page_text
    assert request_quote(customer, "NGN", "BTC", toAmount="0.005").is_success


@pytest.mark.usefixtures("opened_treasury")
@pytest.mark.parametrize("path", ["/", "/treasury"])
def test_verdict_follows_readings(client, environment, staff, path):
    assert "Every balance is backed." in get_page_text(staff, path)

    adjust_holding(client, "LTC", "-10")
    environment.rails[RailName.PAYPAL].set_mode(RailMode.TIMEOUT)
    take_readings(environment, 2)

    text = get_page_text(staff, path)
    assert "Every balance is backed." not in text
    assert (
        "The Litecoin node holds 10 LTC less than the ledger says. "
        "Litecoin has been paused since 10:15 am."
    ) in text
    assert "There is no current balance from PayPal." in text


@pytest.mark.usefixtures("opened_treasury")
@pytest.mark.parametrize("path", ["/", "/treasury"])
def test_verdict_reports_a_failed_ledger_check(client, staff, path):
    client.put("/dev/ledger/reports", json={"violations": ["available=1 differs from entries=0"]})

    text = get_page_text(staff, path)

    assert "The ledger failed its last check." in text
    assert "Every balance is backed." not in text


@pytest.mark.usefixtures("opened_treasury")
def test_old_readings_back_nothing(environment, staff):
    environment.clock.advance_time(timedelta(minutes=15))

    assert "There is no current balance from the bank, the biller" in get_page_text(staff, "/")


def test_verdict_asks_for_opening_balances(client, environment, staff):
    adjust_holding(client, "NGN", "25000000")
    take_readings(environment, 1)

    assert "No opening balance is recorded for the bank, the biller" in get_page_text(staff, "/")
    assert 'value="25,000,000"' in staff.get(f"/treasury/holdings/{BANK}").text


def test_proposed_opening_balance_makes_holding_match(client, environment, staff):
    path = f"/treasury/holdings/{BANK}"
    adjust_holding(client, "NGN", "-1250000.50")
    take_readings(environment, 1)
    fields = dict(
        re.findall(r'<input[^>]* name="(\w+)"[^>]* value="([^"]*)"', staff.get(path).text)
    )

    staff.post(path, **fields, action="record_movement", note="Checked")
    approve_latest_request(client)
    take_readings(environment, 1)

    assert "Status Matches" in get_page_text(staff, path)


def test_page_shows_investments_loans_and_revenue(client, environment, create_customer):
    customer = create_customer(kyc_tier=1, NGN="100000", USDT="100")
    request_investment(customer, "100000", "Starter", "NGN")
    create_disbursed_loan(customer, "20000")
    execute_swap(customer, "100", "USDT", "USD")
    set_inventory(client, NGN="0")
    environment.advance_clock(timedelta(days=1))
    environment.price_feed.overrides.set_value("NGN", Decimal(1600))
    environment.advance_clock(timedelta(days=9))

    text = get_page_text(create_signed_in_staff(client), "/treasury")

    assert "Canji owes ₦136.98 more than it holds." in text
    assert "Naira ₦120,000.00 ₦120,136.98 None 99%" in text
    assert "Naira ₦20,000.00 ₦100,000.00 ₦136.98" in text
    assert "Not yet due ₦20,600.00 1 loan" in text
    assert re.search("8 Jan 2027 ₦1,550.00 ₦600.00 [^₦]+ ₦2,150.00", text)


def test_holding_page_lists_entries_since_last_match(client, environment, staff, create_customer):
    create_customer(LTC="3")
    take_readings(environment, 1)
    create_customer(LTC="10")
    adjust_holding(client, "LTC", "-10")
    take_readings(environment, 1)

    text = get_page_text(staff, f"/treasury/holdings/{LITECOIN_NODE}")

    assert re.findall(r"\+[\d,]+ LTC", text) == ["+10 LTC"]


@pytest.mark.parametrize(
    ("amount", "expected"),
    [
        ("477199999", "₦477.1m"),
        ("3429000000", "₦3.42bn"),
        ("20000000", "₦20m"),
        ("-999999.99", "−₦999,999"),
        ("-0.5", "₦0"),
    ],
)
def test_format_abbreviated_naira(amount, expected):
    assert format_abbreviated_naira(Decimal(amount)) == expected
