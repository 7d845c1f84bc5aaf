"""Which transactions the Transactions page lists and exports."""

import re
from datetime import date
from decimal import Decimal
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, Field
from sqlalchemy import ColumnElement, Numeric, cast, false, union
from sqlmodel import and_, col, or_, select

from canji.back_office.console.search import parse_phone, resolve_search
from canji.core.assets import AssetCode
from canji.core.clock import get_lagos_day_end, get_lagos_day_start
from canji.core.money import round_down, round_up
from canji.core.unit_of_work import UnitOfWork
from canji.money.prices.rates import load_price_snapshot
from canji.money.transactions.models import Transaction, TransactionStatus, TransactionType
from canji.products.funding.models import VirtualAccount


def _strip_naira_formatting(value: object) -> str:
    """Remove the currency and the thousands separators of "₦1,000" or "NGN 1 000.50"."""
    return re.sub(r"(?i)^\s*(₦|NGN|N)\s*|(?<=\d)[,\s](?=\d{3}\b)", "", str(value))


Day = Annotated[date, Field(gt=date(2000, 1, 1), lt=date(2200, 1, 1))]
NairaValue = Annotated[
    Decimal, Field(ge=0, le=10**15, decimal_places=2), BeforeValidator(_strip_naira_formatting)
]


class TransactionFilters(BaseModel):
    search: str = ""
    # Both are Africa/Lagos days, and both are included.
    from_date: Day | None = None
    to_date: Day | None = None
    type: TransactionType | None = None
    asset: AssetCode | None = None
    status: TransactionStatus | None = None
    # Both bound the amount's value at the last price.
    minimum_ngn: NairaValue | None = None
    maximum_ngn: NairaValue | None = None


def list_filter_conditions(
    uow: UnitOfWork, filters: TransactionFilters
) -> list[ColumnElement[bool]]:
    conditions = []
    if filters.search:
        conditions.append(_match_search(uow, filters.search))
    if filters.from_date:
        conditions.append(col(Transaction.created_at) >= get_lagos_day_start(filters.from_date))
    if filters.to_date:
        end_time = get_lagos_day_end(filters.to_date)
        conditions.append(col(Transaction.created_at) < end_time)
    if filters.type:
        conditions.append(col(Transaction.type) == filters.type)
    if filters.asset:
        asset_columns = (col(Transaction.asset_code), col(Transaction.to_asset_code))
        conditions.append(or_(*(column == filters.asset for column in asset_columns)))
    if filters.status:
        conditions.append(_match_status(filters.status))
    if (filters.minimum_ngn, filters.maximum_ngn) != (None, None):
        conditions.append(_match_value(uow, filters.minimum_ngn, filters.maximum_ngn))
    return conditions


def _match_status(status: TransactionStatus) -> ColumnElement[bool]:
    condition = col(Transaction.status) == status
    # IS TRUE hides the status index, through which SQLite would sort nearly every row.
    return condition.is_(True) if status is TransactionStatus.COMPLETED else condition


def _match_search(uow: UnitOfWork, text: str) -> ColumnElement[bool]:
    """Match a reference, a customer, a destination or a provider's id, each through an index."""
    match = resolve_search(uow, text)
    if match.transaction_id:
        return col(Transaction.id) == match.transaction_id

    compact_text = "".join(text.split())
    # Airtime and data are stored with the international form of their number.
    destinations = {compact_text.lower(), parse_phone(text)} - {None}
    hash_digits = compact_text.lower().removeprefix("0x")
    external_refs = {text, compact_text, compact_text.upper(), hash_digits, f"0x{hash_digits}"}
    holder_ids = select(VirtualAccount.user_id).where(VirtualAccount.account_number == compact_text)
    conditions = (
        col(Transaction.user_id).in_(match.user_ids),
        col(Transaction.destination).in_(destinations),
        col(Transaction.external_ref).in_(external_refs),
        col(Transaction.user_id).in_(holder_ids) & (col(Transaction.type) == TransactionType.FUND),
    )
    # With OR, the planner can prefer to scan the whole table in date order.
    id_queries = (select(Transaction.id).where(condition) for condition in conditions)
    return col(Transaction.id).in_(union(*id_queries))


def _match_value(
    uow: UnitOfWork, minimum_ngn: Decimal | None, maximum_ngn: Decimal | None
) -> ColumnElement[bool]:
    rates = load_price_snapshot(uow).rates
    # SQLite compares about 15 digits, which is enough to filter but not to compute.
    amount = cast(col(Transaction.amount), Numeric)
    asset_conditions = []
    for code in (code for code in AssetCode if rates.can_convert(AssetCode.NGN, code)):
        bounds = []
        if minimum_ngn is not None:
            bounds.append(
                amount >= round_up(rates.convert_amount(minimum_ngn, AssetCode.NGN, code), code)
            )
        if maximum_ngn is not None:
            bounds.append(
                amount <= round_down(rates.convert_amount(maximum_ngn, AssetCode.NGN, code), code)
            )
        asset_conditions.append(and_(col(Transaction.asset_code) == code, *bounds))
    return or_(false(), *asset_conditions)
