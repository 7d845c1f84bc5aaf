from datetime import timedelta

import pytest
from sqlmodel import select

from canji.products.remittances.models import RemittanceOrder
from dev.fakes.rail import RailMode, RailName


def count_polled_orders(environment):
    with environment.dependencies.begin_read() as uow:
        return len(uow.session.exec(select(RemittanceOrder)).all())


@pytest.mark.usefixtures("return_url")
@pytest.mark.parametrize("outage_duration", [timedelta(minutes=5), timedelta(days=4)])
def test_order_approved_during_outage_is_credited(customer, environment, outage_duration):
    environment.rails[RailName.PAYPAL].set_mode(RailMode.TIMEOUT)
    environment.advance_clock(outage_duration)
    environment.rails[RailName.PAYPAL].set_mode(RailMode.SUCCEED)

    environment.advance_clock(timedelta(minutes=30))

    assert customer.get_available("USD") == "95.30"
    assert count_polled_orders(environment) == 0


@pytest.mark.usefixtures("order")
@pytest.mark.parametrize(("hour_count", "expected_count"), [(71, 1), (72, 0)])
def test_unapproved_order_is_polled_for_three_days(environment, hour_count, expected_count):
    environment.advance_clock(timedelta(hours=hour_count))

    assert count_polled_orders(environment) == expected_count


@pytest.mark.parametrize(
    ("first_event", "lost_event", "amount", "expected_balance"),
    [
        ("PENDING", "completed", "", "95.30"),
        ("COMPLETED", "reversed", "", "0.00"),
        ("COMPLETED", "refunded", "30", "65.30"),
        ("COMPLETED", "dispute_lost", "30", "65.30"),
    ],
)
def test_poll_applies_lost_event(
    paypal, customer, handle, first_event, lost_event, amount, expected_balance
):
    capture_id = paypal.send_payment(handle, name=first_event)
    paypal.simulate_event(capture_id, lost_event, amount=amount, webhook="lost")

    paypal.environment.advance_clock(timedelta(minutes=15))

    assert customer.get_available("USD") == expected_balance


def test_polling_ends_after_180_days(paypal, handle, environment):
    capture_id = paypal.send_payment(handle)

    environment.advance_clock(timedelta(days=180))

    assert paypal.load_transfer(capture_id).poll_at is None
