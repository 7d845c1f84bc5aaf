from contextlib import suppress
from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from canji.coins.addresses.errors import InvalidAddressError
from canji.coins.addresses.parser import parse_payment_target
from canji.coins.addresses.uris import PaymentTarget
from canji.core.assets import AssetCode, ChainType, Network
from canji.core.database import IN_MEMORY_URL
from dev.settings import create_dev_settings
from tests.support.coins import BITCOIN_ADDRESS, ETHEREUM_ADDRESS, NETWORKS, TRON_ADDRESS

DASH_ADDRESS = "Xb5coGui9u9Q12csxCA3pQjCRVond5N4co"
LITECOIN_ADDRESS = "ltc1qfw270kzncm302z5c0wl079kghlz62zvzw7wm73"
LITECOIN_REGTEST_ADDRESS = "rltc1qhrvku9waaqw03kq95q60vm5jpzw6p27y4nfah7"
MAINNET_USDT_CONTRACT = "0xdAC17F958D2ee523a2206206994597C13D831ec7"
USDT_TRANSFER_URI = f"ethereum:{MAINNET_USDT_CONTRACT}/transfer?address={ETHEREUM_ADDRESS}"
LOCAL_USDT_CONTRACT = "0x5FbDB2315678afecb367f032d93F642f64180aa3"
SETTINGS = create_dev_settings(IN_MEMORY_URL)


def parse_text(asset_code, text, **overrides):
    deployment = SETTINGS.model_copy(update=overrides)
    asset = deployment.get_asset_network(AssetCode(asset_code), Network(NETWORKS[asset_code]))
    return parse_payment_target(text, asset, deployment)


def get_error_details(asset_code, text, **overrides):
    with pytest.raises(InvalidAddressError) as raised:
        parse_text(asset_code, text, **overrides)
    return raised.value.details


@pytest.mark.parametrize(
    ("asset_code", "address"),
    [
        ("BTC", BITCOIN_ADDRESS),
        ("BTC", "bc1py4w83hayta0chpt9q2tyqx7ccajpncm6eu9yuxu7fmxrs869gxzq3v09cm"),
        ("BTC", "1HJSw2rPG35Ds1LYM6NY1i2aaDyhgMwBU5"),
        ("BTC", "3QQVeDWDcp1DNtALnMAQZJKnRuzfvVdpqj"),
        ("DASH", DASH_ADDRESS),
        ("LTC", LITECOIN_ADDRESS),
        ("LTC", "LWoKMJDRRuiU7YEfgTPZcX5jpRYVAs67su"),
        ("LTC", "MUMnmrA5vWdhVBaqPTCugMYUZobSXRYsoM"),
        ("ETH", ETHEREUM_ADDRESS),
        ("USDT", ETHEREUM_ADDRESS),
    ],
)
def test_accepts_mainnet_address(asset_code, address):
    assert parse_text(asset_code, address) == PaymentTarget(address)


@pytest.mark.parametrize(
    ("asset_code", "text", "expected"),
    [
        ("BTC", f" {BITCOIN_ADDRESS}\n", BITCOIN_ADDRESS),
        ("BTC", f"\u200e{BITCOIN_ADDRESS}\u200b", BITCOIN_ADDRESS),
        ("BTC", "bc1q y4w8 3hay ta0c hpt9 q2ty qx7c cajp ncm6 avjd yz", BITCOIN_ADDRESS),
        ("BTC", f"BITCOIN:{BITCOIN_ADDRESS.upper()}", BITCOIN_ADDRESS),
        ("BTC", f"bitcoin://{BITCOIN_ADDRESS}?amount=0&label=Ada", BITCOIN_ADDRESS),
        ("ETH", ETHEREUM_ADDRESS.lower(), ETHEREUM_ADDRESS),
        ("ETH", f"ETHEREUM:{ETHEREUM_ADDRESS.upper()}", ETHEREUM_ADDRESS),
        ("USDT", f"ethereum:{ETHEREUM_ADDRESS}@1", ETHEREUM_ADDRESS),
        ("BTC", f"{BITCOIN_ADDRESS[:30]}\n{BITCOIN_ADDRESS[30:]}", BITCOIN_ADDRESS),
        ("USDT", f"My USDT address: {ETHEREUM_ADDRESS} thanks", ETHEREUM_ADDRESS),
        ("USDT", f"USDT:{ETHEREUM_ADDRESS}", ETHEREUM_ADDRESS),
        ("USDT", f"Token {MAINNET_USDT_CONTRACT}, to “{ETHEREUM_ADDRESS}”.", ETHEREUM_ADDRESS),
        ("ETH", f"{ETHEREUM_ADDRESS} I repeat {ETHEREUM_ADDRESS.lower()}", ETHEREUM_ADDRESS),
        ("ETH", f"Bitcoin: {BITCOIN_ADDRESS}\nEthereum: {ETHEREUM_ADDRESS}", ETHEREUM_ADDRESS),
        ("DASH", f"[09/01, 10:42] Ada: *{DASH_ADDRESS}*🙏 https://dash.org", DASH_ADDRESS),
    ],
)
def test_normalizes_spelling(asset_code, text, expected):
    assert parse_text(asset_code, text) == PaymentTarget(expected)


@pytest.mark.parametrize(
    ("asset_code", "uri", "expected"),
    [
        ("BTC", f"bitcoin:{BITCOIN_ADDRESS}?AMOUNT=.25", "0.25"),
        ("DASH", f"dash:{DASH_ADDRESS}?amount=100&message=Rent%20due", "100"),
        ("LTC", f"litecoin:{LITECOIN_ADDRESS}?amount=0.00000001", "0.00000001"),
        ("ETH", f"ethereum:pay-{ETHEREUM_ADDRESS}@1?value=1.5e+18", "1.5"),
        ("ETH", f"ethereum:{ETHEREUM_ADDRESS}?value=19919999999999999", "0.019919999999999999"),
        ("ETH", f"ethereum:{ETHEREUM_ADDRESS}?amount=0.05", "0.05"),
        ("ETH", f"ethereum:{ETHEREUM_ADDRESS}?amount=0.05&value=5e16", "0.05"),
        ("BTC", f"Pay here: bitcoin:{BITCOIN_ADDRESS}?amount=0.25, thanks", "0.25"),
        ("BTC", f"bitcoin:{BITCOIN_ADDRESS}?label=Ada N Obi&amount=0.25", "0.25"),
        ("BTC", f"{BITCOIN_ADDRESS} or bitcoin:{BITCOIN_ADDRESS}?amount=0.25", "0.25"),
    ],
)
def test_reads_requested_amount(asset_code, uri, expected):
    assert parse_text(asset_code, uri).amount == Decimal(expected)


def test_usdt_transfer_uri_pays_payee_and_not_contract():
    target = parse_text("USDT", f"{USDT_TRANSFER_URI}&uint256=2.5e7")

    assert target == PaymentTarget(ETHEREUM_ADDRESS, Decimal(25))


@pytest.mark.parametrize(
    ("asset_code", "text", "reason"),
    [
        ("BTC", "", "invalid_format"),
        ("BTC", BITCOIN_ADDRESS[:20], "invalid_format"),
        ("ETH", ETHEREUM_ADDRESS[2:], "invalid_format"),
        ("BTC", BITCOIN_ADDRESS.replace("hay", "hey"), "invalid_checksum"),
        ("DASH", DASH_ADDRESS.replace("Gui", "Gul"), "invalid_checksum"),
        ("ETH", "0x" + ETHEREUM_ADDRESS[2:].swapcase(), "invalid_checksum"),
        ("BTC", "tb1qlrm9mzf6r439q3p4xcvq3g3wh7wcjfpd7hg4tp", "wrong_chain_type"),
        ("BTC", "mvzKvKugpWKSSEhFcuKkovUYWQ6zNGmtA8", "wrong_chain_type"),
        ("DASH", "ybq9DrsiB1oRJH1yWvWVnMzDyfoRSQRQdF", "wrong_chain_type"),
        ("LTC", LITECOIN_REGTEST_ADDRESS, "wrong_chain_type"),
        (
            "BTC",
            "bc1zy4w83hayta0chpt9q2tyqx7ccajpncm6eu9yuxu7fmxrs869gxzqe3k2ks",
            "unsupported_address_type",
        ),
        ("ETH", "ada.eth", "unsupported_address_type"),
        ("ETH", "0x" + "0" * 40, "zero_address"),
        ("USDT", MAINNET_USDT_CONTRACT, "token_contract"),
        ("BTC", "lightning:lnbc1", "lightning"),
        ("BTC", "https://example.com/pay", "unsupported_scheme"),
        ("BTC", "bitcoin:?amount=1", "missing_address"),
        ("BTC", f"bitcoin:{BITCOIN_ADDRESS}?amount=0,5", "invalid_amount"),
        ("BTC", f"bitcoin:{BITCOIN_ADDRESS}?amount=0.123456789", "invalid_amount"),
        ("ETH", f"ethereum:{ETHEREUM_ADDRESS}?value=9e99", "invalid_amount"),
        ("BTC", f"bitcoin:{BITCOIN_ADDRESS}?amount=1&amount=2", "unsupported_parameter"),
        ("BTC", f"bitcoin:{BITCOIN_ADDRESS}?req-pop=app", "unsupported_parameter"),
        ("ETH", f"ethereum:{ETHEREUM_ADDRESS}@56", "unsupported_chain_id"),
        ("ETH", f"ethereum:{ETHEREUM_ADDRESS}@137", "unsupported_chain_id"),
        ("USDT", USDT_TRANSFER_URI.replace("transfer", "approve"), "contract_call"),
        ("USDT", USDT_TRANSFER_URI.replace("0xdAC", "0xabc"), "contract_call"),
        ("USDT", f"Use {USDT_TRANSFER_URI.replace('0xdAC', '0xabc')} please", "contract_call"),
        ("ETH", f"ethereum:{ETHEREUM_ADDRESS}?amount=0.05&value=1e18", "invalid_amount"),
        ("USDT", f"ethereum:{ETHEREUM_ADDRESS}?amount=50", "invalid_amount"),
        ("USDT", f"{USDT_TRANSFER_URI}&amount=50", "invalid_amount"),
        ("BTC", f"bitcoin:{BITCOIN_ADDRESS}?value=1", "invalid_amount"),
        ("ETH", f"Old: {ETHEREUM_ADDRESS} new: {LOCAL_USDT_CONTRACT}", "multiple_addresses"),
        ("BTC", f"Send to: {BITCOIN_ADDRESS.replace('hay', 'hey')} thanks", "invalid_checksum"),
        ("ETH", f"My address: {ETHEREUM_ADDRESS[:20]}", "invalid_format"),
        ("ETH", f"Paid: {ETHEREUM_ADDRESS.lower()}{'ab' * 12}", "invalid_format"),
        ("ETH", f"See https://example.com/token/{ETHEREUM_ADDRESS}", "invalid_format"),
        ("ETH", f"https://example.com/?token={ETHEREUM_ADDRESS}", "unsupported_scheme"),
        ("ETH", f"polygon:{ETHEREUM_ADDRESS}", "unsupported_scheme"),
        ("ETH", f"{ETHEREUM_ADDRESS}.eth", "unsupported_address_type"),
    ],
)
def test_error_names_cause(asset_code, text, reason):
    assert get_error_details(asset_code, text) == {"reason": reason}


@pytest.mark.parametrize(
    ("asset_code", "text", "reason", "detected_asset"),
    [
        ("BTC", ETHEREUM_ADDRESS, "wrong_network", "ETH"),
        ("BTC", f"dash:{DASH_ADDRESS}", "wrong_network", "DASH"),
        ("USDT", LITECOIN_ADDRESS, "wrong_network", "LTC"),
        ("USDT", TRON_ADDRESS, "wrong_network", "USDT"),
        ("USDT", f"ethereum:{ETHEREUM_ADDRESS}@56", "wrong_network", "USDT"),
        ("BTC", TRON_ADDRESS, "wrong_network", "USDT"),
        ("LTC", "3QQVeDWDcp1DNtALnMAQZJKnRuzfvVdpqj", "wrong_network", "BTC"),
        ("ETH", USDT_TRANSFER_URI, "wrong_asset", "USDT"),
        ("USDT", f"ethereum:{ETHEREUM_ADDRESS}?value=1e18", "wrong_asset", "ETH"),
    ],
)
def test_error_names_detected_asset(asset_code, text, reason, detected_asset):
    assert get_error_details(asset_code, text) == {"reason": reason, "asset_code": detected_asset}


def test_regtest_deployment_accepts_regtest_address():
    target = parse_text("LTC", LITECOIN_REGTEST_ADDRESS, chain_type=ChainType.REGTEST)

    assert target.address == LITECOIN_REGTEST_ADDRESS


def test_regtest_deployment_refuses_mainnet_address():
    details = get_error_details("LTC", LITECOIN_ADDRESS, chain_type=ChainType.REGTEST)

    assert details == {"reason": "wrong_chain_type"}


def test_token_uri_uses_configured_contract():
    uri = f"ethereum:{LOCAL_USDT_CONTRACT}/transfer?address={ETHEREUM_ADDRESS}"

    target = parse_text("USDT", uri, usdt_contract=LOCAL_USDT_CONTRACT)

    assert target.address == ETHEREUM_ADDRESS


def test_configured_contract_is_refused_as_recipient():
    details = get_error_details("USDT", LOCAL_USDT_CONTRACT, usdt_contract=LOCAL_USDT_CONTRACT)

    assert details == {"reason": "token_contract"}


@settings(deadline=None, database=None)
@given(
    asset_code=st.sampled_from(["BTC", "ETH", "USDT"]),
    prefix=st.sampled_from(
        ["", "bc1", "0x", f"bitcoin:{BITCOIN_ADDRESS}?amount=", f"{USDT_TRANSFER_URI}&uint256="]
    ),
    suffix=st.text() | st.text("0123456789.e", max_size=70),
)
def test_arbitrary_text_raises_only_address_invalid(asset_code, prefix, suffix):
    with suppress(InvalidAddressError):
        parse_text(asset_code, prefix + suffix)
