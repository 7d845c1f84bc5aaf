"""USDT on several networks, through the API."""

import pytest
from sqlmodel import select

from canji.core.assets import Network
from canji.money.ledger.models import LedgerEntry
from tests.support.coins import ETHEREUM_ADDRESS, TRON_ADDRESS, get_deposit_address, send_coins
from tests.support.ledger import list_platform_entries
from tests.support.responses import get_error


@pytest.fixture
def customer(create_customer):
    return create_customer(kyc_tier=1, USDT="100")


def deposit_usdt(client, customer, network, amount):
    body = {"userId": str(customer.id), "assetCode": "USDT", "amount": amount, "network": network}
    return client.post("/dev/deposits", json=body)


def list_usdt_networks(customer):
    items = customer.get("/v1/networks").json()["items"]
    return [item for item in items if item["assetCode"] == "USDT"]


def save_usdt_address(customer, network, label):
    body = {"assetCode": "USDT", "network": network, "address": ETHEREUM_ADDRESS, "label": label}
    return customer.post("/v1/address-book", body)


def test_api_describes_each_network(customer):
    fields = ("name", "tokenStandard", "decimals", "minimumSend", "contractAddress")

    assert [tuple(item[name] for name in fields) for item in list_usdt_networks(customer)] == [
        ("Tron", "TRC-20", 6, "20", "TR7NHqjeKQxGTCi8q8ZY4pL8otSzgjLj6t"),
        ("BNB Smart Chain", "BEP-20", 18, "5", "0x55d398326f99059fF775485246999027B3197955"),
        ("Ethereum", "ERC-20", 6, "20", "0xdAC17F958D2ee523a2206206994597C13D831ec7"),
    ]


def test_network_without_node_is_not_offered(customer, environment):
    environment.dependencies.settings.disabled_networks = frozenset([Network.TRON])

    responses = [
        customer.get("/v1/deposit-addresses/USDT", network="tron"),
        customer.post("/v1/addresses/parse", {"assetCode": "USDT", "addressOrUri": TRON_ADDRESS}),
        send_coins(customer, "20", "USDT", TRON_ADDRESS, "tron"),
    ]

    assert [item["network"] for item in list_usdt_networks(customer)] == ["bsc", "ethereum"]
    assert [get_error(response) for response in responses] == [(422, "network_unavailable")] * 3


def test_bare_hex_address_does_not_default_to_the_only_offered_network(customer, environment):
    environment.dependencies.settings.disabled_networks = frozenset([Network.BSC])
    body = {"assetCode": "USDT", "addressOrUri": ETHEREUM_ADDRESS}

    parsed = customer.post("/v1/addresses/parse", body).json()

    assert (parsed["network"], parsed["networks"]) == (None, ["ethereum"])


def test_bsc_shares_the_ethereum_deposit_address(customer):
    default = customer.get("/v1/deposit-addresses/USDT").json()

    bsc = customer.get("/v1/deposit-addresses/USDT", network="bsc").json()

    assert (default["network"], bsc) == ("ethereum", {**default, "network": "bsc"})


def test_asset_has_no_address_on_a_network_that_does_not_carry_it(customer):
    response = customer.get("/v1/deposit-addresses/ETH", network="bsc")

    assert get_error(response) == (422, "validation_failed")


def test_deposits_make_one_balance_and_settle_per_network(client, customer, environment):
    deposit_usdt(client, customer, "tron", "30")
    deposit_usdt(client, customer, "bsc", "7")

    query = select(LedgerEntry).where(
        LedgerEntry.account == "chain_settlement", LedgerEntry.transaction_id.is_not(None)
    )
    with environment.dependencies.begin_read() as uow:
        settlements = {entry.network: entry.amount for entry in uow.session.exec(query)}
    assert settlements == {"ethereum": -100, "tron": -30, "bsc": -7}
    assert customer.get_available("USDT") == "137.000000"


@pytest.mark.parametrize(
    ("network", "address", "expected_fee", "expected_url_prefix"),
    [
        ("tron", TRON_ADDRESS, "-6.7735 TRX", "https://tronscan.org/#/transaction/"),
        ("bsc", ETHEREUM_ADDRESS, "-0.0000035 BNB", "https://bscscan.com/tx/"),
    ],
)
def test_send_uses_the_requested_network(
    customer, environment, network, address, expected_fee, expected_url_prefix
):
    accepted = send_coins(customer, "20", "USDT", address, network).json()
    environment.run_due_jobs()

    send = customer.get_transaction(accepted["id"])
    assert (send["status"], send["details"]["network"]) == ("completed", network)
    assert (accepted["explorerUrl"], send["explorerUrl"]) == (
        None,
        expected_url_prefix + send["externalRef"],
    )
    assert list_platform_entries(environment, "network_fees") == [expected_fee]


@pytest.mark.parametrize(
    ("network", "address", "amount", "expected_status"),
    [
        ("bsc", ETHEREUM_ADDRESS, "4.999999", 422),
        ("bsc", ETHEREUM_ADDRESS, "5", 200),
        ("bsc", ETHEREUM_ADDRESS, "5.0000001", 422),
        ("bsc", TRON_ADDRESS, "20", 422),
        ("tron", TRON_ADDRESS, "19.999999", 422),
        ("tron", ETHEREUM_ADDRESS, "20", 422),
        ("ethereum", ETHEREUM_ADDRESS, "19.999999", 422),
        ("ethereum", f"ethereum:{ETHEREUM_ADDRESS}@56", "20", 422),
    ],
)
def test_each_network_has_its_own_minimum_and_format(
    customer, network, address, amount, expected_status
):
    assert send_coins(customer, amount, "USDT", address, network).status_code == expected_status


@pytest.mark.parametrize("network", ["bsc", "tron"])
def test_deposit_addresses_are_recognized_on_every_network(customer, create_customer, network):
    addresses = [
        get_deposit_address(owner, "USDT", network=network)
        for owner in (customer, create_customer())
    ]

    own, other = (send_coins(customer, "20", "USDT", address, network) for address in addresses)

    assert get_error(own) == (422, "own_address")
    assert other.json()["details"]["kind"] == "transfer"


def test_address_is_saved_once_per_network(customer):
    responses = [
        save_usdt_address(customer, network, "Emeka") for network in ("bsc", "ethereum", "bsc")
    ]

    assert [response.json().get("network") for response in responses] == ["bsc", "ethereum", None]
    assert get_error(responses[2]) == (409, "already_exists")


@pytest.mark.parametrize(
    ("network", "expected"), [("bsc", ("Binance", True)), ("ethereum", (None, False))]
)
def test_label_and_payment_history_apply_to_their_own_network(
    customer, environment, network, expected
):
    save_usdt_address(customer, "bsc", "Binance")
    send_coins(customer, "20", "USDT", network="bsc")
    environment.run_due_jobs()

    body = {"assetCode": "USDT", "network": network, "addressOrUri": ETHEREUM_ADDRESS}
    result = customer.post("/v1/addresses/parse", body).json()

    assert (result["savedLabel"], result["wasPaid"]) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [(ETHEREUM_ADDRESS, (None, ["bsc", "ethereum"])), (TRON_ADDRESS, ("tron", ["tron"]))],
)
def test_parse_names_a_network_only_if_one_fits(customer, text, expected):
    result = customer.post(
        "/v1/addresses/parse", {"assetCode": "USDT", "addressOrUri": text}
    ).json()

    assert (result["network"], result["networks"]) == expected
