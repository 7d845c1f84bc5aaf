"""Well-formed addresses that nobody has a key for, and requests that use them."""

from canji.coins.sends.jobs import dispatch_transactions
from canji.core.assets import Network

BITCOIN_ADDRESS = "bc1qy4w83hayta0chpt9q2tyqx7ccajpncm6avjdyz"
ETHEREUM_ADDRESS = "0x6e34C4cc3346b156CC1277D88e938BFd589C138F"
TRON_ADDRESS = "TXVxkR2SeM9JYmTKuVwJNLNVTdT8MepVig"

NETWORKS = {
    "BTC": "bitcoin",
    "ETH": "ethereum",
    "USDT": "ethereum",
    "DASH": "dash",
    "LTC": "litecoin",
}


def select_coin(asset_code, network=None):
    return {"assetCode": asset_code, "network": network or NETWORKS[asset_code]}


def parse_address(customer, text, asset_code="BTC"):
    return customer.post("/v1/addresses/parse", {**select_coin(asset_code), "addressOrUri": text})


def save_address(customer, label="Ledger", address=ETHEREUM_ADDRESS, asset_code="ETH"):
    body = {**select_coin(asset_code), "label": label, "address": address}
    return customer.post("/v1/address-book", body)


def send_coins(
    customer, amount="0.5", asset_code="ETH", address=ETHEREUM_ADDRESS, network=None, **options
):
    body = {**select_coin(asset_code, network), "address": address, "amount": amount}
    return customer.post_payment("/v1/sends", body, **options)


def get_deposit_address(customer, asset_code="BTC", **query):
    return customer.get(f"/v1/deposit-addresses/{asset_code}", **query).json()["address"]


def dispatch_sends(dependencies):
    for network in Network:
        dispatch_transactions(dependencies, network)
