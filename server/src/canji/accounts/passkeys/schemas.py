"""The JSON forms of WebAuthn options and credentials. Binary values are base64url."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from canji.core.schemas import ApiModel, Label, Pin

# MAX_CREDENTIAL_ID_LENGTH is WebAuthn's limit of 1,023 bytes, in base64url.
MAX_CREDENTIAL_ID_LENGTH = 1_364

Base64Url = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_=-]*$")]
PasskeyIds = Annotated[list[UUID], Field(min_length=1, max_length=1_000)]


class CredentialDescriptor(ApiModel):
    id: str
    type: Literal["public-key"] = "public-key"


class PasskeyRequestOptions(ApiModel):
    challenge: str
    rp_id: str
    timeout: int
    allow_credentials: list[CredentialDescriptor]
    user_verification: Literal["required"] = "required"


class AssertionData(ApiModel):
    client_data_json: Base64Url = Field(alias="clientDataJSON")
    authenticator_data: Base64Url
    signature: Base64Url


class PasskeyAssertion(ApiModel):
    id: Base64Url
    raw_id: Base64Url
    type: Literal["public-key"]
    response: AssertionData


class RelyingParty(ApiModel):
    id: str
    name: str


class PasskeyUser(ApiModel):
    id: str
    name: str
    display_name: str


class CredentialParameters(ApiModel):
    alg: int
    type: Literal["public-key"] = "public-key"


class AuthenticatorSelection(ApiModel):
    """Asks for a discoverable passkey, so that sign-in needs no user name."""

    resident_key: Literal["required"] = "required"
    require_resident_key: bool = True
    user_verification: Literal["required"] = "required"


class PasskeyCreationOptions(ApiModel):
    challenge: str
    rp: RelyingParty
    user: PasskeyUser
    pub_key_cred_params: list[CredentialParameters]
    timeout: int
    exclude_credentials: list[CredentialDescriptor]
    authenticator_selection: AuthenticatorSelection = AuthenticatorSelection()
    attestation: Literal["none"] = "none"


class AttestationData(ApiModel):
    client_data_json: Base64Url = Field(alias="clientDataJSON")
    attestation_object: Base64Url


class PasskeyAttestation(ApiModel):
    id: Base64Url = Field(max_length=MAX_CREDENTIAL_ID_LENGTH)
    raw_id: Base64Url
    type: Literal["public-key"]
    response: AttestationData


class PasskeyRegistration(ApiModel):
    attestation: PasskeyAttestation
    device_name: Label


class PasskeyResponse(ApiModel):
    id: UUID
    device_name: str
    created_at: datetime
    last_used_at: datetime | None
    # other_device_names has the devices, other than the one that created it, on which it was used.
    other_device_names: list[str]
    # session_ids has the signed-in devices on which it was created or used.
    session_ids: list[UUID]
    # is_on_other_device says whether any session but the caller's, even an ended one, created or
    # used it.
    is_on_other_device: bool


class PasskeyOptionsRequest(ApiModel):
    pin: Pin
    # These are about to be removed, so a device that holds one may create another.
    replaced_passkey_ids: PasskeyIds | None = None


class LostPasskeysRequest(ApiModel):
    pin: Pin
    passkey_ids: PasskeyIds
