from fastapi import APIRouter

from canji.core.pagination import Page
from canji.integrations.push.protocol import PushMessage
from dev.environment import AppEnvironment

router = APIRouter()


@router.get("/push-messages")
def list_push_messages(environment: AppEnvironment, to: str | None = None) -> Page[PushMessage]:
    """List the sent pushes, oldest first. to is a device token."""
    messages = environment.push_sender.list_messages()
    return Page(items=[message for message in messages if to in (None, message.device_token)])
