from contextlib import closing
from datetime import timedelta
from decimal import Decimal

import pytest

from canji.back_office.treasury.models import HoldingReading
from canji.coins.deposits.models import DepositCursor
from canji.core.assets import Network
from canji.core.database import IN_MEMORY_URL, Database
from canji.money.ledger.holdings import BANK_HOLDING
from canji.production.metrics_exporter import create_registry
from tests.support.naira import request_withdrawal


@pytest.fixture
def get_sample(environment, tmp_path):
    return create_registry(
        environment.dependencies.database, environment.clock, tmp_path
    ).get_sample_value


def test_ages_grow_while_no_job_runs(environment, create_customer, get_sample):
    request_withdrawal(create_customer(NGN="80000")).raise_for_status()
    with environment.dependencies.begin_write() as uow:
        uow.session.merge(DepositCursor(network=Network.TRON, cursor="1", block_time=uow.now))

    environment.clock.advance_time(timedelta(seconds=90))

    assert get_sample("canji_price_age_seconds", {"code": "BTC"}) == 90
    assert get_sample("canji_scan_lag_seconds", {"network": "tron"}) == 90
    assert get_sample("canji_oldest_due_operation_age_seconds", {"rail": "payouts"}) == 90
    assert get_sample("canji_oldest_due_operation_age_seconds", {"rail": "bills"}) == 0


def test_shortfall_is_a_negative_difference(environment, get_sample):
    with environment.dependencies.begin_write() as uow:
        uow.session.add(
            HoldingReading(holding=BANK_HOLDING, read_at=uow.now, difference=Decimal("-250.50"))
        )

    assert get_sample("canji_treasury_difference", {"holding": "bank_settlement:NGN"}) == -250.5


def test_unreadable_database_does_not_fail_the_scrape(environment, tmp_path):
    with closing(Database(IN_MEMORY_URL)) as database:
        registry = create_registry(database, environment.clock, tmp_path)

        assert registry.get_sample_value("canji_database_up") == 0


def test_api_does_not_serve_metrics(client):
    assert client.get("/metrics").status_code == 404
