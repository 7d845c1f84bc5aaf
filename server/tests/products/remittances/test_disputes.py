from dataclasses import replace
from datetime import timedelta
from decimal import Decimal
from functools import partial

import pytest
from sqlmodel import select

from canji.back_office.reconciliation.suspense_resolution import resolve_suspense_item
from canji.integrations.paypal.protocol import DisputeStatus
from canji.money.ledger.models import LedgerAccount, LedgerEntry
from canji.money.suspense.models import SuspenseItem, SuspenseStatus
from canji.products.remittances.jobs import release_held_remittances
from dev.fakes.paypal_events import build_dispute_event
from dev.fakes.rail import RailMode, RailName
from tests.support.concurrency import run_in_parallel
from tests.support.notifications import list_notifications
from tests.support.remittances import list_statuses, list_transfers
from tests.support.staff import create_signed_in_staff
from tests.support.treasury import list_differences

HOLD_DURATION = timedelta(hours=72)


def create_dispute_event(paypal, capture_id, status):
    dispute = paypal.gateway.set_dispute_status(capture_id, status)
    return build_dispute_event(dispute, paypal.environment.clock.get_time())


def report_loss_without_reversal(paypal, capture_id, **fields):
    dispute = paypal.gateway.set_dispute_status(capture_id, DisputeStatus.WON)
    dispute = replace(dispute, status=DisputeStatus.LOST, **fields)
    paypal.gateway.disputes.set_value(dispute.id, dispute)
    paypal.post_event(build_dispute_event(dispute, dispute.updated_at)).raise_for_status()


def sum_provider_charges(environment):
    query = select(LedgerEntry.amount).where(LedgerEntry.account == LedgerAccount.PROVIDER_CHARGES)
    with environment.dependencies.begin_read() as uow:
        return -sum(uow.session.exec(query))


@pytest.mark.parametrize("webhook", ["delivered", "lost"])
@pytest.mark.parametrize("event", ["disputed", "pending"])
def test_hold_continues_while_paypal_reviews_payment(
    paypal, customer, handle, environment, event, webhook
):
    paypal.simulate_event(paypal.send_payment(handle, "3000"), event, webhook=webhook)
    environment.clock.advance_time(HOLD_DURATION)

    release_held_remittances(environment.dependencies)

    assert customer.get_available("USD") == "0.00"
    assert list_notifications(customer)[0]["body"] == (
        "$2,867.70 from Ngozi Eze stays on hold until the review ends."
    )


def test_hold_continues_while_paypal_is_unreachable(paypal, customer, handle, environment):
    paypal.send_payment(handle, "3000")
    environment.rails[RailName.PAYPAL].set_mode(RailMode.TIMEOUT)

    environment.advance_clock(HOLD_DURATION)

    assert list_statuses(customer) == ["received"]


@pytest.mark.parametrize(
    ("event", "expected_status", "expected_balance"),
    [("dispute_won", "credited", "2867.70"), ("dispute_lost", "failed", "0.00")],
)
def test_outcome_decides_held_payment(
    paypal, customer, handle, event, expected_status, expected_balance
):
    capture_id = paypal.send_payment(handle, "3000")
    paypal.simulate_event(capture_id, "disputed")

    paypal.simulate_event(capture_id, event, webhook="lost")
    paypal.environment.advance_clock(HOLD_DURATION)

    assert list_statuses(customer) == [expected_status]
    assert customer.get_available("USD") == expected_balance


def test_dispute_before_first_capture_event_credits_nothing(paypal, customer, handle):
    paypal.simulate_event(paypal.create_capture(handle), "disputed")

    assert list_transfers(customer)[0]["disputeStatus"] == "open"
    assert customer.get_available("USD") == "0.00"


def test_lost_dispute_without_reversal_stays_on_hold(paypal, customer, handle, environment):
    report_loss_without_reversal(paypal, paypal.send_payment(handle, "3000"))

    environment.advance_clock(HOLD_DURATION)

    assert list_statuses(customer) == ["received"]


def test_settlement_and_its_reversal_are_taken_once(paypal, customer, handle):
    capture_id = paypal.send_payment(handle)
    report_loss_without_reversal(paypal, capture_id, settlement_usd=Decimal(30), fee_usd=Decimal(0))
    assert customer.get_available("USD") == "65.30"

    paypal.send_event(capture_id, "REVERSED", "30")

    assert customer.get_available("USD") == "65.30"


def test_late_opening_event_does_not_reopen_dispute(paypal, customer, handle, environment):
    capture_id = paypal.send_payment(handle)
    opening_event = create_dispute_event(paypal, capture_id, DisputeStatus.OPEN)
    environment.clock.advance_time(timedelta(minutes=1))
    paypal.simulate_event(capture_id, "dispute_won")

    paypal.post_event(opening_event).raise_for_status()

    assert list_transfers(customer)[0]["disputeStatus"] == "won"


def test_parallel_deliveries_post_dispute_fee_once(paypal, handle, environment):
    capture_id = paypal.send_payment(handle, is_fee_waived=True)
    event = create_dispute_event(paypal, capture_id, DisputeStatus.LOST)

    run_in_parallel([partial(paypal.post_event, event)] * 4)

    assert sum_provider_charges(environment) == Decimal("15.00")


def test_staff_see_open_dispute(client, paypal, customer, handle):
    paypal.simulate_event(paypal.send_payment(handle), "disputed")
    staff = create_signed_in_staff(client, "support")

    assert staff.list_row_titles("/disputes") == [customer.email]
    assert "The customer already has this money." in staff.get("/disputes").text


@pytest.mark.parametrize(
    ("action", "is_matched"), [("release_remittance", True), ("match_remittance", False)]
)
def test_staff_cannot_credit_payment_with_unreported_dispute(
    client, paypal, customer, handle, action, is_matched
):
    capture_id = paypal.send_payment(handle if is_matched else "for mama", "300")
    paypal.simulate_event(capture_id, "disputed", webhook="lost")

    response = create_signed_in_staff(client).post_decision(
        "/remittances", action, paypal.load_transfer(capture_id).id, customer_id=customer.id
    )

    assert "PayPal has put this payment under review. No money moved." in response.text
    assert customer.get_available("USD") == "0.00"


@pytest.mark.parametrize(
    ("amount", "expected_balance"), [("100", "95.30"), pytest.param("3000", "2867.70", id="held")]
)
def test_won_appeal_returns_payment_once_through_suspense(
    paypal, customer, handle, environment, amount, expected_balance
):
    capture_id = paypal.send_payment(handle, amount)
    for event in ("disputed", "dispute_lost", "dispute_won", "dispute_won"):
        paypal.simulate_event(capture_id, event)

    with environment.dependencies.begin_write() as uow:
        item_id = uow.session.exec(select(SuspenseItem.id)).one()
        resolve_suspense_item(uow, item_id, SuspenseStatus.REFUNDED)

    assert customer.get_available("USD") == expected_balance
    assert paypal.load_transfer(capture_id).charged_back_at is None
    assert sum_provider_charges(environment) == 15
    assert list_differences(environment.dependencies) == {}


def test_staff_are_offered_payment_of_won_appeal(client, paypal, handle):
    capture_id = paypal.send_payment(handle)
    for event in ("dispute_lost", "dispute_won"):
        paypal.simulate_event(capture_id, event)

    assert "Pay to wallet" in create_signed_in_staff(client).get("/suspense").text
