from typing import Protocol


class IdentityVerifier(Protocol):
    pass
