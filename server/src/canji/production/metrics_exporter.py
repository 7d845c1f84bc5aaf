"""Serves the series of this host's processes, and those that are read from the database."""

import logging
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path

from prometheus_client import CollectorRegistry
from prometheus_client.core import GaugeMetricFamily
from prometheus_client.multiprocess import MultiProcessCollector
from sqlalchemy.exc import SQLAlchemyError
from sqlmodel import Session, col, func, select

from canji.back_office.treasury.models import HoldingReading
from canji.coins.deposits.models import DepositCursor
from canji.core.clock import Clock
from canji.core.database import Database
from canji.core.errors import DatabaseBusyError
from canji.money.operations.models import Operation, Rail
from canji.money.prices.models import Price

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class DatabaseCollector:
    """Reads the database at each scrape, so that ages keep growing while no worker runs."""

    database: Database
    clock: Clock

    def collect(self) -> list[GaugeMetricFamily]:
        try:
            with self.database.open_read_session() as session:
                gauges = list(_load_gauges(session, self.clock.get_time()))
        except (SQLAlchemyError, DatabaseBusyError) as error:
            logger.warning("Database is unreadable: error=%s", type(error).__name__)
            gauges = []
        is_up = bool(gauges)
        return [*gauges, GaugeMetricFamily("canji_database_up", "1 if it was read", value=is_up)]


def create_registry(database: Database, clock: Clock, metrics_directory: Path) -> CollectorRegistry:
    registry = CollectorRegistry()
    registry.register(DatabaseCollector(database, clock))
    MultiProcessCollector(registry, metrics_directory)  # type: ignore[no-untyped-call]  # The library has no annotations here.
    return registry


def _load_gauges(session: Session, now: datetime) -> Iterator[GaugeMetricFamily]:
    def get_age(time: datetime | None) -> float:
        return max(0, (now - (time or now)).total_seconds())

    def load_oldest_due_time(rail: Rail) -> datetime | None:
        query = select(func.min(col(Operation.due_at))).where(Operation.rail == rail)
        return session.exec(query).one()

    yield _build_gauge(
        "canji_price_age_seconds",
        "Time since the price was accepted",
        "code",
        ((price.code, get_age(price.updated_at)) for price in session.exec(select(Price))),
    )
    yield _build_gauge(
        "canji_oldest_due_operation_age_seconds",
        "How long the oldest operation has been due",
        "rail",
        ((rail, get_age(load_oldest_due_time(rail))) for rail in Rail),
    )
    cursors = session.exec(select(DepositCursor))
    yield _build_gauge(
        "canji_scan_lag_seconds",
        "Age of the newest scanned block",
        "network",
        ((cursor.network, get_age(cursor.block_time)) for cursor in cursors if cursor.block_time),
    )
    readings = [reading for reading in session.exec(select(HoldingReading)) if reading.read_at]
    yield _build_gauge(
        "canji_treasury_difference",
        "Reported less expected amount of the holding's asset",
        "holding",
        ((reading.holding, float(reading.difference)) for reading in readings),
    )
    yield _build_gauge(
        "canji_treasury_reading_age_seconds",
        "Time since the provider reported its balance",
        "holding",
        ((reading.holding, get_age(reading.read_at)) for reading in readings),
    )


def _build_gauge(
    name: str, description: str, label_name: str, samples: Iterable[tuple[object, float]]
) -> GaugeMetricFamily:
    gauge = GaugeMetricFamily(name, description, labels=[label_name])
    for label, value in samples:
        gauge.add_metric([str(label)], value)
    return gauge
