from datetime import timedelta
from decimal import Decimal

from sqlmodel import select

from canji.accounts.users.models import User
from canji.products.funding.jobs import poll_bank_deposits
from canji.products.funding.models import BankDeposit


def test_first_poll_credits_only_the_deposits_that_the_release_missed(environment, customer):
    bank = environment.bank_rail
    with environment.dependencies.begin_read() as uow:
        account_age = uow.now - uow.session.get_one(User, customer.id).created_at
        credited_id = uow.session.exec(select(BankDeposit.provider_id)).first()
    environment.clock.set_offset(-account_age)
    credited = bank.receive_deposit(customer.id, Decimal(100_000))
    bank.deposits.set_value(credited.id, credited.model_copy(update={"id": credited_id}))
    bank.receive_deposit(customer.id, Decimal(777))
    environment.clock.set_offset(timedelta(days=10))

    poll_bank_deposits(environment.dependencies)

    deposits = customer.list_transactions(type="fund", status="completed")
    assert [deposit["amount"] for deposit in deposits] == ["777.00", "100000.00"]
