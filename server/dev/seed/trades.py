from decimal import Decimal
from functools import partial
from uuid import UUID

from canji.accounts.users.service import lock_user
from canji.core.assets import AssetCode
from canji.products.trades.models import TradeType
from canji.products.trades.service import confirm_quote, create_quote
from dev.deposits import simulate_deposit
from dev.environment import DevEnvironment
from dev.seed.steps import SeedStep


def execute_trade(
    environment: DevEnvironment,
    user_id: UUID,
    trade_type: TradeType,
    from_amount: str,
    from_asset: AssetCode,
    to_asset: AssetCode,
) -> None:
    with environment.dependencies.begin_write() as uow:
        quote = create_quote(
            uow,
            user_id=user_id,
            trade_type=trade_type,
            from_asset=from_asset,
            to_asset=to_asset,
            from_amount=Decimal(from_amount),
        )
        confirm_quote(uow, lock_user(uow, user_id), quote_id=quote.id)


def list_steps(environment: DevEnvironment, user_id: UUID) -> list[SeedStep]:
    """The opening deposits, which fund every other feature's steps, and the trades."""

    def deposit_funds(asset_code: AssetCode, amount: str) -> None:
        simulate_deposit(environment, user_id, asset_code, Decimal(amount))

    make_trade = partial(execute_trade, environment, user_id)
    naira = AssetCode.NGN
    return [
        SeedStep(68, partial(deposit_funds, naira, "1450000")),
        SeedStep(66.2, partial(deposit_funds, AssetCode.BTC, "0.018")),
        SeedStep(64.1, partial(make_trade, TradeType.BUY, "600000", naira, AssetCode.ETH)),
        SeedStep(62.3, partial(make_trade, TradeType.SWAP, "0.005", AssetCode.BTC, AssetCode.USD)),
        SeedStep(19.2, partial(make_trade, TradeType.SELL, "0.001", AssetCode.BTC, naira)),
        SeedStep(4.1, partial(make_trade, TradeType.BUY, "150000", naira, AssetCode.DASH)),
        SeedStep(0.03, partial(make_trade, TradeType.SWAP, "0.02", AssetCode.ETH, naira)),
    ]
