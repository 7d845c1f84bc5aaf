from fastapi import APIRouter

from canji.accounts.contact_changes.service import send_code_to_own_email, set_verified_email
from canji.accounts.one_time_codes.issuer import RequestCodeIssuer
from canji.accounts.one_time_codes.models import CodePurpose, OneTimeCode
from canji.accounts.one_time_codes.schemas import CodeAttempt, CodeDelivery
from canji.accounts.one_time_codes.verification import execute_with_code
from canji.accounts.pins.schemas import PinRequest
from canji.accounts.pins.service import execute_with_pin
from canji.accounts.sessions.authentication import CurrentUser
from canji.accounts.users.models import User
from canji.accounts.users.schemas import UserResponse
from canji.core.contacts import Email
from canji.core.events import Topic
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import AppDependencies

router = APIRouter(prefix="/email", tags=[Topic.AUTHENTICATION])


class EmailChangeRequest(PinRequest):
    email: Email


@router.post("/code")
async def send_email_verification_code(
    user: CurrentUser, issuer: RequestCodeIssuer
) -> CodeDelivery:
    return await send_code_to_own_email(issuer, user.id, CodePurpose.EMAIL_VERIFICATION)


@router.post("/change")
async def start_email_change(
    body: EmailChangeRequest,
    user: CurrentUser,
    issuer: RequestCodeIssuer,
    dependencies: AppDependencies,
) -> CodeDelivery:
    """Only someone who receives the code learns whether another account has the address."""

    def store_code(uow: UnitOfWork, _user: User) -> OneTimeCode:
        return issuer.store_code(
            uow, CodePurpose.EMAIL_VERIFICATION, user_id=user.id, destination=body.email
        )

    code = await execute_with_pin(dependencies, user, body.pin, store_code)
    return await issuer.deliver_code(code)


@router.post("/verification", tags=[Topic.PROFILE])
async def verify_email(
    body: CodeAttempt, user: CurrentUser, dependencies: AppDependencies
) -> UserResponse:
    def store_email(uow: UnitOfWork, locked_user: User, code: OneTimeCode) -> UserResponse:
        set_verified_email(uow, locked_user, code.destination)
        return UserResponse.model_validate(locked_user)

    return await execute_with_code(
        dependencies,
        body,
        purpose=CodePurpose.EMAIL_VERIFICATION,
        user_id=user.id,
        write_change=store_email,
    )
