from datetime import timedelta
from decimal import Decimal
from uuid import UUID

import pytest

from canji.money.operations.service import reject_operation
from canji.money.prices.models import Price
from canji.money.transactions.models import Transaction
from tests.support.coins import dispatch_sends, get_deposit_address, send_coins
from tests.support.concurrency import run_in_parallel


def send_usdt(customer, amount, **options):
    """Return the latest step of the send."""
    return send_coins(customer, amount, "USDT", **options).json()["latestStep"]


def test_every_send_after_the_total_reaches_5000_usd_is_held(environment, create_customer):
    customer = create_customer(USDT="30000")
    first_step = send_usdt(customer, "4900")
    dispatch_sends(environment.dependencies)

    later_steps = [send_usdt(customer, "4900") for _ in range(5)]

    assert (first_step, later_steps) == ("created", ["held"] * 5)


@pytest.mark.parametrize(("amount", "expected"), [("1579.999999", "created"), ("1580", "held")])
def test_earlier_send_keeps_its_value_when_the_price_falls(
    environment, create_customer, amount, expected
):
    customer = create_customer(ETH="1", USDT="2000")
    send_coins(customer, "1")
    with environment.dependencies.begin_write() as uow:
        uow.session.get_one(Price, "ETH").value = Decimal(1000)

    assert send_usdt(customer, amount) == expected


@pytest.mark.parametrize(
    ("kyc_tier", "age", "expected"),
    [
        (0, timedelta(days=30, seconds=-1), "held"),
        (0, timedelta(days=30), "created"),
        (1, timedelta(hours=24, seconds=-1), "held"),
        (1, timedelta(hours=24), "created"),
        (2, timedelta(hours=24), "created"),
    ],
)
def test_window_depends_on_tier(environment, create_customer, kyc_tier, age, expected):
    customer = create_customer(kyc_tier=kyc_tier, USDT="5000")
    send_id = UUID(send_coins(customer, "4900", "USDT").json()["id"])
    with environment.dependencies.begin_write() as uow:
        uow.session.get_one(Transaction, send_id).created_at -= age

    assert send_usdt(customer, "100") == expected


def test_held_send_counts(create_customer):
    customer = create_customer(USDT="6000")
    send_usdt(customer, "5000")

    assert send_usdt(customer, "20") == "held"


def test_rejected_send_does_not_count(environment, create_customer):
    customer = create_customer(USDT="6000")
    send_id = UUID(send_coins(customer, "5000", "USDT").json()["id"])
    with environment.dependencies.begin_write() as uow:
        reject_operation(uow, send_id)

    assert send_usdt(customer, "20") == "created"


def test_send_to_another_customer_is_not_held_for_the_total(create_customer):
    customer = create_customer(USDT="6000")
    send_usdt(customer, "4990")

    step = send_usdt(customer, "20", address=get_deposit_address(create_customer(), "USDT"))

    assert step == "completed"


def test_only_one_of_two_parallel_sends_is_queued(create_customer):
    customer = create_customer(USDT="6000")

    steps = run_in_parallel([lambda: send_usdt(customer, "3000")] * 2)

    assert sorted(steps) == ["created", "held"]
