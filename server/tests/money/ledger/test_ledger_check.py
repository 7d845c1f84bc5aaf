from decimal import Decimal

import pytest
from sqlmodel import col, update

from canji.accounts.users.service import lock_user
from canji.core.assets import AssetCode
from canji.money.ledger.models import Balance, LedgerAccount, LedgerEntry
from canji.money.ledger.service import Movement, post_movements
from dev.customers import create_customer
from dev.deposits import simulate_deposit
from tests.support.ledger import list_ledger_violations

LOCK_MOVEMENT = Movement(AssetCode.NGN, Decimal(40), LedgerAccount.AVAILABLE, LedgerAccount.LOCKED)


@pytest.fixture
def dependencies(unchecked_environment):
    return unchecked_environment.dependencies


@pytest.fixture(autouse=True)
def user_id(unchecked_environment):
    user = create_customer(unchecked_environment)
    simulate_deposit(unchecked_environment, user.id, AssetCode.NGN, Decimal(100))
    return user.id


def check_after_statement(dependencies, statement):
    with dependencies.begin_write() as uow:
        uow.session.exec(statement)
    return "\n".join(list_ledger_violations(dependencies.database))


def test_check_reports_unbalanced_posting(dependencies):
    statement = update(LedgerEntry).where(col(LedgerEntry.user_id).is_(None))

    violations = check_after_statement(dependencies, statement.values(amount=Decimal("-99.99")))

    assert "sums to 0.01 NGN" in violations


def test_check_reports_balance_that_differs_from_entries(dependencies):
    statement = update(Balance).values(available=Decimal("100.01"))

    violations = check_after_statement(dependencies, statement)

    assert "available=100.01 differs from entries=100.00" in violations


def test_check_reports_negative_balance(dependencies):
    violations = check_after_statement(dependencies, update(Balance).values(available=Decimal(-1)))

    assert "available=-1 is negative" in violations


def test_check_reports_locked_funds_without_pending_debit(dependencies, user_id):
    with dependencies.begin_write() as uow:
        lock_user(uow, user_id)
        post_movements(uow, [LOCK_MOVEMENT], user_id=user_id, transaction_id=None)

    assert list_ledger_violations(dependencies.database) == [
        f"user_id={user_id} asset_code=NGN locked=40.00 differs from pending_debits=0"
    ]


def test_posting_requires_locked_user(dependencies, user_id):
    with pytest.raises(RuntimeError, match="must be locked"), dependencies.begin_write() as uow:
        post_movements(uow, [LOCK_MOVEMENT], user_id=user_id, transaction_id=None)
