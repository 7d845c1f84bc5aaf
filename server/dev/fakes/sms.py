from dev.fakes.context import FakeContext
from dev.fakes.outbox import Outbox, SentMessage
from dev.fakes.rail import RailName


class FakeSmsSender:
    def __init__(self, context: FakeContext) -> None:
        self._context = context

    def send_sms(self, *, phone: str, text: str) -> None:
        self._context.rails[RailName.SMS].require_availability()
        sent_at = self._context.clock.get_time()
        Outbox(self._context.store).record_message(
            SentMessage(channel="sms", to=phone, text=text, sent_at=sent_at)
        )
