"""What staff call each holding, in the console and in e-mail."""

from decimal import Decimal

from canji.core.money import format_exact_amount
from canji.core.networks import NETWORKS
from canji.money.ledger.models import AccountKey, LedgerAccount

PROVIDER_NAMES = {
    LedgerAccount.BANK_SETTLEMENT: "the bank",
    LedgerAccount.BILLER_SETTLEMENT: "the biller",
    LedgerAccount.PAYPAL_SETTLEMENT: "PayPal",
    LedgerAccount.COLD_STORAGE: "cold storage",
}


def get_provider_name(holding: AccountKey) -> str:
    """Return the name for the middle of a sentence, such as "the Litecoin node"."""
    if holding.network:
        return f"the {NETWORKS[holding.network].name} node"
    return PROVIDER_NAMES[holding.account]


def get_provider_label(holding: AccountKey) -> str:
    return _capitalize_initial(get_provider_name(holding).removeprefix("the "))


def describe_difference(holding: AccountKey, difference: Decimal) -> str:
    amount = format_exact_amount(abs(difference), holding.asset_code)
    direction = "less" if difference < 0 else "more"
    provider_name = _capitalize_initial(get_provider_name(holding))
    return f"{provider_name} holds {amount} {direction} than the ledger says."


def _capitalize_initial(text: str) -> str:
    return text[0].upper() + text[1:]
