from datetime import timedelta

from sqlmodel import select

from canji.accounts.one_time_codes.models import OneTimeCode
from canji.accounts.passkeys.models import PasskeyChallenge
from canji.accounts.sessions.models import UserSession
from canji.accounts.users.models import User
from canji.products.trades.models import Quote
from tests.support.accounts import create_registration, create_second_session, request_sign_up
from tests.support.environment import START_TIME
from tests.support.trades import execute_swap, request_quote


def list_values(environment, column):
    with environment.dependencies.begin_read() as uow:
        return uow.session.exec(select(column)).all()


def test_only_used_quotes_outlive_one_day(environment, create_customer, monkeypatch):
    monkeypatch.setattr("canji.back_office.pruning.BATCH_SIZE", 2)
    customer = create_customer(BTC="0.01")
    execute_swap(customer).raise_for_status()
    for _ in range(3):
        request_quote(customer, fromAmount="0.01").raise_for_status()

    environment.advance_clock(timedelta(hours=23))
    assert len(list_values(environment, Quote.id)) == 4
    environment.advance_clock(timedelta(hours=2))
    assert list_values(environment, Quote.is_used) == [True]


def test_codes_and_challenges_are_deleted_after_one_day(environment, client):
    request_sign_up(client, "old@example.com", "+2348030000001").raise_for_status()
    environment.advance_clock(timedelta(hours=23))
    request_sign_up(client, "new@example.com", "+2348030000002").raise_for_status()

    environment.advance_clock(timedelta(hours=2))

    assert list_values(environment, OneTimeCode.destination) == ["+2348030000002"]
    assert len(list_values(environment, PasskeyChallenge.purpose)) == 1


def test_sessions_are_deleted_one_day_after_expiry(environment, create_customer):
    customer = create_customer()
    environment.advance_clock(timedelta(days=2))
    create_second_session(customer)

    environment.advance_clock(timedelta(days=30))

    assert list_values(environment, UserSession.created_at) == [START_TIME + timedelta(days=2)]


def test_registration_is_deleted_with_its_last_session(environment, client, create_customer):
    customer = create_customer()
    create_registration(client, "abandoned@example.com", "+2348030000001")
    resumed_registration = create_registration(client, "resumed@example.com", "+2348030000002")
    environment.advance_clock(timedelta(days=20))
    create_second_session(resumed_registration)

    environment.advance_clock(timedelta(days=12))

    assert set(list_values(environment, User.id)) == {customer.id, resumed_registration.id}
