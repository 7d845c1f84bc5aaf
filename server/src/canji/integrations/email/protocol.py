from typing import Protocol


class EmailSender(Protocol):
    pass
