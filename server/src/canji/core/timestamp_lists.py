"""A list of timestamps as a table, so that one statement can look up a value at each of them."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import Subquery, union_all
from sqlmodel import UTCDateTime, bindparam, select


def build_timestamp_table(row_count: int) -> Subquery:
    """Return a table whose value column bind_timestamps fills. SQLite allows 500 rows."""
    rows = (
        select(bindparam(f"timestamp_{index}", type_=UTCDateTime()).label("value"))
        for index in range(row_count)
    )
    return union_all(*rows).subquery()


def bind_timestamps(timestamps: Sequence[datetime]) -> dict[str, object]:
    return {f"timestamp_{index}": value for index, value in enumerate(timestamps)}
