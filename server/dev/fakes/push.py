from collections.abc import Sequence

from canji.integrations.push.protocol import PushMessage
from dev.fakes.context import FakeContext
from dev.fakes.rail import RailName
from dev.fakes.state_store import Collection

# A device token with this prefix stands for an uninstalled app.
INVALID_TOKEN_PREFIX = "invalid"


class FakePushSender:
    def __init__(self, context: FakeContext) -> None:
        self._rail = context.rails[RailName.PUSH]
        self._messages = Collection(context.store, "push_messages", PushMessage)

    def send_messages(self, messages: Sequence[PushMessage]) -> set[str]:
        self._rail.require_availability()
        invalid_device_tokens = set()
        for message in messages:
            if message.device_token.startswith(INVALID_TOKEN_PREFIX):
                invalid_device_tokens.add(message.device_token)
            else:
                self._messages.set_value(message.reference, message)
        return invalid_device_tokens

    def list_messages(self) -> list[PushMessage]:
        return self._messages.list_values()
