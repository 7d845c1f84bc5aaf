import secrets
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, delete
from webauthn.helpers import base64url_to_bytes, parse_client_data_json
from webauthn.helpers.exceptions import WebAuthnException

from canji.accounts.passkeys.models import PasskeyChallenge
from canji.core.errors import ApiError, ErrorCode
from canji.core.unit_of_work import UnitOfWork

CHALLENGE_LIFETIME = timedelta(minutes=5)
PROMPT_TIMEOUT_MS = 60_000


def create_challenge(uow: UnitOfWork, *, user_id: UUID | None, purpose: str) -> bytes:
    challenge = secrets.token_bytes(32)
    expires_at = uow.now + CHALLENGE_LIFETIME
    uow.insert_row(
        PasskeyChallenge(
            challenge=challenge, purpose=purpose, user_id=user_id, expires_at=expires_at
        )
    )
    return challenge


def consume_challenge(
    uow: UnitOfWork, *, client_data_json: str, user_id: UUID | None, purpose: str
) -> bytes:
    """Delete and return the challenge that client_data_json names. Raises passkey_invalid."""
    try:
        challenge = parse_client_data_json(base64url_to_bytes(client_data_json)).challenge
    except (WebAuthnException, ValueError) as error:
        raise ApiError(ErrorCode.PASSKEY_INVALID, "clientDataJSON is malformed") from error

    result = uow.session.exec(
        delete(PasskeyChallenge).where(
            col(PasskeyChallenge.challenge) == challenge,
            col(PasskeyChallenge.purpose) == purpose,
            col(PasskeyChallenge.user_id) == user_id,
            col(PasskeyChallenge.expires_at) > uow.now,
        )
    )
    if result.rowcount == 0:
        raise ApiError(ErrorCode.PASSKEY_INVALID, f"challenge is not valid for purpose={purpose}")
    return challenge
