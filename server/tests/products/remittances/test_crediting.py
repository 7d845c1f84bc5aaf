from datetime import timedelta
from functools import partial

import pytest

from canji.core.errors import ApiError
from canji.products.remittances.jobs import release_held_remittances
from canji.products.remittances.service import release_remittance
from dev.fakes.rail import RailMode, RailName
from tests.support.concurrency import run_in_parallel
from tests.support.notifications import list_notifications
from tests.support.remittances import enable_conversion, get_handle, list_statuses, list_transfers
from tests.support.users import freeze_user


@pytest.mark.parametrize(
    ("kyc_tier", "amount", "expected_status"),
    [
        (0, "200", "credited"),
        (0, "200.01", "received"),
        (1, "1000", "credited"),
        (2, "1000.01", "received"),
    ],
)
def test_hold_threshold_depends_on_tier(paypal, create_customer, kyc_tier, amount, expected_status):
    customer = create_customer(kyc_tier)

    paypal.send_payment(get_handle(customer), amount, is_fee_waived=True)

    assert list_statuses(customer) == [expected_status]


@pytest.mark.parametrize(("day_count", "expected_status"), [(29, "received"), (30, "credited")])
def test_hold_counts_last_30_days(paypal, customer, handle, day_count, expected_status):
    paypal.send_payment(handle, "150")
    paypal.environment.clock.advance_time(timedelta(days=day_count))

    transfer = paypal.load_transfer(paypal.send_payment(handle, "150"))

    assert transfer.status == expected_status


def test_parallel_payments_cannot_both_pass_threshold(paypal, customer, handle):
    run_in_parallel([partial(paypal.send_payment, handle, "150")] * 2)

    assert sorted(list_statuses(customer)) == ["credited", "received"]


def test_held_transfer_is_credited_after_72_hours(paypal, customer, handle, environment):
    paypal.send_payment(handle, "500")
    environment.advance_clock(timedelta(hours=71, minutes=59))
    assert customer.get_available("USD") == "0.00"

    environment.advance_clock(timedelta(minutes=1))

    assert customer.get_available("USD") == "477.70"


def test_parallel_late_jobs_release_once(paypal, customer, handle, environment):
    paypal.send_payment(handle, "500")
    environment.clock.advance_time(timedelta(days=20))

    run_in_parallel([partial(release_held_remittances, environment.dependencies)] * 3)

    assert customer.get_available("USD") == "477.70"


def test_second_release_is_a_state_conflict(paypal, customer, handle, environment):
    transfer_id = paypal.load_transfer(paypal.send_payment(handle, "500")).id
    with environment.dependencies.begin_write() as uow:
        release_remittance(uow, transfer_id=transfer_id)

    with pytest.raises(ApiError) as raised, environment.dependencies.begin_write() as uow:
        release_remittance(uow, transfer_id=transfer_id)

    assert raised.value.code == "state_conflict"
    assert customer.get_available("USD") == "477.70"


def test_preference_converts_at_ordinary_quote(paypal, customer, handle):
    enable_conversion(customer)

    paypal.send_payment(handle, "200", is_fee_waived=True)

    assert list_transfers(customer)[0]["ngnAmount"] == "306900.00"
    assert (customer.get_available("USD"), customer.get_available("NGN")) == ("0.00", "306900.00")


def test_conversion_omits_amount_refunded_during_hold(paypal, customer, handle, environment):
    enable_conversion(customer)
    paypal.send_event(paypal.send_payment(handle, "500", is_fee_waived=True), "REFUNDED", "100")

    environment.advance_clock(timedelta(hours=72))

    assert (customer.get_available("USD"), customer.get_available("NGN")) == ("0.00", "613800.00")


def test_stale_rate_keeps_dollars_and_says_so(paypal, customer, handle, environment):
    enable_conversion(customer)
    environment.clock.advance_time(timedelta(minutes=3))

    paypal.send_payment(handle)

    body = list_notifications(customer)[0]["body"]
    assert customer.get_available("USD") == "95.30"
    assert body == (
        "You got $95.30 from Ngozi Eze. "
        "We couldn’t convert it to Naira, so it’s in your dollar balance."
    )


def test_frozen_user_receives_without_conversion(paypal, customer, handle, environment):
    enable_conversion(customer)
    freeze_user(environment, customer.id)

    paypal.send_payment(handle)

    assert customer.get_available("USD") == "95.30"


def test_dev_deposit_ignores_hold_preference_and_rail_mode(client, customer, environment):
    enable_conversion(customer)
    environment.rails[RailName.PAYPAL].set_mode(RailMode.TIMEOUT)

    body = {"userId": str(customer.id), "assetCode": "USD", "amount": "12345.67"}
    client.post("/dev/deposits", json=body)

    assert customer.get_available("USD") == "12345.67"
