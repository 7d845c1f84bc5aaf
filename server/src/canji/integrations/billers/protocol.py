from typing import Protocol


class Biller(Protocol):
    pass
