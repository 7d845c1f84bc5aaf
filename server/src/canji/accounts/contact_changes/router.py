from fastapi import APIRouter

from canji.accounts.contact_changes import service
from canji.accounts.contact_changes.schemas import EmailChangeRequest, PhoneChangeRequest
from canji.accounts.one_time_codes.issuer import RequestCodeIssuer
from canji.accounts.one_time_codes.models import CodePurpose, OneTimeCode
from canji.accounts.one_time_codes.schemas import CodeAttempt, CodeDelivery
from canji.accounts.one_time_codes.verification import execute_with_code
from canji.accounts.pins.service import execute_with_pin
from canji.accounts.sessions.authentication import CurrentUser
from canji.accounts.users.models import User
from canji.accounts.users.schemas import UserResponse, build_user_response
from canji.core.events import Topic
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import AppDependencies

router = APIRouter(tags=[Topic.AUTHENTICATION])


@router.post("/email/code")
async def send_email_verification_code(
    user: CurrentUser, issuer: RequestCodeIssuer
) -> CodeDelivery:
    return await service.send_code_to_own_email(issuer, user.id, CodePurpose.EMAIL_VERIFICATION)


@router.post("/email/change")
async def start_email_change(
    body: EmailChangeRequest,
    user: CurrentUser,
    issuer: RequestCodeIssuer,
    dependencies: AppDependencies,
) -> CodeDelivery:
    """Only someone who receives the code learns whether another account has the address."""

    def store_code(uow: UnitOfWork, locked_user: User) -> OneTimeCode:
        service.require_changeable_contacts(uow, locked_user)
        return issuer.store_code(
            uow, CodePurpose.EMAIL_VERIFICATION, user_id=user.id, destination=body.email
        )

    code = await execute_with_pin(dependencies, user, body.pin, store_code)
    return await issuer.deliver_code(code)


@router.post("/email/verification", tags=[Topic.PROFILE])
async def verify_email(
    body: CodeAttempt, user: CurrentUser, dependencies: AppDependencies
) -> UserResponse:
    def store_email(uow: UnitOfWork, locked_user: User, code: OneTimeCode) -> UserResponse:
        service.set_verified_email(uow, locked_user, code.destination)
        return build_user_response(locked_user, uow.now)

    return await execute_with_code(
        dependencies,
        body,
        purpose=CodePurpose.EMAIL_VERIFICATION,
        user_id=user.id,
        write_change=store_email,
    )


@router.post("/phone/change")
async def start_phone_change(
    body: PhoneChangeRequest,
    user: CurrentUser,
    issuer: RequestCodeIssuer,
    dependencies: AppDependencies,
) -> CodeDelivery:
    """The PIN releases an e-mail code, and that releases an SMS code to the new number."""

    def store_email_code(uow: UnitOfWork, locked_user: User) -> OneTimeCode:
        email = service.authorize_phone_change(uow, locked_user, body.phone)
        code = issuer.store_code(
            uow, CodePurpose.PHONE_CHANGE_EMAIL, user_id=user.id, destination=email
        )
        code.requested_phone = body.phone
        return code

    code = await execute_with_pin(dependencies, user, body.pin, store_email_code)
    return await issuer.deliver_code(code)


@router.post("/phone/code")
async def send_new_phone_code(
    body: CodeAttempt, user: CurrentUser, issuer: RequestCodeIssuer, dependencies: AppDependencies
) -> CodeDelivery:
    """Exchange the e-mail code of a phone change for its SMS code."""

    def store_sms_code(uow: UnitOfWork, locked_user: User, email_code: OneTimeCode) -> OneTimeCode:
        service.require_changeable_contacts(uow, locked_user)
        if email_code.requested_phone is None:
            raise ValueError(f"code_id={email_code.id} has no requested_phone")
        return issuer.store_code(
            uow,
            CodePurpose.PHONE_CHANGE_SMS,
            user_id=user.id,
            destination=email_code.requested_phone,
        )

    sms_code = await execute_with_code(
        dependencies,
        body,
        purpose=CodePurpose.PHONE_CHANGE_EMAIL,
        user_id=user.id,
        write_change=store_sms_code,
    )
    return await issuer.deliver_code(sms_code)


@router.post("/phone/verification", tags=[Topic.PROFILE])
async def verify_new_phone(
    body: CodeAttempt, user: CurrentUser, dependencies: AppDependencies
) -> UserResponse:
    """Only someone who receives the code learns whether another account has the number."""

    def store_phone(uow: UnitOfWork, locked_user: User, code: OneTimeCode) -> UserResponse:
        service.require_changeable_contacts(uow, locked_user)
        service.change_phone(uow, locked_user, code.destination)
        return build_user_response(locked_user, uow.now)

    return await execute_with_code(
        dependencies,
        body,
        purpose=CodePurpose.PHONE_CHANGE_SMS,
        user_id=user.id,
        write_change=store_phone,
    )
