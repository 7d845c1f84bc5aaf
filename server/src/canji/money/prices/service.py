import logging
from collections.abc import Mapping
from datetime import timedelta
from decimal import Decimal

from sqlmodel import col, select

from canji.core.assets import AssetCode, BaseCurrency
from canji.core.events import Topic
from canji.core.job_queue import JobName
from canji.core.unit_of_work import UnitOfWork
from canji.money.prices.extremes import record_extremes
from canji.money.prices.models import Price
from canji.money.prices.records import MAX_VALUATION_PRICE_AGE, build_price_record, load_rates_at

logger = logging.getLogger(__name__)

PRICED_CODES = sorted({code.value for code in (*AssetCode, *BaseCurrency)} - {"USD"})
MAX_UNCONFIRMED_MOVE = Decimal("0.2")


def store_prices(uow: UnitOfWork, values: Mapping[str, Decimal]) -> None:
    """Apply one refresh from the price feed. A missing or non-positive value is discarded."""
    query = select(Price).order_by(col(Price.code)).with_for_update()
    prices = {price.code: price for price in uow.session.exec(query)}
    for code in PRICED_CODES:
        value = values.get(code)
        if value is None or value <= 0:
            logger.warning("Discarded price: code=%s value=%s", code, value)
            continue
        price = prices.get(code) or Price(code=code, value=value, updated_at=uow.now)
        if _is_near(value, price.value) or _is_near(value, price.unconfirmed_value):
            _accept_value(uow, price, value)
        else:
            price.unconfirmed_value = value
    _record_prices(uow)
    uow.publish_topics(None, Topic.PRICES, Topic.PORTFOLIO)
    uow.enqueue_job(JobName.FILL_ORDERS)
    uow.enqueue_job(JobName.FIRE_PRICE_ALERTS)


def _is_near(value: Decimal, baseline: Decimal | None) -> bool:
    return baseline is not None and abs(value - baseline) <= baseline * MAX_UNCONFIRMED_MOVE


def _accept_value(uow: UnitOfWork, price: Price, value: Decimal) -> None:
    price.value = value
    price.unconfirmed_value = None
    price.updated_at = uow.now
    uow.session.add(price)


def _record_prices(uow: UnitOfWork) -> None:
    prices = uow.session.exec(select(Price)).all()
    [earlier_rates] = load_rates_at(uow, [uow.now - timedelta(hours=24)])
    for price in prices:
        price.value_24h_ago = earlier_rates.values.get(price.code)
    values = {
        price.code: price.value
        for price in prices
        if uow.now - price.updated_at < MAX_VALUATION_PRICE_AGE
    }
    uow.session.merge(build_price_record(uow.now, values))
    record_extremes(uow, values)
