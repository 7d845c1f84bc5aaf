from canji.accounts.passkeys.schemas import PasskeyCreationOptions
from canji.core.contacts import Email, MobilePhone
from canji.core.schemas import ApiModel, Label
from canji.core.settings import TermsVersion


class SignUpContacts(ApiModel):
    email: Email
    phone: MobilePhone


class SignUpRequest(SignUpContacts):
    device_name: Label
    # terms_version is the version that the form showed. Unless it is current, the app asks again
    # after sign-up.
    terms_version: TermsVersion | None = None


class SignUpResponse(ApiModel):
    access_token: str
    passkey_options: PasskeyCreationOptions
