from decimal import Decimal
from uuid import uuid4

import pytest
from sqlmodel import func, select

from canji.back_office.treasury.jobs import update_checkpoint
from canji.core.assets import AssetCode
from canji.money.ledger import totals
from canji.money.ledger.expenses import post_provider_charge
from canji.money.ledger.holdings import BANK_HOLDING
from canji.money.ledger.models import AccountKey, LedgerAccount, LedgerEntry, LedgerGap, LedgerTotal

CHARGES_KEY = AccountKey(LedgerAccount.PROVIDER_CHARGES, AssetCode.NGN)


@pytest.fixture
def dependencies(environment):
    return environment.dependencies


def post_charge(dependencies, amount):
    with dependencies.begin_write() as uow:
        post_provider_charge(uow, BANK_HOLDING, Decimal(amount), transaction_id=None)


def insert_charge(dependencies, amount, first_entry_id):
    """Insert a posting under the ids that a slow PostgreSQL transaction was assigned."""
    posting_id = uuid4()
    legs = [(LedgerAccount.PROVIDER_CHARGES, -amount), (LedgerAccount.BANK_SETTLEMENT, amount)]
    with dependencies.begin_write() as uow:
        uow.session.add_all(
            LedgerEntry(
                id=entry_id,
                posting_id=posting_id,
                account=account,
                asset_code=AssetCode.NGN,
                amount=Decimal(change),
                created_at=uow.now,
            )
            for entry_id, (account, change) in enumerate(legs, first_entry_id)
        )


def get_last_entry_id(dependencies):
    with dependencies.begin_read() as uow:
        return uow.session.exec(select(func.max(LedgerEntry.id))).one()


def get_charge_totals(dependencies):
    """Return the checkpointed total and the current one."""
    with dependencies.begin_snapshot() as uow:
        stored_total = uow.session.get(LedgerTotal, (CHARGES_KEY,))
        return stored_total and -stored_total.amount, -totals.load_totals(uow.session)[CHARGES_KEY]


def test_total_includes_entries_after_checkpoint(dependencies):
    post_charge(dependencies, 50)
    update_checkpoint(dependencies)

    post_charge(dependencies, -20)

    assert get_charge_totals(dependencies) == (50, 30)


def test_checkpoint_continues_after_full_batch(dependencies, monkeypatch):
    monkeypatch.setattr(totals, "CHECKPOINT_BATCH_SIZE", 3)
    for amount in (1, 10, 100, 1000):
        post_charge(dependencies, amount)

    update_checkpoint(dependencies)

    assert get_charge_totals(dependencies) == (1111, 1111)


def test_entries_below_checkpoint_are_each_counted_once(dependencies):
    last_entry_id = get_last_entry_id(dependencies)
    observed_totals = []

    for amount, id_offset in [(1, 7), (10, 3), (100, 1), (1000, 5)]:
        insert_charge(dependencies, amount, last_entry_id + id_offset)
        observed_totals.append(get_charge_totals(dependencies))
        update_checkpoint(dependencies)

    assert observed_totals == [(None, 1), (1, 11), (11, 111), (111, 1111)]
    assert get_charge_totals(dependencies) == (1111, 1111)


def test_open_transaction_is_counted_after_later_one_was_checkpointed(dependencies):
    if dependencies.database.is_sqlite:
        pytest.skip("SQLite has one writer")

    with dependencies.begin_write() as slow_uow:
        post_provider_charge(slow_uow, BANK_HOLDING, Decimal(1), transaction_id=None)
        slow_uow.session.flush()
        post_charge(dependencies, 10)
        update_checkpoint(dependencies)
    update_checkpoint(dependencies)

    assert get_charge_totals(dependencies) == (11, 11)


def test_gap_that_stays_empty_is_deleted(environment, dependencies):
    insert_charge(dependencies, 1, get_last_entry_id(dependencies) + 3)
    update_checkpoint(dependencies)

    environment.clock.advance_time(totals.GAP_RETENTION * 2)
    update_checkpoint(dependencies)

    with dependencies.begin_read() as uow:
        assert uow.session.exec(select(LedgerGap)).all() == []
