from dev.fakes.context import FakeContext


class FakeSmsSender:
    def __init__(self, context: FakeContext) -> None:
        self._context = context
