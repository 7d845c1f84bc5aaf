from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from canji.accounts.users.models import User
from canji.accounts.users.ownership import get_row
from canji.core.amount_bounds import enforce_maximum
from canji.core.assets import AssetCode, is_fiat
from canji.core.errors import ApiError, ErrorCode
from canji.core.money import format_amount, round_down, validate_precision
from canji.core.unit_of_work import UnitOfWork
from canji.money.assets.service import require_enabled_assets
from canji.money.inventory.service import build_liquidity_error, get_inventory, lock_inventory
from canji.money.ledger.models import LedgerAccount
from canji.money.ledger.service import Movement, get_available_amount
from canji.money.prices.rates import RateTable, load_price_snapshot
from canji.money.transactions.details import TradeDetails
from canji.money.transactions.models import Transaction, TransactionType
from canji.money.transactions.service import notify_transaction, record_trade
from canji.products.trades.models import Quote, QuoteStatus, TradeType
from canji.products.trades.pricing import (
    SPREAD_PCT,
    calculate_cost,
    calculate_max_cost,
    calculate_proceeds,
)

QUOTE_LIFETIME = timedelta(seconds=30)
MIN_TRADE_VALUE_NGN = Decimal(100)
MAX_TRADE_VALUE_USD = Decimal(50_000)

NOTIFICATION_TITLES = {
    TradeType.BUY: "Purchase complete",
    TradeType.SELL: "Sale complete",
    TradeType.SWAP: "Swap complete",
}


def create_quote(
    uow: UnitOfWork,
    *,
    user_id: UUID,
    trade_type: TradeType,
    from_asset: AssetCode,
    to_asset: AssetCode,
    from_amount: Decimal | None = None,
    to_amount: Decimal | None = None,
) -> Quote:
    """Price a trade from exactly one of from_amount and to_amount. A quote needs no funds.

    Raises validation_failed, asset_disabled, prices_stale, below_minimum, above_maximum and
    liquidity_unavailable.
    """
    _validate_pair(trade_type, from_asset, to_asset)
    require_enabled_assets(uow, from_asset, to_asset)
    snapshot = load_price_snapshot(uow)
    snapshot.require_tradable_prices(from_asset, to_asset)
    rate = snapshot.rates.get_rate(from_asset, to_asset)

    if from_amount is not None and to_amount is None:
        from_amount = validate_precision(from_amount, from_asset)
    elif to_amount is not None and from_amount is None:
        from_amount = calculate_cost(validate_precision(to_amount, to_asset), rate, from_asset)
    else:
        message = "exactly one of fromAmount and toAmount is required"
        raise ApiError(ErrorCode.VALIDATION_FAILED, message)

    proceeds = calculate_proceeds(from_amount, rate, to_asset)
    quote = Quote(
        user_id=user_id,
        type=trade_type,
        from_asset=from_asset,
        to_asset=to_asset,
        from_amount=from_amount,
        to_amount=proceeds.to_amount,
        rate=rate,
        fee_amount=proceeds.fee_amount,
        expires_at=uow.now + QUOTE_LIFETIME,
    )
    _validate_bounds(uow, quote, snapshot.rates)
    inventory = get_inventory(uow, to_asset)
    if to_amount is not None and to_amount <= inventory < quote.to_amount:
        # Only the rounding up of from_amount exceeds the inventory, so that part joins the fee.
        quote.fee_amount += quote.to_amount - inventory
        quote.to_amount = validate_precision(inventory, to_asset)
    _validate_inventory(quote, inventory, snapshot.rates)
    uow.insert_row(quote)
    return quote


def get_open_quote(uow: UnitOfWork, *, user_id: UUID, quote_id: UUID) -> Quote:
    """Raises quote_used, quote_expired, and not_found, also for another user's quote."""
    quote = get_row(uow, Quote, quote_id, user_id=user_id)
    match quote.get_status(uow.now):
        case QuoteStatus.USED:
            raise ApiError(ErrorCode.QUOTE_USED, f"quote_id={quote_id} has status=used")
        case QuoteStatus.EXPIRED:
            raise ApiError(ErrorCode.QUOTE_EXPIRED, f"quote_id={quote_id} has status=expired")
        case QuoteStatus.OPEN:
            return quote


def confirm_quote(
    uow: UnitOfWork, user: User, *, quote_id: UUID, notification_title: str | None = None
) -> Transaction:
    """Execute a quote of the locked user as one completed transaction.

    Raises not_found, quote_used, quote_expired, asset_disabled, prices_stale,
    insufficient_funds and liquidity_unavailable.
    """
    quote = get_open_quote(uow, user_id=user.id, quote_id=quote_id)
    require_enabled_assets(uow, quote.from_asset, quote.to_asset)
    snapshot = load_price_snapshot(uow)
    snapshot.require_confirmed_prices(quote.from_asset, quote.to_asset)
    quote.is_used = True

    transaction = Transaction(
        user_id=user.id,
        type=TransactionType(quote.type),
        asset_code=quote.from_asset,
        amount=quote.from_amount,
        platform_account=LedgerAccount.TRADING,
        details=TradeDetails(rate=quote.rate, fee_pct=SPREAD_PCT),
        quote_id=quote.id,
        to_asset_code=quote.to_asset,
        to_amount=quote.to_amount,
        fee=quote.fee_amount,
    )
    trading = LedgerAccount.TRADING
    proceeds = [
        Movement(quote.to_asset, quote.to_amount, trading, LedgerAccount.AVAILABLE),
        Movement(quote.to_asset, quote.fee_amount, trading, LedgerAccount.FEE_REVENUE),
    ]
    record_trade(uow, transaction, proceeds)

    paid = format_amount(quote.from_amount, quote.from_asset)
    received = format_amount(quote.to_amount, quote.to_asset)
    notify_transaction(
        uow,
        transaction,
        title=notification_title or NOTIFICATION_TITLES[quote.type],
        body=f"You paid {paid} and got {received}.",
    )
    # This is last, because trades into one asset wait for each other from here to their commit.
    inventory = lock_inventory(uow, quote.to_asset, quote.to_amount)
    _validate_inventory(quote, inventory, snapshot.rates)
    return transaction


def _validate_pair(trade_type: TradeType, from_asset: AssetCode, to_asset: AssetCode) -> None:
    match trade_type:
        case TradeType.BUY:
            is_valid = from_asset is AssetCode.NGN and not is_fiat(to_asset)
        case TradeType.SELL:
            is_valid = to_asset is AssetCode.NGN and not is_fiat(from_asset)
        case TradeType.SWAP:
            is_valid = from_asset is not to_asset
    if not is_valid:
        raise ApiError(
            ErrorCode.VALIDATION_FAILED,
            f"type={trade_type} does not allow from_asset={from_asset} to_asset={to_asset}",
        )


def _validate_bounds(uow: UnitOfWork, quote: Quote, rates: RateTable) -> None:
    value_usd = rates.convert_amount(quote.from_amount, quote.from_asset, AssetCode.USD)
    # A coin amount can rarely equal the maximum, so a fraction of a cent above it is allowed.
    enforce_maximum(round_down(value_usd, AssetCode.USD), MAX_TRADE_VALUE_USD, AssetCode.USD)

    value_ngn = rates.convert_amount(quote.from_amount, quote.from_asset, AssetCode.NGN)
    # A whole balance is exempt from the minimum, so that a small remainder can be sold.
    is_below_minimum = value_ngn < MIN_TRADE_VALUE_NGN and quote.from_amount != (
        get_available_amount(uow, quote.user_id, quote.from_asset)
    )
    if is_below_minimum or quote.to_amount == 0:
        raise ApiError(
            ErrorCode.BELOW_MINIMUM,
            f"value_ngn={value_ngn:.2f} is below minimum={MIN_TRADE_VALUE_NGN}",
            asset_code=AssetCode.NGN,
            limit=MIN_TRADE_VALUE_NGN,
        )


def _validate_inventory(quote: Quote, inventory: Decimal, rates: RateTable) -> None:
    """The error has max_from_amount unless the inventory is too small for any trade."""
    if quote.to_amount <= inventory:
        return
    error = build_liquidity_error(quote.to_asset, quote.to_amount, inventory)
    max_from_amount = calculate_max_cost(inventory, quote.rate, quote.from_asset, quote.to_asset)
    value_ngn = rates.convert_amount(max_from_amount, quote.from_asset, AssetCode.NGN)
    if inventory > 0 and value_ngn >= MIN_TRADE_VALUE_NGN:
        error.details["max_from_amount"] = max_from_amount
    raise error
