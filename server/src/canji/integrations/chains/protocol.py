from typing import Protocol


class ChainGateway(Protocol):
    pass
