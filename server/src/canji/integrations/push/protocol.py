from typing import Protocol


class PushSender(Protocol):
    pass
