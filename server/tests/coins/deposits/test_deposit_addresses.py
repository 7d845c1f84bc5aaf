import pytest

from tests.support.coins import NETWORKS, get_deposit_address, parse_address
from tests.support.concurrency import run_in_parallel
from tests.support.responses import get_error


@pytest.mark.parametrize("asset_code", NETWORKS)
def test_deposit_address_is_valid_on_its_network(create_customer, asset_code):
    address = get_deposit_address(create_customer(), asset_code)

    assert parse_address(create_customer(), address, asset_code).json()["address"] == address


def test_parallel_first_requests_get_one_permanent_address(create_customer):
    customer = create_customer()

    addresses = run_in_parallel([lambda: get_deposit_address(customer)] * 6)

    assert set(addresses) == {get_deposit_address(customer)}


def test_assets_of_one_network_share_address(create_customer):
    customer = create_customer()

    assert get_deposit_address(customer, "ETH") == get_deposit_address(customer, "USDT")


def test_fiat_asset_has_no_deposit_address(create_customer):
    response = create_customer().get("/v1/deposit-addresses/NGN")

    assert get_error(response) == (422, "validation_failed")
