from fastapi import APIRouter

from canji.core.contacts import Email, Phone
from canji.core.pagination import MAX_PAGE_SIZE, Page
from dev.environment import AppEnvironment
from dev.fakes.outbox import Outbox, SentMessage

router = APIRouter()


@router.get("/messages")
def list_messages(
    environment: AppEnvironment, to: Email | Phone | None = None
) -> Page[SentMessage]:
    """Return the latest SMS and e-mail messages, newest first."""
    messages = Outbox(environment.store).list_messages()
    return Page(items=[message for message in messages if to in (None, message.to)][:MAX_PAGE_SIZE])
