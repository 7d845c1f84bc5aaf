from collections.abc import Collection
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from webauthn import verify_registration_response
from webauthn.helpers import bytes_to_base64url
from webauthn.helpers.cose import COSEAlgorithmIdentifier
from webauthn.helpers.exceptions import WebAuthnException

from canji.accounts.notifications.models import NotificationCategory
from canji.accounts.notifications.service import notify_user
from canji.accounts.passkeys.assertions import list_credentials
from canji.accounts.passkeys.challenges import (
    PROMPT_TIMEOUT_MS,
    consume_challenge,
    create_challenge,
)
from canji.accounts.passkeys.devices import record_passkey_use
from canji.accounts.passkeys.models import Passkey
from canji.accounts.passkeys.schemas import (
    CredentialParameters,
    PasskeyAttestation,
    PasskeyCreationOptions,
    PasskeyUser,
    RelyingParty,
)
from canji.accounts.users.models import User
from canji.accounts.users.service import require_active_user
from canji.core.errors import ApiError, ErrorCode
from canji.core.events import Topic
from canji.core.unit_of_work import UnitOfWork

REGISTRATION_PURPOSE = "registration"
KEY_ALGORITHMS = [
    COSEAlgorithmIdentifier.ECDSA_SHA_256,
    COSEAlgorithmIdentifier.RSASSA_PKCS1_v1_5_SHA_256,
]


def create_creation_options(
    uow: UnitOfWork, user: User, *, replaced_passkey_ids: Collection[UUID] = ()
) -> PasskeyCreationOptions:
    """Start a registration, whose challenge permits one new passkey. Raises account_frozen."""
    require_active_user(user)
    challenge = create_challenge(uow, user_id=user.id, purpose=REGISTRATION_PURPOSE)
    account_name = user.email or user.phone
    return PasskeyCreationOptions(
        challenge=bytes_to_base64url(challenge),
        rp=RelyingParty(id=uow.settings.passkey_rp_id, name="Canji"),
        user=PasskeyUser(
            id=bytes_to_base64url(user.id.hex.encode()),
            name=account_name,
            display_name=account_name,
        ),
        pub_key_cred_params=[CredentialParameters(alg=algorithm) for algorithm in KEY_ALGORITHMS],
        timeout=PROMPT_TIMEOUT_MS,
        exclude_credentials=list_credentials(uow, user.id, except_passkey_ids=replaced_passkey_ids),
    )


def register_passkey(
    uow: UnitOfWork,
    user: User,
    attestation: PasskeyAttestation,
    *,
    session_id: UUID,
    device_name: str,
) -> Passkey:
    """Store a passkey for the locked user. Raises account_frozen and passkey_invalid."""
    require_active_user(user)
    challenge = consume_challenge(
        uow,
        client_data_json=attestation.response.client_data_json,
        user_id=user.id,
        purpose=REGISTRATION_PURPOSE,
    )
    try:
        verification = verify_registration_response(
            credential=attestation.model_dump(by_alias=True),
            expected_challenge=challenge,
            expected_rp_id=uow.settings.passkey_rp_id,
            expected_origin=uow.settings.passkey_origins,
            require_user_verification=True,
            supported_pub_key_algs=KEY_ALGORITHMS,
        )
    except (WebAuthnException, ValueError) as error:
        raise ApiError(ErrorCode.PASSKEY_INVALID, "attestation failed verification") from error
    if bytes_to_base64url(verification.credential_id) != attestation.id:
        raise ApiError(ErrorCode.PASSKEY_INVALID, "id differs from the attested credential id")

    passkey = Passkey(
        user_id=user.id,
        credential_id=attestation.id,
        public_key=verification.credential_public_key,
        sign_count=verification.sign_count,
        device_name=device_name,
        created_at=uow.now,
    )
    try:
        uow.insert_row(passkey)
    except IntegrityError as error:
        raise ApiError(ErrorCode.PASSKEY_INVALID, "credential id is already registered") from error
    record_passkey_use(uow, passkey, session_id)
    # The passkey that sign-up creates, before there is a PIN, needs no warning.
    if user.has_pin:
        notify_passkey_change(uow, passkey, "added")
    return passkey


def notify_passkey_change(uow: UnitOfWork, passkey: Passkey, verb: str) -> None:
    uow.publish_topics(passkey.user_id, Topic.PASSKEYS)
    notify_user(
        uow,
        passkey.user_id,
        category=NotificationCategory.SECURITY,
        title=f"Passkey {verb}",
        body=(
            f"The passkey from {passkey.device_name} was {verb}. "
            "If this wasn’t you, freeze your account in Settings."
        ),
    )
