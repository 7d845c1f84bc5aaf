from canji.core.unit_of_work import UnitOfWork
from canji.transactions.models import Transaction


def repay_overdue_loan(uow: UnitOfWork, deposit: Transaction) -> None:
    """Apply a just-credited deposit to the locked user's overdue loan, if there is one."""
