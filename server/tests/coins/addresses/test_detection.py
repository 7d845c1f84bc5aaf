import pytest

from tests.support.coins import BITCOIN_ADDRESS, ETHEREUM_ADDRESS, TRON_ADDRESS


def detect_addresses(customer, text):
    return customer.post("/v1/addresses/detect", {"addressOrUri": text}).json()


@pytest.mark.parametrize(
    ("text", "expected_coins"),
    [
        (f"bitcoin:{BITCOIN_ADDRESS}?amount=0.01", [("BTC", "bitcoin")]),
        (f"My USDT address: {TRON_ADDRESS} thanks", [("USDT", "tron")]),
        (ETHEREUM_ADDRESS, [("ETH", "ethereum"), ("USDT", None)]),
        (f"ethereum:{ETHEREUM_ADDRESS}?value=1e18", [("ETH", "ethereum")]),
    ],
)
def test_text_lists_the_coins_that_it_can_pay(create_customer, text, expected_coins):
    items = detect_addresses(create_customer(), text)["items"]

    assert [(item["assetCode"], item["network"]) for item in items] == expected_coins


@pytest.mark.parametrize("address", [BITCOIN_ADDRESS, ETHEREUM_ADDRESS, TRON_ADDRESS])
def test_typo_is_reported_by_the_intended_coin(create_customer, address):
    error = detect_addresses(create_customer(), f"{address[:-1]}2")

    assert (error["code"], error["details"]["reason"]) == ("address_invalid", "invalid_checksum")
