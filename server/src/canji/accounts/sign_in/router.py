from fastapi import APIRouter

from canji.accounts.one_time_codes.issuer import RequestCodeIssuer
from canji.accounts.one_time_codes.models import CodePurpose, OneTimeCode
from canji.accounts.one_time_codes.schemas import CodeDelivery
from canji.accounts.one_time_codes.verification import execute_with_code
from canji.accounts.passkeys.assertions import create_request_options
from canji.accounts.passkeys.schemas import PasskeyRequestOptions
from canji.accounts.sign_in.schemas import (
    PasskeySignInRequest,
    SignInAttempt,
    SignInCodeRequest,
    SignInResponse,
    SmsChallenge,
)
from canji.accounts.sign_in.service import PASSKEY_PURPOSE, sign_in_passkey_owner, sign_in_user
from canji.accounts.users.models import User
from canji.accounts.users.service import find_customer_by_email
from canji.core.events import Topic
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import AppDependencies
from canji.web.client_address import CLIENT_ADDRESS_LIMIT

PHONE_SUFFIX_LENGTH = 2

router = APIRouter(
    prefix="/sign-in", tags=[Topic.AUTHENTICATION], dependencies=[CLIENT_ADDRESS_LIMIT]
)


@router.post("/passkey-options")
def create_sign_in_passkey_options(dependencies: AppDependencies) -> PasskeyRequestOptions:
    with dependencies.begin_write() as uow:
        return create_request_options(uow, user_id=None, purpose=PASSKEY_PURPOSE)


@router.post("/passkey")
def sign_in_with_passkey(
    body: PasskeySignInRequest, dependencies: AppDependencies
) -> SignInResponse:
    with dependencies.begin_write() as uow:
        return sign_in_passkey_owner(uow, body.passkey_assertion, device_name=body.device_name)


@router.post("/email-code")
async def send_sign_in_code(
    body: SignInCodeRequest, issuer: RequestCodeIssuer, dependencies: AppDependencies
) -> CodeDelivery:
    """The reply is the same whether or not an account has the address."""

    def store_code(uow: UnitOfWork) -> OneTimeCode:
        user = find_customer_by_email(uow, body.email)
        user_id = user.id if user else None
        return issuer.store_code(
            uow, CodePurpose.SIGN_IN_EMAIL, user_id=user_id, destination=body.email
        )

    return await issuer.deliver_code(await dependencies.run_write(store_code))


@router.post("/email")
async def sign_in_with_email_code(
    body: SignInAttempt, issuer: RequestCodeIssuer, dependencies: AppDependencies
) -> SignInResponse | SmsChallenge:
    """An unverified address may be a stranger's, so it only leads to an SMS code."""

    def sign_in_or_store_sms_code(
        uow: UnitOfWork, user: User, _code: OneTimeCode
    ) -> SignInResponse | OneTimeCode:
        if user.email_verified:
            return sign_in_user(uow, user, device_name=body.device_name)
        return issuer.store_code(
            uow, CodePurpose.SIGN_IN_SMS, user_id=user.id, destination=user.phone
        )

    result = await execute_with_code(
        dependencies,
        body,
        purpose=CodePurpose.SIGN_IN_EMAIL,
        user_id=None,
        write_change=sign_in_or_store_sms_code,
    )
    if isinstance(result, SignInResponse):
        return result
    return SmsChallenge(
        delivery=await issuer.deliver_code(result),
        phone_suffix=result.destination[-PHONE_SUFFIX_LENGTH:],
    )


@router.post("/sms")
async def sign_in_with_sms_code(
    body: SignInAttempt, dependencies: AppDependencies
) -> SignInResponse:
    def verify_email_and_sign_in(uow: UnitOfWork, user: User, _code: OneTimeCode) -> SignInResponse:
        # One person has now received a code at both the address and the phone.
        user.email_verified = True
        uow.publish_topics(user.id, Topic.PROFILE)
        return sign_in_user(uow, user, device_name=body.device_name)

    return await execute_with_code(
        dependencies,
        body,
        purpose=CodePurpose.SIGN_IN_SMS,
        user_id=None,
        write_change=verify_email_and_sign_in,
    )
