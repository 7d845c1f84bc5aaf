from datetime import timedelta
from functools import partial
from uuid import UUID

import pytest

from canji.money.operations.service import reject_operation
from dev.fakes.rail import RailMode, RailName
from tests.support.concurrency import run_in_parallel
from tests.support.naira import get_naira_balance, request_withdrawal
from tests.support.notifications import list_notification_bodies
from tests.support.responses import get_error
from tests.support.trades import request_quote

REFUND_TEXT = (
    "₦45,000.00 is in your Naira balance. "
    "The 0.00030421 BTC stays sold, and its fee isn’t returned."
)


@pytest.fixture
def customer(create_customer):
    return create_customer(BTC="0.01")


def create_quote_id(customer, to_amount="45000", from_asset="BTC", to_asset="NGN"):
    return request_quote(customer, from_asset, to_asset, toAmount=to_amount).json()["id"]


def test_cash_out_pays_bank_and_keeps_rounding_remainder(customer, environment):
    withdrawal = request_withdrawal(customer, "45000", quoteId=create_quote_id(customer)).json()
    environment.run_due_jobs()

    assert withdrawal["details"]["soldAmount"] == "0.00030421"
    assert customer.get_available("BTC") == "0.00969579"
    assert get_naira_balance(customer) == ("0.50", "0.00")
    assert [item["type"] for item in customer.list_transactions()][:2] == ["withdraw", "swap"]


def test_cash_out_draws_on_dollars(create_customer):
    customer = create_customer(USD="100")

    request_withdrawal(customer, "15345", quoteId=create_quote_id(customer, "15345", "USD"))

    assert customer.get_available("USD") == "90.00"
    assert get_naira_balance(customer) == ("0.00", "15345.00")


@pytest.mark.parametrize(
    ("to_amount", "amount", "expected_code"),
    [
        ("60000", "60000", "daily_limit_exceeded"),
        ("500", "500", "below_minimum"),
        ("45000", "45000.51", "validation_failed"),
    ],
)
def test_refused_withdrawal_sells_nothing(customer, to_amount, amount, expected_code):
    response = request_withdrawal(customer, amount, quoteId=create_quote_id(customer, to_amount))

    assert get_error(response) == (422, expected_code)
    assert customer.get_available("BTC") == "0.01000000"


def test_quote_must_buy_naira(create_customer):
    customer = create_customer(BTC="0.02", NGN="5000")
    quote_id = create_quote_id(customer, "1000", to_asset="USD")

    response = request_withdrawal(customer, "1000", quoteId=quote_id)

    assert get_error(response) == (422, "validation_failed")


def test_naira_balance_does_not_cover_missing_coins(create_customer):
    customer = create_customer(NGN="50000")

    response = request_withdrawal(customer, "45000", quoteId=create_quote_id(customer))

    assert get_error(response) == (422, "insufficient_funds")


def test_expired_quote_is_rejected(customer, environment):
    quote_id = create_quote_id(customer)
    environment.advance_clock(timedelta(seconds=31))

    assert get_error(request_withdrawal(customer, quoteId=quote_id)) == (409, "quote_expired")


def test_parallel_cash_outs_use_quote_once(customer):
    quote_id = create_quote_id(customer, "10000")

    responses = run_in_parallel(
        [partial(request_withdrawal, customer, "1000", quoteId=quote_id)] * 2
    )

    assert sorted(map(get_error, responses)) == [(200, None), (409, "quote_used")]


def test_failed_payout_leaves_naira_in_wallet(customer, environment):
    environment.rails[RailName.PAYOUTS].set_mode(RailMode.FAIL)
    request_withdrawal(customer, "45000", quoteId=create_quote_id(customer))

    environment.run_due_jobs()

    assert get_naira_balance(customer) == ("45000.50", "0.00")


def test_cash_out_states_rate_and_fee(customer):
    withdrawal = request_withdrawal(customer, "45000", quoteId=create_quote_id(customer)).json()

    assert withdrawal["details"]["saleTerms"] == {
        "rate": "149420000",
        "feePct": "1",
        "feeNgn": "454.55",
    }


def test_failed_cash_out_notice_says_coin_stays_sold(customer, environment):
    environment.rails[RailName.PAYOUTS].set_mode(RailMode.FAIL)
    withdrawal = request_withdrawal(customer, "45000", quoteId=create_quote_id(customer)).json()

    environment.run_due_jobs()

    assert list_notification_bodies(environment, withdrawal) == [
        f"We couldn’t pay Adaeze Okafor at GTBank. {REFUND_TEXT}"
    ]


def test_rejected_cash_out_notice_says_coin_stays_sold(customer, environment):
    withdrawal = request_withdrawal(customer, "45000", quoteId=create_quote_id(customer)).json()

    with environment.dependencies.begin_write() as uow:
        reject_operation(uow, UUID(withdrawal["id"]))

    assert list_notification_bodies(environment, withdrawal) == [
        f"We couldn’t approve your payment to Adaeze Okafor. {REFUND_TEXT}"
    ]
