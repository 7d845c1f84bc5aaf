from typing import Protocol


class BankRail(Protocol):
    pass
