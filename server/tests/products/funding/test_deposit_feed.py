from datetime import timedelta
from unittest.mock import patch

import pytest

from canji.integrations.banks.protocol import DepositPage
from canji.integrations.provider import ProviderError
from canji.products.funding.jobs import poll_bank_deposits, recheck_bank_deposits
from dev.fakes.rail import RailMode
from tests.support.naira import receive_deposit


def run_poll(environment, **delay):
    environment.clock.advance_time(timedelta(**delay))
    poll_bank_deposits(environment.dependencies)


def replace_feed(environment, *invalid_ids):
    page = DepositPage([], None, list(invalid_ids))
    return patch.object(environment.bank_rail, "list_deposits", return_value=page)


def test_poll_credits_every_page(environment, customer):
    for _ in range(3):
        receive_deposit(environment, customer)

    with patch("dev.fakes.banks.DEPOSIT_PAGE_SIZE", 2):
        run_poll(environment)

    assert customer.get_available("NGN") == "15000.00"


def test_overlap_does_not_record_credited_deposit_again(environment, customer):
    receive_deposit(environment, customer)
    run_poll(environment)

    with patch("canji.products.funding.deposit_feed.record_deposit") as record_deposit_mock:
        run_poll(environment)

    record_deposit_mock.assert_not_called()


def test_overlap_finds_deposit_that_is_listed_minutes_late(environment, customer):
    receive_deposit(environment, customer)
    with replace_feed(environment):
        run_poll(environment, minutes=9)

    run_poll(environment, seconds=15)

    assert customer.get_available("NGN") == "5000.00"


def test_recheck_finds_deposit_that_is_listed_days_late(environment, customer):
    receive_deposit(environment, customer)
    with replace_feed(environment):
        run_poll(environment, days=2)
    run_poll(environment)
    assert customer.get_available("NGN") == "0.00"

    recheck_bank_deposits(environment.dependencies)

    assert customer.get_available("NGN") == "5000.00"


def test_poll_covers_an_outage_of_several_windows(environment, customer):
    run_poll(environment)
    outage = patch.object(environment.bank_rail, "list_deposits", side_effect=ProviderError)
    for _ in range(3):
        receive_deposit(environment, customer)
        with outage, pytest.raises(ProviderError):
            run_poll(environment, days=8)

    run_poll(environment)

    assert customer.get_available("NGN") == "15000.00"


def test_pending_deposit_is_credited_after_its_window(environment, customer, funding_rail):
    funding_rail.set_mode(RailMode.PENDING)
    receive_deposit(environment, customer, is_settled=False)
    run_poll(environment, days=5)
    funding_rail.set_mode(RailMode.SUCCEED)

    run_poll(environment)

    assert customer.get_available("NGN") == "5000.00"


def test_failing_deposit_blocks_no_other_and_is_retried(environment, customer):
    receive_deposit(environment, customer, "1000")
    receive_deposit(environment, customer, "200")
    with patch(
        "canji.products.funding.deposits.repay_overdue_loan",
        side_effect=[KeyError("loan"), None, KeyError("loan")],
    ):
        run_poll(environment, days=5)
    assert customer.get_available("NGN") == "200.00"

    run_poll(environment)

    assert customer.get_available("NGN") == "1200.00"


def test_invalid_entry_is_queried_by_id_until_it_is_credited(environment, customer):
    deposit = receive_deposit(environment, customer)
    with replace_feed(environment, deposit.id):
        run_poll(environment, days=5)

    with patch.object(environment.bank_rail, "find_deposit") as find_deposit_mock:
        run_poll(environment)

    assert customer.get_available("NGN") == "5000.00"
    find_deposit_mock.assert_not_called()


def test_window_with_an_entry_without_id_is_listed_again(environment, customer):
    receive_deposit(environment, customer)
    with replace_feed(environment, None):
        run_poll(environment, days=5)

    run_poll(environment)

    assert customer.get_available("NGN") == "5000.00"
