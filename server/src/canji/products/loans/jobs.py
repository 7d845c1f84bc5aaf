from sqlmodel import col, select

from canji.core.failure_isolation import isolate_failure
from canji.dependencies import Dependencies
from canji.products.loans.models import Loan
from canji.products.loans.notices import send_due_notice


def process_due_loans(dependencies: Dependencies) -> None:
    with dependencies.begin_read() as uow:
        query = select(Loan.id).where(col(Loan.next_notice_at) <= uow.now)
        loan_ids = uow.session.exec(query).all()

    for loan_id in loan_ids:
        with isolate_failure(f"loan_id={loan_id}"), dependencies.begin_write() as uow:
            send_due_notice(uow, loan_id)
