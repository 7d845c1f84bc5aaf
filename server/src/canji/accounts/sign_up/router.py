from fastapi import APIRouter, status

from canji.accounts.consents.service import record_consent
from canji.accounts.one_time_codes.issuer import CodeIssuer, RequestCodeIssuer
from canji.accounts.one_time_codes.models import CodePurpose, OneTimeCode
from canji.accounts.one_time_codes.schemas import CodeAttempt, CodeDelivery
from canji.accounts.one_time_codes.service import build_code_delivery, revoke_codes
from canji.accounts.one_time_codes.verification import execute_with_code
from canji.accounts.passkeys.registration import create_creation_options
from canji.accounts.sessions.authentication import CurrentSession
from canji.accounts.sessions.service import create_session
from canji.accounts.sign_up import service
from canji.accounts.sign_up.schemas import SignUpContacts, SignUpRequest, SignUpResponse
from canji.accounts.users.models import User
from canji.accounts.users.schemas import UserResponse, build_user_response
from canji.core.events import Topic
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import AppDependencies

router = APIRouter(prefix="/sign-up", tags=[Topic.AUTHENTICATION])


@router.post("")
async def sign_up(
    body: SignUpRequest, issuer: RequestCodeIssuer, dependencies: AppDependencies
) -> SignUpResponse:
    def register_user(uow: UnitOfWork) -> tuple[OneTimeCode, SignUpResponse]:
        user = service.create_registration(uow, email=body.email, phone=body.phone)
        if body.terms_version == uow.settings.terms_version:
            record_consent(uow, user)
        return _store_phone_code(uow, issuer, user), SignUpResponse(
            access_token=create_session(uow, user_id=user.id, device_name=body.device_name),
            passkey_options=create_creation_options(uow, user),
        )

    code, response = await dependencies.run_write(register_user)
    await issuer.deliver_code(code)
    return response


@router.delete("", status_code=status.HTTP_204_NO_CONTENT)
def cancel_sign_up(current_session: CurrentSession, dependencies: AppDependencies) -> None:
    """Delete the registration, so that its passkey cannot be mistaken for the real account's."""
    with dependencies.begin_write() as uow:
        uow.session.delete(service.lock_registration(uow, current_session.user.id))


@router.put("/contacts", tags=[Topic.PROFILE])
def change_sign_up_contacts(
    body: SignUpContacts, current_session: CurrentSession, dependencies: AppDependencies
) -> UserResponse:
    with dependencies.begin_write() as uow:
        user = service.lock_registration(uow, current_session.user.id)
        service.change_contacts(uow, user, email=body.email, phone=body.phone)
        return build_user_response(user, uow.now)


@router.put("/phone-code")
async def ensure_phone_code(
    current_session: CurrentSession, issuer: RequestCodeIssuer, dependencies: AppDependencies
) -> CodeDelivery:
    """Return the registration's unexpired code, or send a new one if there is none."""

    def find_or_store_code(uow: UnitOfWork) -> CodeDelivery | OneTimeCode:
        user = service.lock_registration(uow, current_session.user.id)
        if sent_code := service.find_unexpired_code(uow, user):
            return build_code_delivery(sent_code, uow.now)
        revoke_codes(uow, user)
        return _store_phone_code(uow, issuer, user)

    result = await dependencies.run_write(find_or_store_code)
    return result if isinstance(result, CodeDelivery) else await issuer.deliver_code(result)


@router.post("/phone-verification", tags=[Topic.PROFILE])
async def verify_phone(
    body: CodeAttempt, current_session: CurrentSession, dependencies: AppDependencies
) -> UserResponse:
    def complete_registration(uow: UnitOfWork, user: User, _code: OneTimeCode) -> UserResponse:
        service.complete_registration(uow, user)
        return build_user_response(user, uow.now)

    return await execute_with_code(
        dependencies,
        body,
        purpose=CodePurpose.PHONE_VERIFICATION,
        user_id=current_session.user.id,
        write_change=complete_registration,
    )


def _store_phone_code(uow: UnitOfWork, issuer: CodeIssuer, user: User) -> OneTimeCode:
    return issuer.store_code(
        uow, CodePurpose.PHONE_VERIFICATION, user_id=user.id, destination=user.phone
    )
