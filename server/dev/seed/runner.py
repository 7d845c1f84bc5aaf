"""Replays a customer's history through the real services, oldest step first."""

from datetime import timedelta

from sqlmodel import select

from canji.accounts.users.models import User
from dev.customers import create_customer
from dev.environment import DevEnvironment
from dev.logins import NEW_CUSTOMER, REGULAR_CUSTOMER
from dev.seed import (
    automation,
    bills,
    coins,
    identity,
    investments,
    loans,
    naira,
    payment_requests,
    remittances,
    staff,
    support,
    trades,
    treasury,
)
from dev.seed.prices import seed_price_history, set_feed_prices
from dev.staff import ensure_admin_logins
from dev.treasury import open_treasury

ACCOUNT_AGE = timedelta(days=70)
STEP_SOURCES = (
    automation.list_steps,
    bills.list_steps,
    coins.list_steps,
    identity.list_steps,
    investments.list_steps,
    loans.list_steps,
    naira.list_steps,
    payment_requests.list_steps,
    remittances.list_steps,
    staff.list_steps,
    support.list_steps,
    trades.list_steps,
    treasury.list_steps,
)


def seed_database(environment: DevEnvironment) -> None:
    """Seed a database that has no users, then bring the jobs up to date."""
    with environment.dependencies.begin_read() as uow:
        is_empty = uow.session.exec(select(User.id).limit(1)).first() is None
    if is_empty:
        environment.clock.set_offset(timedelta())
        seed_price_history(environment)
        _replay_history(environment)
        create_customer(environment, email=NEW_CUSTOMER.email, phone=NEW_CUSTOMER.phone)
    ensure_admin_logins(environment)
    environment.run_due_jobs()


def _replay_history(environment: DevEnvironment) -> None:
    _set_age(environment, ACCOUNT_AGE)
    open_treasury(environment)
    user = create_customer(environment, email=REGULAR_CUSTOMER.email, phone=REGULAR_CUSTOMER.phone)
    steps = [step for list_steps in STEP_SOURCES for step in list_steps(environment, user.id)]
    for step in sorted(steps, key=lambda step: -step.days_ago):
        _set_age(environment, timedelta(days=step.days_ago))
        environment.run_due_jobs()
        step.action()
        environment.run_due_jobs()
    _set_age(environment, timedelta())


def _set_age(environment: DevEnvironment, age: timedelta) -> None:
    environment.clock.set_offset(-age)
    set_feed_prices(environment, age)
