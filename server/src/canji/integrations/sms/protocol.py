from typing import Protocol


class SmsSender(Protocol):
    pass
