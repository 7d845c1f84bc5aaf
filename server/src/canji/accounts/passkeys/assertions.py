from collections.abc import Collection
from uuid import UUID

from sqlmodel import select
from webauthn import verify_authentication_response
from webauthn.helpers import bytes_to_base64url
from webauthn.helpers.exceptions import WebAuthnException

from canji.accounts.passkeys.challenges import (
    PROMPT_TIMEOUT_MS,
    consume_challenge,
    create_challenge,
)
from canji.accounts.passkeys.devices import list_passkeys, record_passkey_use
from canji.accounts.passkeys.models import Passkey
from canji.accounts.passkeys.schemas import (
    CredentialDescriptor,
    PasskeyAssertion,
    PasskeyRequestOptions,
)
from canji.core.errors import ApiError, ErrorCode
from canji.core.unit_of_work import UnitOfWork


def list_credentials(
    uow: UnitOfWork, user_id: UUID, *, except_passkey_ids: Collection[UUID] = ()
) -> list[CredentialDescriptor]:
    return [
        CredentialDescriptor(id=passkey.credential_id)
        for passkey in list_passkeys(uow, user_id)
        if passkey.id not in except_passkey_ids
    ]


def create_request_options(
    uow: UnitOfWork, *, user_id: UUID | None, purpose: str
) -> PasskeyRequestOptions:
    """Start an assertion for purpose. With user_id=None any discoverable passkey can answer."""
    challenge = create_challenge(uow, user_id=user_id, purpose=purpose)
    return PasskeyRequestOptions(
        challenge=bytes_to_base64url(challenge),
        rp_id=uow.settings.passkey_rp_id,
        timeout=PROMPT_TIMEOUT_MS,
        allow_credentials=list_credentials(uow, user_id) if user_id else [],
    )


def verify_session_assertion(
    uow: UnitOfWork, assertion: PasskeyAssertion, *, user_id: UUID, session_id: UUID, purpose: str
) -> None:
    """Verify a signed-in user's assertion. Raises passkey_invalid and unauthenticated."""
    passkey = verify_assertion(uow, assertion, user_id=user_id, purpose=purpose)
    record_passkey_use(uow, passkey, session_id)


def verify_assertion(
    uow: UnitOfWork, assertion: PasskeyAssertion, *, user_id: UUID | None, purpose: str
) -> Passkey:
    """Return the passkey that signed assertion. Raises passkey_invalid."""
    challenge = consume_challenge(
        uow, client_data_json=assertion.response.client_data_json, user_id=user_id, purpose=purpose
    )
    passkey = uow.session.exec(select(Passkey).where(Passkey.credential_id == assertion.id)).first()
    if passkey is None or user_id not in (None, passkey.user_id):
        raise build_unregistered_passkey_error()
    try:
        verification = verify_authentication_response(
            credential=assertion.model_dump(by_alias=True),
            expected_challenge=challenge,
            expected_rp_id=uow.settings.passkey_rp_id,
            expected_origin=uow.settings.passkey_origins,
            credential_public_key=passkey.public_key,
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    except (WebAuthnException, ValueError) as error:
        raise ApiError(ErrorCode.PASSKEY_INVALID, "assertion failed verification") from error
    passkey.sign_count = verification.new_sign_count
    passkey.last_used_at = uow.now
    return passkey


def build_unregistered_passkey_error() -> ApiError:
    message = "credential id is not registered"
    return ApiError(ErrorCode.PASSKEY_INVALID, message, reason="not_registered")
