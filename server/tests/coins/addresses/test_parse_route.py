import pytest

from tests.support.coins import (
    BITCOIN_ADDRESS,
    ETHEREUM_ADDRESS,
    get_deposit_address,
    parse_address,
)
from tests.support.responses import get_error
from tests.support.users import mark_user_deleted


def test_parse_returns_amount_in_plain_digits(create_customer):
    response = parse_address(create_customer(), f"bitcoin:{BITCOIN_ADDRESS}?amount=0.00000001")

    assert response.json() == {
        "network": "bitcoin",
        "networks": ["bitcoin"],
        "address": BITCOIN_ADDRESS,
        "amount": "0.00000001",
        "countsTowardDailyLimit": False,
        "hasChecksum": True,
        "isKnown": False,
        "wasPaid": False,
        "savedLabel": None,
        "lookalikeAddress": None,
        "lookalikeLabel": None,
    }


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (ETHEREUM_ADDRESS, True),
        (f"{ETHEREUM_ADDRESS[:20]}\u200b {ETHEREUM_ADDRESS[20:]}", True),
        (ETHEREUM_ADDRESS.lower(), False),
        (f"ETHEREUM:{ETHEREUM_ADDRESS.upper()}", False),
    ],
)
def test_parse_reports_whether_input_has_checksum(create_customer, text, expected):
    assert parse_address(create_customer(), text, "ETH").json()["hasChecksum"] is expected


def test_parse_refuses_own_address_in_upper_case_uri(create_customer):
    customer = create_customer()

    response = parse_address(customer, f"BITCOIN:{get_deposit_address(customer).upper()}")

    assert get_error(response) == (422, "own_address")


def test_parse_refuses_address_of_deleted_customer(create_customer, environment):
    owner = create_customer()
    address = get_deposit_address(owner)
    mark_user_deleted(environment, owner)

    response = parse_address(create_customer(), address)

    assert response.json()["details"] == {"reason": "closed_account"}


@pytest.mark.parametrize("asset_code", ["ETH", "NGN"])
def test_parse_refuses_asset_that_is_not_on_network(create_customer, asset_code):
    body = {"assetCode": asset_code, "network": "bitcoin", "addressOrUri": BITCOIN_ADDRESS}

    response = create_customer().post("/v1/addresses/parse", body)

    assert get_error(response) == (422, "validation_failed")
