"""The trades that instructions make. One side of each is Naira."""

from decimal import Decimal

from canji.accounts.users.models import User
from canji.core.amount_bounds import enforce_maximum, enforce_minimum
from canji.core.assets import AssetCode
from canji.core.money import round_down
from canji.core.unit_of_work import UnitOfWork
from canji.money.prices.rates import RateTable
from canji.products.trades.models import Quote, TradeType
from canji.products.trades.service import MAX_TRADE_VALUE_USD, MIN_TRADE_VALUE_NGN, create_quote


def validate_trade_value(value_ngn: Decimal, rates: RateTable) -> None:
    """Refuse terms that no quote would accept. Raises below_minimum and above_maximum."""
    enforce_minimum(value_ngn, MIN_TRADE_VALUE_NGN, AssetCode.NGN)
    value_usd = rates.convert_amount(value_ngn, AssetCode.NGN, AssetCode.USD)
    enforce_maximum(round_down(value_usd, AssetCode.USD), MAX_TRADE_VALUE_USD, AssetCode.USD)


def create_naira_quote(
    uow: UnitOfWork, user: User, *, from_asset: AssetCode, to_asset: AssetCode, from_amount: Decimal
) -> Quote:
    """Return the quote that user would get on the Trade screen. Raises what create_quote raises."""
    if AssetCode.USD in (from_asset, to_asset):
        trade_type = TradeType.SWAP
    else:
        trade_type = TradeType.BUY if from_asset is AssetCode.NGN else TradeType.SELL
    return create_quote(
        uow,
        user_id=user.id,
        trade_type=trade_type,
        from_asset=from_asset,
        to_asset=to_asset,
        from_amount=from_amount,
    )
