from datetime import timedelta

import pytest

from canji.products.investments import jobs
from canji.products.investments.jobs import pay_matured_investments
from canji.products.investments.service import pay_matured_investment
from tests.support.concurrency import run_in_parallel
from tests.support.investments import create_investment_path
from tests.support.responses import count_statuses
from tests.support.users import renew_session


@pytest.mark.parametrize(
    ("elapsed_time", "expected"),
    [
        (timedelta(hours=23, minutes=59), (0, "500.00")),
        (timedelta(days=1), (1, "500.16")),
        (timedelta(days=45), (45, "507.39")),
        (timedelta(days=400), (180, "529.58")),
    ],
)
def test_value_accrues_by_whole_days(create_customer, environment, elapsed_time, expected):
    customer = create_customer(USD="500")
    path = create_investment_path(customer)
    environment.clock.advance_time(elapsed_time)
    renew_session(environment, customer)

    investment = customer.get(path).json()

    assert (investment["elapsedDays"], investment["accruedValue"]) == expected


@pytest.mark.parametrize(
    ("elapsed_time", "expected"),
    [
        (timedelta(days=30, seconds=-1), ("active", "0.00")),
        (timedelta(days=30), ("matured", "100410.95")),
        (timedelta(days=70), ("matured", "100410.95")),
    ],
)
def test_repeated_job_pays_once_from_maturity(create_customer, environment, elapsed_time, expected):
    customer = create_customer(NGN="100000")
    path = create_investment_path(customer, "100000", "Starter", "NGN")
    environment.clock.advance_time(elapsed_time)
    renew_session(environment, customer)

    pay_matured_investments(environment.dependencies)
    pay_matured_investments(environment.dependencies)

    assert (customer.get(path).json()["status"], customer.get_available("NGN")) == expected


def test_parallel_jobs_and_withdrawal_pay_once(create_customer, environment):
    customer = create_customer(USD="500")
    path = create_investment_path(customer)
    environment.clock.advance_time(timedelta(days=180))
    renew_session(environment, customer)

    run_in_parallel(
        [lambda: pay_matured_investments(environment.dependencies)] * 4
        + [lambda: customer.post_payment(f"{path}/withdraw")]
    )

    assert customer.get_available("USD") == "529.58"


def test_failing_payout_does_not_stop_others(create_customer, environment, monkeypatch):
    customer = create_customer(USD="600")
    failing_path = create_investment_path(customer, "100")
    create_investment_path(customer, "500")

    def pay_or_fail(uow, investment_id):
        pay_matured_investment(uow, investment_id)
        if failing_path.endswith(str(investment_id)):
            raise RuntimeError("injected failure")

    monkeypatch.setattr(jobs, "pay_matured_investment", pay_or_fail)
    environment.advance_clock(timedelta(days=180))
    renew_session(environment, customer)

    assert customer.get_available("USD") == "529.58"


@pytest.mark.parametrize(
    ("day_count", "expected"), [(179, ("withdrawn", "500.00")), (180, ("matured", "529.58"))]
)
def test_withdrawal_pays_interest_only_from_maturity(
    create_customer, environment, day_count, expected
):
    customer = create_customer(USD="500")
    path = create_investment_path(customer)
    environment.clock.advance_time(timedelta(days=day_count))
    renew_session(environment, customer)

    customer.post_payment(f"{path}/withdraw")
    environment.advance_clock(timedelta(days=1))

    assert (customer.get(path).json()["status"], customer.get_available("USD")) == expected


def test_parallel_withdrawals_pay_once(create_customer):
    customer = create_customer(USD="500")
    path = create_investment_path(customer)

    responses = run_in_parallel([lambda: customer.post_payment(f"{path}/withdraw")] * 6)

    assert count_statuses(responses) == {200: 1, 409: 5}
    assert customer.get_available("USD") == "500.00"
