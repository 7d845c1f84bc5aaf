"""The accounts that stand for money outside the ledger. Each holds minus its total."""

from collections.abc import Iterable

from canji.core.assets import AssetCode, Network
from canji.core.networks import list_held_asset_codes
from canji.money.ledger.models import AccountKey, LedgerAccount

HOLDING_ACCOUNTS = (
    LedgerAccount.BANK_SETTLEMENT,
    LedgerAccount.BILLER_SETTLEMENT,
    LedgerAccount.CHAIN_SETTLEMENT,
    LedgerAccount.PAYPAL_SETTLEMENT,
    LedgerAccount.COLD_STORAGE,
)

BANK_HOLDING = AccountKey(LedgerAccount.BANK_SETTLEMENT, AssetCode.NGN)
BILLER_HOLDING = AccountKey(LedgerAccount.BILLER_SETTLEMENT, AssetCode.NGN)
PAYPAL_HOLDING = AccountKey(LedgerAccount.PAYPAL_SETTLEMENT, AssetCode.USD)


def list_network_holdings(network: Network) -> list[AccountKey]:
    return [
        AccountKey(LedgerAccount.CHAIN_SETTLEMENT, code, network)
        for code in list_held_asset_codes(network)
    ]


def list_provider_holdings(networks: Iterable[Network]) -> list[AccountKey]:
    """Return the holdings whose balance the bank, biller, PayPal or a node of networks reports."""
    chain_holdings = [holding for network in networks for holding in list_network_holdings(network)]
    return [BANK_HOLDING, BILLER_HOLDING, PAYPAL_HOLDING, *chain_holdings]
