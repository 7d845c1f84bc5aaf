"""Column types that behave the same on SQLite and PostgreSQL."""

from collections.abc import Iterable
from decimal import Decimal
from enum import StrEnum
from typing import Any

from sqlalchemy import BigInteger, Dialect, Enum, Integer, String, TypeDecorator, type_coerce
from sqlalchemy.orm import class_mapper
from sqlalchemy.types import NullType
from sqlmodel import SQLModel, UTCDateTime
from sqlmodel.sql.expression import Select

from canji.core.assets import LEDGER_ASSET_CODES, LedgerAssetCode
from canji.core.money import format_decimal

# Alembic can alter a constraint on SQLite only if it has a name.
SQLModel.metadata.naming_convention = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "pk": "pk_%(table_name)s",
}

# SQLite auto-increments only a column declared as INTEGER.
SERIAL_ID_TYPE = BigInteger().with_variant(Integer(), "sqlite")

ENUM_LENGTH = 40

# The column types are Any, because the columns are chosen by name.
ColumnQuery = Select[*tuple[Any, ...]]
ColumnValues = tuple[Any, ...]


class DecimalText(TypeDecorator[Decimal]):
    """A Decimal stored as plain digits. Sum, compare and sort these in Python, never in SQL."""

    impl = String
    cache_ok = True

    def process_bind_param(self, value: Decimal | None, dialect: Dialect) -> str | None:
        return None if value is None else format_decimal(value)

    def process_result_value(self, value: str | None, dialect: Dialect) -> Decimal | None:
        return None if value is None else Decimal(value)


class LedgerAssetText(TypeDecorator[LedgerAssetCode]):
    """A member of either enum of LedgerAssetCode, stored as create_enum_type stores one."""

    impl = String(ENUM_LENGTH)
    cache_ok = True

    def process_bind_param(self, value: LedgerAssetCode | None, dialect: Dialect) -> str | None:
        return None if value is None else str(value)

    def process_result_value(self, value: str | None, dialect: Dialect) -> LedgerAssetCode | None:
        return None if value is None else LEDGER_ASSET_CODES[value]


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store the values of enum_class as text, so that a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=ENUM_LENGTH,
        values_callable=lambda members: [member.value for member in members],
    )


def select_columns(table: type[SQLModel], names: Iterable[str]) -> ColumnQuery:
    """Select plain rows, which load in about half the time of table's ORM objects."""
    columns = class_mapper(table).columns
    return Select(*(columns[name] for name in names))


def select_undecoded_columns(table: type[SQLModel], names: Iterable[str]) -> ColumnQuery:
    """Select the driver's own values, which a Pydantic model parses faster than column types do.

    Timestamps are still decoded, because SQLite stores them without their time zone.
    """
    columns = [
        column if isinstance(column.type, UTCDateTime) else type_coerce(column, NullType())
        for column in select_columns(table, names).selected_columns
    ]
    return Select(*columns)
