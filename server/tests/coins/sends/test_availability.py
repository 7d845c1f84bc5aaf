from datetime import timedelta
from decimal import Decimal

import pytest

from canji.coins.deposits.jobs import scan_deposits
from canji.core.assets import Network
from canji.money.switches.service import pause_rail
from tests.support.coins import BITCOIN_ADDRESS, TRON_ADDRESS, get_deposit_address, send_coins
from tests.support.responses import get_error

FUNDED = {"canSend": True, "isDelayed": False, "alternativeNetworks": []}
DELAYED = {"canSend": True, "isDelayed": True, "alternativeNetworks": []}


@pytest.fixture
def set_hot_wallet(environment):
    def set_amounts(network, **amounts):
        for asset_code, amount in amounts.items():
            balance = environment.chain_gateway.get_balance(network, asset_code)
            balance.add_amount(Decimal(amount) - balance.get_amount())
        scan_deposits(environment.dependencies, Network(network))

    return set_amounts


@pytest.fixture
def customer(create_customer, set_hot_wallet):
    customer = create_customer(kyc_tier=1, USDT="1000", BTC="0.01")
    set_hot_wallet("tron", USDT="100", TRX="500")
    set_hot_wallet("bsc", USDT="200", BNB="1")
    set_hot_wallet("ethereum", USDT="300", ETH="1")
    return customer


def get_availability(customer, amount, **query):
    query = {"assetCode": "USDT", "network": "tron", "amount": amount, **query}
    return customer.get("/v1/send-availability", **query).json()


@pytest.mark.parametrize(
    ("amount", "expected"),
    [
        ("100", FUNDED),
        (
            "100.000001",
            {"canSend": False, "isDelayed": False, "alternativeNetworks": ["bsc", "ethereum"]},
        ),
        ("300", {"canSend": False, "isDelayed": False, "alternativeNetworks": ["ethereum"]}),
        ("301", DELAYED),
    ],
)
def test_availability_names_the_networks_that_can_pay(customer, amount, expected):
    assert get_availability(customer, amount) == expected


def test_send_is_refused_before_its_pin_is_checked(customer):
    customer.pin = "9999"

    response = send_coins(customer, "250", "USDT", TRON_ADDRESS, "tron")

    assert get_error(response) == (422, "network_unavailable")
    assert response.json()["details"] == {"assetCode": "USDT", "networks": ["ethereum"]}


def test_hot_wallet_without_fees_cannot_pay(customer, set_hot_wallet):
    set_hot_wallet("tron", TRX="3")

    assert get_availability(customer, "20")["alternativeNetworks"] == ["bsc", "ethereum"]


def test_network_whose_minimum_is_higher_is_no_alternative(customer, set_hot_wallet):
    set_hot_wallet("bsc", USDT="0")

    assert get_availability(customer, "10", network="bsc") == DELAYED


def test_paused_network_is_no_alternative(customer, environment):
    with environment.dependencies.begin_write() as uow:
        pause_rail(uow, Network.BSC)

    assert get_availability(customer, "150")["alternativeNetworks"] == ["ethereum"]


def test_queued_send_uses_up_the_hot_wallet_once(customer, environment):
    send_coins(customer, "60", "USDT", TRON_ADDRESS, "tron").raise_for_status()
    while_queued = [get_availability(customer, amount)["canSend"] for amount in ("40", "41")]

    for _ in range(2):
        environment.advance_clock(timedelta(seconds=15))

    once_paid = [get_availability(customer, amount)["canSend"] for amount in ("40", "41")]
    assert while_queued == once_paid == [True, False]


def test_silent_node_cannot_pay(customer, environment, set_hot_wallet):
    environment.clock.advance_time(timedelta(minutes=6))
    set_hot_wallet("bsc")

    assert get_availability(customer, "20")["alternativeNetworks"] == ["bsc"]


def test_customer_address_needs_no_hot_wallet(customer, create_customer):
    address = get_deposit_address(create_customer(), "USDT", network="tron")

    assert get_availability(customer, "150", address=address) == FUNDED
    assert send_coins(customer, "150", "USDT", address, "tron").json()["status"] == "completed"


def test_send_with_no_alternative_is_accepted_and_waits(customer, set_hot_wallet):
    set_hot_wallet("bitcoin", BTC="0")

    assert send_coins(customer, "0.01", "BTC", BITCOIN_ADDRESS).json()["status"] == "pending"
