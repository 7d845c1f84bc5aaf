from dev.fakes.context import FakeContext


class FakeBiller:
    def __init__(self, context: FakeContext) -> None:
        self._context = context
