import pytest
from sqlmodel import select

from canji.core.assets import ASSETS
from canji.money.assets.models import Asset
from tests.support.assets import pause_asset
from tests.support.coins import send_coins
from tests.support.responses import get_error
from tests.support.trades import create_confirm_path, request_quote
from tests.support.transfers import send_transfer

ASSET_DISABLED = (422, "asset_disabled")


@pytest.fixture
def customer(create_customer):
    return create_customer(ETH="1")


def test_rows_agree_with_definitions(environment):
    with environment.dependencies.begin_read() as uow:
        rows = set(uow.session.exec(select(Asset.code, Asset.kind, Asset.decimals, Asset.network)))

    assert rows == {
        (item.code, item.kind, item.decimals, item.default_network) for item in ASSETS.values()
    }


@pytest.mark.parametrize("asset_code", ["ETH", "NGN"])
def test_quote_refuses_paused_asset(customer, environment, asset_code):
    pause_asset(environment, asset_code)

    assert get_error(request_quote(customer, "ETH", "NGN", fromAmount="1")) == ASSET_DISABLED


@pytest.mark.parametrize("asset_code", ["ETH", "NGN"])
def test_confirmation_refuses_quote_from_before_pause(customer, environment, asset_code):
    confirm_path = create_confirm_path(customer, "1", "ETH", "NGN")
    pause_asset(environment, asset_code)

    assert get_error(customer.post_payment(confirm_path)) == ASSET_DISABLED


def test_send_refuses_paused_asset(customer, environment):
    pause_asset(environment, "ETH")

    assert get_error(send_coins(customer)) == ASSET_DISABLED


def test_transfer_refuses_paused_asset(customer, create_customer, environment):
    pause_asset(environment, "ETH")

    response = send_transfer(customer, create_customer().phone, "0.001", "ETH")

    assert get_error(response) == ASSET_DISABLED


def test_pause_hides_deposit_address_of_that_asset_only(customer, environment):
    pause_asset(environment, "USDT")

    assert get_error(customer.get("/v1/deposit-addresses/USDT")) == ASSET_DISABLED
    assert customer.get("/v1/deposit-addresses/ETH").status_code == 200


def test_deposit_of_paused_asset_is_credited(create_customer, environment):
    pause_asset(environment, "BTC")

    assert create_customer(BTC="0.5").get_available("BTC") == "0.50000000"
