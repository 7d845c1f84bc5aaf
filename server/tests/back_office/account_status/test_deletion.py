from datetime import timedelta
from decimal import Decimal

import pytest
from sqlmodel import select

from canji.money.suspense.models import SuspenseItem
from canji.money.transactions.models import Transaction, TransactionType
from tests.support.investments import request_investment
from tests.support.loans import request_loan
from tests.support.naira import request_withdrawal
from tests.support.queue_items import create_suspense_debt
from tests.support.remittances import PayPalDriver, get_handle
from tests.support.responses import get_error
from tests.support.users import delete_account


def list_blockers(customer):
    return customer.get("/v1/me/deletion-check").json()["blockers"]


def test_deletion_of_empty_account_ends_its_sessions(create_customer):
    customer = create_customer()

    assert delete_account(customer).status_code == 204
    assert customer.get("/v1/me").status_code == 401


def test_deletion_requires_correct_pin(create_customer):
    assert get_error(delete_account(create_customer(), pin="9999")) == (403, "pin_incorrect")


@pytest.mark.parametrize(
    ("balance", "forfeited_amounts"),
    [("0.01", {}), ("900", {"NGN": "400"}), ("1000", {"NGN": "1000"})],
    ids=["not forfeited", "grew after the review", "at the limit"],
)
def test_deletion_refuses_remaining_balance(create_customer, balance, forfeited_amounts):
    response = delete_account(create_customer(NGN=balance), **forfeited_amounts)

    assert get_error(response) == (409, "account_not_empty")


def test_forfeit_limit_applies_to_total_of_all_assets(create_customer):
    customer = create_customer(NGN="600", BTC="0.000004")

    assert customer.get("/v1/me/deletion-check").json()["canForfeit"] is False


def test_coins_cannot_be_forfeited_at_stale_price(create_customer, environment):
    customer = create_customer(BTC="0.000001")
    environment.clock.advance_time(timedelta(minutes=6))

    assert get_error(delete_account(customer, BTC="0.000001")) == (409, "account_not_empty")


def test_forfeit_is_recorded_as_send(create_customer, environment):
    delete_account(create_customer(NGN="999.99"), NGN="999.99")

    with environment.dependencies.begin_read() as uow:
        query = select(Transaction.amount).where(Transaction.type == TransactionType.SEND)
        assert uow.session.exec(query).all() == [Decimal("999.99")]


def test_loan_application_blocks_deletion(create_customer):
    customer = create_customer(kyc_tier=1)
    request_loan(customer)

    assert get_error(delete_account(customer)) == (409, "account_not_empty")


def test_active_investment_is_listed_as_blocker(create_customer):
    customer = create_customer(USD="10")
    request_investment(customer, "10", "Starter")

    assert list_blockers(customer) == ["active_investment"]


def test_pending_withdrawal_is_listed_as_blocker(create_customer):
    customer = create_customer(NGN="5000")
    request_withdrawal(customer, "5000")

    assert list_blockers(customer) == ["pending_transaction"]


def test_debt_in_suspense_is_listed_as_blocker(create_customer, environment):
    customer = create_customer(NGN="5000")
    create_suspense_debt(environment, customer)

    assert list_blockers(customer) == ["open_suspense_item"]


def test_unsettled_remittance_is_listed_as_blocker(client, create_customer, environment):
    customer = create_customer()
    PayPalDriver(client, environment).send_payment(get_handle(customer), name="PENDING")

    assert list_blockers(customer) == ["pending_remittance"]


def test_deposit_after_deletion_goes_to_suspense(client, create_customer, environment):
    customer = create_customer(NGN="1")
    delete_account(customer, NGN="1")

    client.post(
        "/dev/deposits", json={"userId": str(customer.id), "assetCode": "NGN", "amount": "500"}
    )

    with environment.dependencies.begin_read() as uow:
        assert uow.session.exec(select(SuspenseItem.amount)).all() == [Decimal(500)]
