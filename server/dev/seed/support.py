from uuid import UUID

from sqlmodel import col, select

from canji.accounts.notifications.inbox import mark_all_notifications_read
from canji.back_office.support import service
from canji.back_office.support.models import MessageAuthor, SupportTicket
from canji.core.unit_of_work import UnitOfWork
from canji.money.transactions.models import Transaction, TransactionType
from dev.environment import DevEnvironment
from dev.seed.steps import SeedStep

STATEMENT_QUESTION = "My landlord wants to see three months of my account. Can you send it?"
STATEMENT_ANSWER = (
    "You can get it straight away. Open Activity, tap the download button at the top and "
    "choose the dates."
)
FEE_QUESTION = "I bought Dash today and it’s worth a little less than I paid. Was there a charge?"
FEE_ANSWER = (
    "Yes, every trade has a 1% fee, taken from what you receive. It’s on your receipt, and "
    "there’s no other charge."
)


def list_steps(environment: DevEnvironment, user_id: UUID) -> list[SeedStep]:
    """A closed ticket, an answered ticket about a trade, and the customer's last inbox visit."""
    begin_write = environment.dependencies.begin_write

    def get_latest_ticket(uow: UnitOfWork) -> SupportTicket:
        query = select(SupportTicket).where(SupportTicket.user_id == user_id)
        return uow.session.exec(query.order_by(col(SupportTicket.id).desc()).limit(1)).one()

    def create_statement_ticket() -> None:
        with begin_write() as uow:
            service.create_ticket(
                uow, user_id=user_id, subject="I need a statement", body=STATEMENT_QUESTION
            )

    def create_fee_ticket() -> None:
        query = select(Transaction.id).where(
            Transaction.user_id == user_id, Transaction.type == TransactionType.BUY
        )
        with begin_write() as uow:
            service.create_ticket(
                uow,
                user_id=user_id,
                subject="Fee on my Dash purchase",
                body=FEE_QUESTION,
                transaction_id=uow.session.exec(query.order_by(col(Transaction.id).desc())).first(),
            )

    def answer_ticket(body: str) -> None:
        with begin_write() as uow:
            service.answer_ticket(uow, get_latest_ticket(uow), body=body, expected_message_count=1)

    def close_ticket() -> None:
        with begin_write() as uow:
            service.close_ticket(uow, get_latest_ticket(uow), closed_by=MessageAuthor.CUSTOMER)

    def mark_inbox_read() -> None:
        with begin_write() as uow:
            mark_all_notifications_read(uow, user_id)

    return [
        SeedStep(33.2, create_statement_ticket),
        SeedStep(33.18, lambda: answer_ticket(STATEMENT_ANSWER)),
        SeedStep(33.1, close_ticket),
        SeedStep(4.08, create_fee_ticket),
        SeedStep(4.06, lambda: answer_ticket(FEE_ANSWER)),
        SeedStep(2, mark_inbox_read),
    ]
