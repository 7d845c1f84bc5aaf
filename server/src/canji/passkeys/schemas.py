"""The JSON forms of WebAuthn options and credentials. Binary values are base64url."""

from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from canji.core.schemas import ApiModel

Base64Url = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_=-]*$")]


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
