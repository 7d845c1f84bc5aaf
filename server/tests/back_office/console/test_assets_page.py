import re

import pytest

from canji.core.assets import AssetCode
from tests.support.assets import get_asset_id, pause_asset, set_pause
from tests.support.staff import list_audit_entries


@pytest.fixture
def bitcoin_id(environment):
    return get_asset_id(environment, "BTC")


def test_pause_disables_asset_in_portfolio(staff, customer, bitcoin_id):
    staff.post_decision("/assets", "pause_asset", bitcoin_id)

    balances = customer.get("/v1/portfolio").json()["balances"]
    assert [balance["assetCode"] for balance in balances if not balance["enabled"]] == ["BTC"]


def test_pause_is_audited(staff, environment, bitcoin_id):
    staff.post_decision("/assets", "pause_asset", bitcoin_id)

    [entry] = list_audit_entries(environment)
    assert (entry.action, entry.subject_description) == ("pause_asset", "Bitcoin")


def test_second_pause_is_a_conflict(staff, environment, bitcoin_id):
    pause_asset(environment, "BTC")

    assert staff.post_decision("/assets", "pause_asset", bitcoin_id).status_code == 409


def test_resume_enables_paused_asset(staff, customer, environment, bitcoin_id):
    pause_asset(environment, "BTC")

    staff.post_decision("/assets", "resume_asset", bitcoin_id)

    assert customer.get_balance("BTC")["enabled"] is True


def test_resume_does_not_override_disabled_assets_setting(staff, customer, environment, bitcoin_id):
    environment.dependencies.settings.disabled_assets = frozenset([AssetCode.BTC])
    pause_asset(environment, "BTC")

    staff.post_decision("/assets", "resume_asset", bitcoin_id)

    assert customer.get_balance("BTC")["enabled"] is False
    assert "can’t be enabled here" in staff.get("/assets", selected=bitcoin_id).text


def test_only_its_resolution_ends_a_shortfall_pause(client, staff, customer, bitcoin_id):
    set_pause(client, "BTC")

    states = []
    for action in ("pause_asset", "resume_asset", "resolve_shortfall"):
        staff.post_decision("/assets", action, bitcoin_id)
        states.append(customer.get_balance("BTC")["enabled"])

    assert states == [False, False, True]


def test_rail_is_paused_and_resumed_once(staff, customer):
    withdrawals_id = re.search(
        r'name="subject_id" value="(.+?)"', staff.get("/assets", tab="rails").text
    )[1]

    results = []
    for action in ("pause_rail", "pause_rail", "resume_rail", "resume_rail"):
        response = staff.post_decision("/assets", action, withdrawals_id)
        results.append((response.status_code, customer.get("/v1/pauses").json()["rails"]))

    assert results == [(303, ["withdrawals"]), (409, ["withdrawals"]), (303, []), (409, [])]
