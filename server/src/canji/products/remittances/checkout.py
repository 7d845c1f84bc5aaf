"""The sender's side of a payment: the amount and its Naira estimate."""

import re
from dataclasses import dataclass
from decimal import Decimal

from canji.core.assets import AssetCode
from canji.core.unit_of_work import UnitOfWork
from canji.money.prices.rates import load_price_snapshot
from canji.products.trades.pricing import calculate_proceeds

MIN_AMOUNT_USD = Decimal(1)
MAX_AMOUNT_USD = Decimal(10_000)

# A separator before 3 digits groups thousands; one before the last 1 or 2 digits starts the cents.
AMOUNT_PATTERNS = (
    re.compile(r"(?P<dollars>[0-9]{1,15})(?:[.,](?P<cents>[0-9]{0,2}))?"),
    re.compile(r"(?P<dollars>[1-9][0-9]{0,2}(?:,[0-9]{3}){1,4})(?:\.(?P<cents>[0-9]{0,2}))?"),
    re.compile(r"(?P<dollars>[1-9][0-9]{0,2}(?:\s[0-9]{3}){1,4})(?:[.,](?P<cents>[0-9]{0,2}))?"),
    re.compile(r"(?P<dollars>[1-9][0-9]{0,2}(?:\.[0-9]{3}){1,4}),(?P<cents>[0-9]{1,2})"),
)


@dataclass(frozen=True)
class Estimate:
    amount_usd: Decimal
    amount_ngn: Decimal


def parse_dollar_amount(text: str) -> Decimal | None:
    """Parse "50", "$1,000.50", "USD 1 000" or "12,5". None if text is invalid or ambiguous."""
    number = re.sub(r"^(?:USD|US\$|\$)|(?:USD|\$)$", "", text.strip().upper()).strip()
    for pattern in AMOUNT_PATTERNS:
        if match := pattern.fullmatch(number):
            dollars = re.sub(r"\D", "", match["dollars"])
            return Decimal(f"{dollars}.{match['cents'] or '':0<2}")
    return None


def estimate_conversion(uow: UnitOfWork, amount_usd: Decimal) -> Estimate | None:
    """Return what amount_usd converts to now, before PayPal's fee. None if the rate is stale."""
    snapshot = load_price_snapshot(uow)
    if snapshot.is_stale(AssetCode.USD, AssetCode.NGN):
        return None
    rate = snapshot.rates.get_rate(AssetCode.USD, AssetCode.NGN)
    return Estimate(amount_usd, calculate_proceeds(amount_usd, rate, AssetCode.NGN).to_amount)
