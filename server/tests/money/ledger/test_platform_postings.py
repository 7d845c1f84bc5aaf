"""Postings between platform accounts, which no customer balance reveals."""

from datetime import timedelta

from tests.support.investments import request_investment
from tests.support.ledger import list_platform_entries
from tests.support.loans import create_disbursed_loan
from tests.support.trades import execute_swap


def test_trade_posts_its_fee_as_revenue(create_customer, environment):
    execute_swap(create_customer(BTC="0.01"), "0.01")

    assert list_platform_entries(environment, "fee_revenue") == ["14942 NGN"]


def test_loan_disbursement_posts_interest_as_income(create_customer, environment):
    create_disbursed_loan(create_customer(kyc_tier=1), "20000", tenor_days=30)

    assert list_platform_entries(environment, "interest") == ["600 NGN"]


def test_investment_payout_posts_interest_as_expense(create_customer, environment):
    request_investment(create_customer(NGN="100000"), "100000", "Starter", "NGN")

    environment.advance_clock(timedelta(days=30))

    assert list_platform_entries(environment, "interest") == ["-410.95 NGN"]
