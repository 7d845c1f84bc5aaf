from typing import Protocol


class PayPalGateway(Protocol):
    pass
