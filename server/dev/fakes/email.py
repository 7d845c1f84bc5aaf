from dev.fakes.context import FakeContext
from dev.fakes.outbox import Outbox, SentMessage
from dev.fakes.rail import RailName


class FakeEmailSender:
    def __init__(self, context: FakeContext) -> None:
        self._context = context

    async def send_email(self, *, address: str, subject: str, text: str) -> None:
        self._context.rails[RailName.EMAIL].require_availability()
        sent_at = self._context.clock.get_time()
        Outbox(self._context.store).record_message(
            SentMessage(channel="email", to=address, subject=subject, text=text, sent_at=sent_at)
        )
