from decimal import Decimal
from functools import partial
from uuid import UUID

from canji.accounts.users.service import lock_user
from canji.core.unit_of_work import UnitOfWork
from canji.products.loans.applications import approve_loan, create_application
from canji.products.loans.collection import repay_loan
from canji.products.loans.service import select_loans
from dev.environment import DevEnvironment
from dev.seed.steps import SeedStep


def list_steps(environment: DevEnvironment, user_id: UUID) -> list[SeedStep]:
    """One loan, repaid on time in two parts, so that the customer can apply for another."""
    begin_write = environment.dependencies.begin_write

    def get_loan_id(uow: UnitOfWork) -> UUID:
        return uow.session.exec(select_loans(user_id)).one().id

    def submit_application() -> None:
        with begin_write() as uow:
            user = lock_user(uow, user_id)
            create_application(uow, user, principal_ngn=Decimal(40_000), tenor_days=30)

    def approve_application() -> None:
        with begin_write() as uow:
            approve_loan(uow, get_loan_id(uow))

    def repay_amount(amount: int) -> None:
        with begin_write() as uow:
            user = lock_user(uow, user_id)
            repay_loan(uow, user, loan_id=get_loan_id(uow), amount=Decimal(amount))

    return [
        SeedStep(41.2, submit_application),
        SeedStep(41.1, approve_application),
        SeedStep(29.3, partial(repay_amount, 20_000)),
        SeedStep(13.2, partial(repay_amount, 21_200)),
    ]
