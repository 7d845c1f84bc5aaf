import asyncio
import logging
from datetime import timedelta
from functools import partial

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, select

from canji.accounts.outbox.models import OutboxMessage
from canji.core.concurrency import process_concurrently
from canji.core.shutdown import raise_if_shutting_down
from canji.dependencies import Dependencies
from canji.integrations.provider import ProviderError

logger = logging.getLogger(__name__)

MIN_RETRY_DELAY = timedelta(minutes=1)
MAX_RETRY_DELAY = timedelta(hours=1)
MAX_RETRY_AGE = timedelta(days=3)


def send_outbox_messages(dependencies: Dependencies) -> None:
    """Make one attempt at each due message. SMS and e-mail do not wait for each other."""
    is_sms = col(OutboxMessage.subject).is_(None)
    process_concurrently(
        partial(_send_due_messages, dependencies), [is_sms, ~is_sms], thread_count=2
    )


def _send_due_messages(dependencies: Dependencies, condition: ColumnElement[bool]) -> None:
    while message := _lease_due_message(dependencies, condition):
        try:
            _send_message(dependencies, message)
        except ProviderError as error:
            logger.warning("Message delivery failed: message_id=%s error=%s", message.id, error)
            if message.due_at < message.created_at + MAX_RETRY_AGE:
                continue
        with dependencies.begin_write() as uow:
            uow.session.exec(delete(OutboxMessage).where(col(OutboxMessage.id) == message.id))


def _lease_due_message(
    dependencies: Dependencies, condition: ColumnElement[bool]
) -> OutboxMessage | None:
    raise_if_shutting_down()
    with dependencies.begin_write() as uow:
        message = uow.session.exec(
            select(OutboxMessage)
            .where(OutboxMessage.due_at <= uow.now, condition)
            .order_by(col(OutboxMessage.due_at))
            .limit(1)
            .with_for_update(skip_locked=True)
        ).first()
        if message is not None:
            # Waiting for as long as the message's age doubles the delay after each failure.
            age = uow.now - message.created_at
            message.due_at = uow.now + min(max(age, MIN_RETRY_DELAY), MAX_RETRY_DELAY)
        return message


def _send_message(dependencies: Dependencies, message: OutboxMessage) -> None:
    if message.subject is None:
        dependencies.sms_sender.send_sms(phone=message.destination, text=message.text)
    else:
        asyncio.run(
            dependencies.email_sender.send_email(
                address=message.destination, subject=message.subject, text=message.text
            )
        )
