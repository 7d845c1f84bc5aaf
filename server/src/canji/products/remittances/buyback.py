"""Converts a user's Naira to the dollars that a chargeback needs."""

from decimal import Decimal

from sqlmodel import select

from canji.core.assets import AssetCode
from canji.core.money import ZERO, round_down
from canji.core.unit_of_work import UnitOfWork
from canji.money.ledger.models import LedgerAccount
from canji.money.ledger.service import Movement, get_available_amount
from canji.money.prices.rates import RATE_CONTEXT, load_price_snapshot
from canji.money.transactions.details import TradeDetails
from canji.money.transactions.models import Transaction, TransactionType, get_details
from canji.money.transactions.service import record_trade


def buy_back_dollars(uow: UnitOfWork, credit: Transaction, required_usd: Decimal) -> Decimal:
    """Raise the dollar balance of credit's locked user toward required_usd, without a fee.

    Returns the Naira taken.
    """
    usd_amount = required_usd - get_available_amount(uow, credit.user_id, AssetCode.USD)
    if usd_amount <= 0 or (rate := _find_buyback_rate(uow, credit)) is None:
        return ZERO
    available_ngn = get_available_amount(uow, credit.user_id, AssetCode.NGN)
    # The cost is rounded down like the conversion, so that its proceeds are always enough to undo
    # it.
    if round_down(usd_amount * rate, AssetCode.NGN) > available_ngn:
        usd_amount = round_down(available_ngn / rate, AssetCode.USD)
    if usd_amount == 0:
        return ZERO

    swap = Transaction(
        user_id=credit.user_id,
        type=TransactionType.SWAP,
        asset_code=AssetCode.NGN,
        amount=round_down(usd_amount * rate, AssetCode.NGN),
        platform_account=LedgerAccount.TRADING,
        details=TradeDetails(rate=RATE_CONTEXT.normalize(1 / rate), fee_pct=ZERO),
        to_asset_code=AssetCode.USD,
        to_amount=usd_amount,
    )
    proceeds = Movement(AssetCode.USD, usd_amount, LedgerAccount.TRADING, LedgerAccount.AVAILABLE)
    record_trade(uow, swap, [proceeds])
    return swap.amount


def _find_buyback_rate(uow: UnitOfWork, credit: Transaction) -> Decimal | None:
    """Return the least Naira per dollar that the user has received since credit.

    Without such a conversion, return the mid-market rate, or None if that is stale.
    """
    conversions = uow.session.exec(
        select(Transaction).where(
            Transaction.user_id == credit.user_id,
            Transaction.asset_code == AssetCode.USD,
            Transaction.to_asset_code == AssetCode.NGN,
            Transaction.created_at >= credit.created_at,
        )
    ).all()
    if conversions:
        terms = [get_details(conversion, TradeDetails) for conversion in conversions]
        return min(details.rate * (1 - details.fee_pct / 100) for details in terms)
    snapshot = load_price_snapshot(uow)
    if snapshot.is_stale(AssetCode.USD, AssetCode.NGN):
        return None
    return snapshot.rates.get_rate(AssetCode.USD, AssetCode.NGN)
