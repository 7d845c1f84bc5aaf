from datetime import datetime
from uuid import uuid4

from canji.core.schemas import ApiModel
from dev.fakes.state_store import Collection, StateStore


class SentMessage(ApiModel):
    channel: str
    to: str
    subject: str | None = None
    text: str
    sent_at: datetime


class Outbox:
    """The messages of the SMS and e-mail fakes."""

    def __init__(self, store: StateStore) -> None:
        self._messages = Collection(store, "sent_messages", SentMessage)

    def record_message(self, message: SentMessage) -> None:
        self._messages.set_value(str(uuid4()), message)
        print(f"[{message.channel}] {message.to}: {message.text.splitlines()[0]}", flush=True)

    def list_messages(self) -> list[SentMessage]:
        """Return every message, newest first."""
        return self._messages.list_values()[::-1]
