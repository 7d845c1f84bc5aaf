from canji.accounts.one_time_codes.schemas import CodeAttempt, CodeDelivery
from canji.accounts.passkeys.schemas import PasskeyAssertion
from canji.core.contacts import Email
from canji.core.schemas import ApiModel, Label


class PasskeySignInRequest(ApiModel):
    passkey_assertion: PasskeyAssertion
    device_name: Label


class SignInCodeRequest(ApiModel):
    email: Email


class SignInAttempt(CodeAttempt):
    device_name: Label


class SignInResponse(ApiModel):
    access_token: str


class SmsChallenge(ApiModel):
    """The second step of a sign-in with an unverified e-mail address."""

    delivery: CodeDelivery
    phone_suffix: str
