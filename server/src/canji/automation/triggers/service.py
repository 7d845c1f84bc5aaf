"""Compares the triggers of orders and price alerts with the current prices."""

import math
from collections.abc import Iterator
from decimal import Decimal
from typing import TypeVar

from sqlalchemy import ColumnElement
from sqlmodel import col, select, tuple_

from canji.automation.triggers.models import IS_OPEN, PriceCondition, PriceTrigger
from canji.automation.triggers.schemas import TriggerRequest
from canji.core.assets import ASSETS, FIAT_SYMBOLS, AssetCode, BaseCurrency
from canji.core.errors import ApiError, ErrorCode
from canji.core.unit_of_work import UnitOfWork
from canji.money.prices.rates import PriceSnapshot, load_price_snapshot

TriggerT = TypeVar("TriggerT", bound=PriceTrigger)


def require_unmet_trigger(snapshot: PriceSnapshot, trigger: TriggerRequest) -> None:
    """Raises prices_stale, and order_already_triggered with the current price as limit."""
    snapshot.require_tradable_prices(trigger.asset_code, trigger.currency)
    price = snapshot.rates.get_rate(trigger.asset_code, trigger.currency)
    if trigger.condition.is_met(price, trigger.trigger_price):
        raise ApiError(
            ErrorCode.ORDER_ALREADY_TRIGGERED,
            f"price={price:f} is {trigger.condition} trigger_price={trigger.trigger_price:f}",
            limit=price,
            field="triggerPrice",
        )


def is_triggered(snapshot: PriceSnapshot, trigger: PriceTrigger) -> bool:
    price = _find_tradable_price(snapshot, trigger.asset_code, trigger.currency)
    return price is not None and trigger.condition.is_met(price, trigger.trigger_price)


def list_triggered_rows(
    uow: UnitOfWork, table: type[TriggerT], *filters: ColumnElement[bool]
) -> list[TriggerT]:
    """Return the open rows that the current prices trigger, without reading any other row."""
    snapshot = load_price_snapshot(uow)
    sort_key = col(table.trigger_sort_key)
    rows: list[TriggerT] = []
    for asset_code, currency, condition in _iterate_trigger_groups(uow, table):
        price = _find_tradable_price(snapshot, asset_code, currency)
        if price is None:
            continue
        is_falling = condition is PriceCondition.AT_OR_BELOW
        rows += uow.session.exec(
            select(table).where(
                IS_OPEN,
                table.asset_code == asset_code,
                table.currency == currency,
                table.condition == condition,
                sort_key >= float(price) if is_falling else sort_key <= float(price),
                *filters,
            )
        )
    return [row for row in rows if is_triggered(snapshot, row)]


def describe_trigger(trigger: PriceTrigger) -> str:
    """Return a clause such as "Bitcoin fell to ₦141,949,000"."""
    verb = "fell" if trigger.condition is PriceCondition.AT_OR_BELOW else "rose"
    price = format_price(trigger.trigger_price, trigger.currency)
    return f"{ASSETS[trigger.asset_code].name} {verb} to {price}"


def format_price(price: Decimal, currency: BaseCurrency) -> str:
    """Format a price that a user typed, with every digit: "₦1,600", "$0.995" or "$38.20"."""
    whole_digits, _, decimal_digits = f"{price.normalize():,f}".partition(".")
    decimals = f".{decimal_digits:0<2}" if decimal_digits else ""
    return f"{FIAT_SYMBOLS[currency]}{whole_digits}{decimals}"


def _iterate_trigger_groups(
    uow: UnitOfWork, table: type[PriceTrigger]
) -> Iterator[tuple[AssetCode, BaseCurrency, PriceCondition]]:
    """Yield each distinct prefix of the trigger index. DISTINCT would read the whole index."""
    columns = col(table.asset_code), col(table.currency), col(table.condition)
    query = select(*columns).where(IS_OPEN).order_by(*columns).limit(1)
    group = uow.session.exec(query).first()
    while group is not None:
        yield group
        # Without the last column, SQLite seeks to the start of the group and steps through it.
        is_after_group = tuple_(*columns, col(table.trigger_sort_key)) > (*group, math.inf)
        group = uow.session.exec(query.where(is_after_group)).first()


def _find_tradable_price(
    snapshot: PriceSnapshot, asset_code: AssetCode, currency: BaseCurrency
) -> Decimal | None:
    """Return None for a price that is stale or unconfirmed."""
    try:
        snapshot.require_tradable_prices(asset_code, currency)
    except ApiError:
        return None
    return snapshot.rates.get_rate(asset_code, currency)
