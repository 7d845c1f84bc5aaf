from dev.fakes.context import FakeContext


class FakeChainGateway:
    def __init__(self, context: FakeContext) -> None:
        self._context = context
