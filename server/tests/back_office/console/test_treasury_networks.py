import re
from datetime import timedelta
from decimal import Decimal

import pytest

from canji.coins.deposits.jobs import scan_deposits
from canji.core.assets import Network


def scan_networks(environment, networks=tuple(Network)):
    for network in networks:
        scan_deposits(environment.dependencies, network)


def read_page(staff):
    """Return the warnings about networks, and the text of Tron's row."""
    page = staff.get("/treasury").text
    row = re.search(r"Tron</strong>(.*?)</tr>", page, re.DOTALL)[1]
    warnings = re.findall(r"<strong>(The (?:hot wallet|deposit scan) .*?)</strong>", page)
    return warnings, " ".join(re.sub("<[^>]+>", " ", row).split())


def test_funded_network_shows_coins_fees_and_lag(staff, environment):
    scan_networks(environment)
    environment.clock.advance_time(timedelta(minutes=2))

    assert read_page(staff) == ([], "1,000,000 USDT 100,000 TRX 2 min Healthy")


@pytest.mark.parametrize(
    ("asset_code", "change", "expected_warnings"),
    [
        ("TRX", "-99300", []),
        ("TRX", "-99301", ["The hot wallet is low on fees on Tron."]),
        ("USDT", "-999200", []),
        ("USDT", "-999201", ["The hot wallet is low on coins on Tron."]),
    ],
)
def test_low_hot_wallet_is_a_warning(
    staff, environment, create_customer, asset_code, change, expected_warnings
):
    create_customer(USDT="800")
    environment.chain_gateway.get_balance(Network.TRON, asset_code).add_amount(Decimal(change))

    scan_networks(environment)

    assert read_page(staff)[0] == expected_warnings


def test_silent_node_is_late_and_has_no_balance(staff, environment):
    scan_networks(environment)
    environment.clock.advance_time(timedelta(minutes=6))

    scan_networks(environment, set(Network) - {Network.TRON})

    assert read_page(staff) == (
        ["The deposit scan is late on Tron."],
        "Unknown Unknown 6 min No reply Scan is late",
    )
