"""Authenticates the webhooks of the rail contract."""

import hmac
from typing import Annotated

from fastapi import Header, Request
from pydantic import SecretStr

from canji.core.errors import ApiError, ErrorCode
from canji.dependencies import AppDependencies

SIGNATURE_HEADER = "X-Rail-Signature"


def compute_webhook_signature(secret: SecretStr, body: bytes) -> str:
    """Return the HMAC-SHA512 of body in lower-case hexadecimal."""
    return hmac.new(secret.get_secret_value().encode(), body, "sha512").hexdigest()


async def verify_webhook_signature(
    request: Request,
    dependencies: AppDependencies,
    signature: Annotated[str, Header(alias=SIGNATURE_HEADER)] = "",
) -> None:
    """A router dependency. Raises signature_invalid unless signature matches the raw body."""
    secret = dependencies.settings.rail_webhook_secret
    expected_signature = compute_webhook_signature(secret, await request.body())
    # The signatures are encoded, because compare_digest raises TypeError for a non-ASCII string.
    if not hmac.compare_digest(signature.encode(), expected_signature.encode()):
        raise ApiError(ErrorCode.SIGNATURE_INVALID, f"{SIGNATURE_HEADER} does not match the body")
