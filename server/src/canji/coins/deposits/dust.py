from decimal import Decimal

from canji.core.assets import AssetCode
from canji.core.unit_of_work import UnitOfWork
from canji.money.prices.rates import load_price_snapshot

DUST_THRESHOLD_NGN = Decimal(100)


def is_dust(uow: UnitOfWork, amount: Decimal, asset_code: AssetCode) -> bool:
    """Whether amount is worth under DUST_THRESHOLD_NGN. False for an asset without a price."""
    rates = load_price_snapshot(uow).rates
    return (
        rates.can_convert(asset_code, AssetCode.NGN)
        and rates.convert_amount(amount, asset_code, AssetCode.NGN) < DUST_THRESHOLD_NGN
    )
