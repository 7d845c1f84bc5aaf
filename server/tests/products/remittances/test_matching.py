from functools import partial

import pytest

from canji.core.errors import ApiError
from canji.products.remittances.service import match_remittance
from tests.support.concurrency import run_in_parallel
from tests.support.remittances import get_handle, list_statuses


def match_capture(paypal, capture_id, customer):
    """Return the transfer's new status, or the error code."""
    transfer_id = paypal.load_transfer(capture_id).id
    try:
        with paypal.environment.dependencies.begin_write() as uow:
            return match_remittance(uow, transfer_id=transfer_id, user_id=customer.id).status
    except ApiError as error:
        return error.code


def test_parallel_first_requests_get_one_handle(customer):
    assert len(set(run_in_parallel([partial(get_handle, customer)] * 5))) == 1


@pytest.mark.parametrize("separator", ["", " ", " \u2013 "])
def test_handle_matches_without_regard_to_case_or_separators(paypal, customer, handle, separator):
    paypal.send_payment(f" {handle.lower().replace('-', separator)} ")

    assert list_statuses(customer) == ["credited"]


@pytest.mark.parametrize("custom_id", [None, "for mama", "CJ-0000-0000"])
def test_unknown_reference_stays_pending(paypal, custom_id):
    transfer = paypal.load_transfer(paypal.send_payment(custom_id))

    assert (transfer.status, transfer.pending_reason) == ("pending", "unmatched")


def test_match_credits_user(paypal, customer):
    assert match_capture(paypal, paypal.send_payment("for mama"), customer) == "credited"
    assert customer.get_available("USD") == "95.30"


def test_match_holds_large_payment(paypal, customer):
    assert match_capture(paypal, paypal.send_payment("for mama", "500"), customer) == "received"


def test_matched_unsettled_payment_is_credited_when_it_settles(paypal, customer):
    capture_id = paypal.send_payment("for mama", name="PENDING")
    assert match_capture(paypal, capture_id, customer) == "pending"

    paypal.send_event(capture_id)

    assert customer.get_available("USD") == "95.30"


def test_refunded_payment_cannot_be_matched(paypal, customer):
    capture_id = paypal.send_payment("for mama")
    paypal.send_event(capture_id, "REFUNDED")

    assert match_capture(paypal, capture_id, customer) == "state_conflict"


def test_parallel_matches_credit_one_user(paypal, create_customer):
    capture_id = paypal.send_payment("for mama")

    outcomes = run_in_parallel(
        [partial(match_capture, paypal, capture_id, create_customer()) for _ in range(2)]
    )

    assert sorted(outcomes) == ["credited", "state_conflict"]
