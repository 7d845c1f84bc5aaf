import pytest

from canji.accounts.outbox.jobs import send_outbox_messages
from canji.back_office.treasury.jobs import reconcile_holdings
from canji.core.assets import AssetCode
from canji.money.assets.service import resume_asset_after_shortfall
from dev.fakes.outbox import Outbox
from dev.fakes.rail import RailMode, RailName
from tests.support.responses import get_error
from tests.support.staff import Staff
from tests.support.trades import request_quote
from tests.support.treasury import (
    BANK,
    BILLER,
    LITECOIN_NODE,
    PAYPAL,
    adjust_holding,
    list_paused_assets,
    open_holdings,
    read_treasury,
    take_readings,
)


@pytest.fixture(autouse=True)
def record_opening_balances(environment):
    open_holdings(environment, BANK, BILLER, PAYPAL, LITECOIN_NODE)


def deliver_alerts(environment):
    send_outbox_messages(environment.dependencies)
    return Outbox(environment.store).list_messages()


def test_second_short_reading_pauses_trades_both_ways(client, environment, create_customer):
    customer = create_customer()
    adjust_holding(client, "LTC", "-10")

    take_readings(environment, 1)
    paused_after_first = list_paused_assets(environment)
    take_readings(environment, 1)

    assert (paused_after_first, list_paused_assets(environment)) == ([], ["LTC"])
    for pair in (("LTC", "NGN"), ("NGN", "LTC")):
        assert get_error(request_quote(customer, *pair, fromAmount="100")) == (
            422,
            "asset_disabled",
        )


@pytest.mark.parametrize(
    ("asset_code", "change", "expected_assets"),
    [
        ("NGN", "-10000.00", []),
        ("NGN", "-10000.01", ["NGN"]),
        ("NGN", "5000000.00", []),
        ("USD", "-6.45", []),
        ("USD", "-6.46", ["USD"]),
        pytest.param("BTC", "-1.00000000", [], id="no opening balance"),
    ],
)
def test_every_difference_is_reported_and_a_large_shortfall_pauses(
    client, environment, asset_code, change, expected_assets
):
    adjust_holding(client, asset_code, change)

    take_readings(environment, 2)

    assert read_treasury(client, asset_code)["discrepancy"] == change
    assert list_paused_assets(environment) == expected_assets


def test_surplus_at_biller_does_not_offset_shortfall_at_bank(client, environment):
    adjust_holding(client, "NGN", "-50000")
    environment.biller.balance.add_amount(80_000)

    take_readings(environment, 2)

    assert read_treasury(client, "NGN")["discrepancy"] == "-50000.00"
    assert list_paused_assets(environment) == ["NGN"]


def test_match_between_short_readings_resets_count(client, environment):
    for change in ("-10", "10", "-10"):
        adjust_holding(client, "LTC", change)
        take_readings(environment, 1)

    assert list_paused_assets(environment) == []


def test_unanswered_reading_neither_counts_nor_resets(client, environment):
    adjust_holding(client, "LTC", "-10")
    observed_pauses = []

    for mode in (RailMode.SUCCEED, RailMode.TIMEOUT, RailMode.SUCCEED):
        environment.rails[RailName.CHAINS].set_mode(mode)
        take_readings(environment, 1)
        observed_pauses.append(list_paused_assets(environment))

    assert observed_pauses == [[], [], ["LTC"]]


def test_unanswering_provider_does_not_stop_the_others(client, environment):
    environment.rails[RailName.PAYPAL].set_mode(RailMode.TIMEOUT)
    adjust_holding(client, "NGN", "-50000")

    take_readings(environment, 2)

    assert read_treasury(client, "USD")["discrepancy"] is None
    assert list_paused_assets(environment) == ["NGN"]


def test_simultaneous_runs_are_one_reading(client, environment):
    adjust_holding(client, "LTC", "-10")

    for _ in range(2):
        reconcile_holdings(environment.dependencies)

    assert list_paused_assets(environment) == []


def test_pause_is_logged_and_emailed_once_to_finance_and_admins(client, environment, caplog):
    finance, admin, _ = (Staff(client, role=role) for role in ("finance", "admin", "support"))
    adjust_holding(client, "LTC", "-10")

    take_readings(environment, 3)

    alerts = deliver_alerts(environment)
    assert sorted(alert.to for alert in alerts) == sorted([finance.email, admin.email])
    assert alerts[0].subject == "Litecoin is paused for a shortfall"
    assert alerts[0].text.startswith("The Litecoin node holds 10 LTC less than the ledger says.")
    errors = {record.message for record in caplog.records if record.levelname == "ERROR"}
    assert errors == {f"Shortfall: holding={LITECOIN_NODE} difference=-10.00000000"}


def test_alert_is_sent_after_email_outage_that_outlasts_shortfall(client, environment):
    finance = Staff(client, role="finance")
    adjust_holding(client, "LTC", "-10")
    environment.rails[RailName.EMAIL].set_mode(RailMode.FAIL)
    take_readings(environment, 2)
    deliver_alerts(environment)
    adjust_holding(client, "LTC", "10")
    take_readings(environment, 1)

    environment.rails[RailName.EMAIL].set_mode(RailMode.SUCCEED)

    assert [alert.to for alert in deliver_alerts(environment)] == [finance.email]


def test_pause_outlasts_shortfall(client, environment):
    adjust_holding(client, "LTC", "-10")
    take_readings(environment, 2)

    adjust_holding(client, "LTC", "10")
    take_readings(environment, 1)

    assert list_paused_assets(environment) == ["LTC"]


def test_asset_resumed_while_still_short_is_paused_again(client, environment):
    adjust_holding(client, "LTC", "-10")
    take_readings(environment, 2)
    with environment.dependencies.begin_write() as uow:
        resume_asset_after_shortfall(uow, AssetCode.LTC)

    take_readings(environment, 1)

    assert list_paused_assets(environment) == ["LTC"]
