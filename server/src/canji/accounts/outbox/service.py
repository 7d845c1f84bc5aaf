"""Messages to people outside the app. Each is sent after the commit, at least once."""

from canji.accounts.outbox.models import OutboxMessage
from canji.core.job_queue import JobName
from canji.core.unit_of_work import UnitOfWork


def queue_email(uow: UnitOfWork, address: str, *, subject: str, text: str) -> None:
    _queue_message(uow, address, subject, text)


def queue_sms(uow: UnitOfWork, phone: str, *, text: str) -> None:
    _queue_message(uow, phone, None, text)


def _queue_message(uow: UnitOfWork, destination: str, subject: str | None, text: str) -> None:
    uow.session.add(
        OutboxMessage(
            destination=destination, subject=subject, text=text, due_at=uow.now, created_at=uow.now
        )
    )
    uow.enqueue_job(JobName.SEND_OUTBOX_MESSAGES)
