"""The unguessable addresses of the pages that verify a document."""

import secrets
from typing import Annotated

from fastapi import Path

TOKEN_BYTE_COUNT = 16

DocumentToken = Annotated[str, Path(pattern=r"^[A-Za-z0-9_-]{1,64}$")]


def generate_token() -> str:
    return secrets.token_urlsafe(TOKEN_BYTE_COUNT)
