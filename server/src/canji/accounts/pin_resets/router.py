"""A forgotten PIN: a passkey or an e-mail code releases an SMS code, which sets the new PIN."""

from fastapi import APIRouter

from canji.accounts.contact_changes.service import send_code_to_own_email
from canji.accounts.one_time_codes.issuer import CodeIssuer, RequestCodeIssuer
from canji.accounts.one_time_codes.models import CodePurpose, OneTimeCode
from canji.accounts.one_time_codes.schemas import CodeAttempt, CodeDelivery
from canji.accounts.one_time_codes.verification import execute_with_code
from canji.accounts.passkeys.assertions import create_request_options, verify_session_assertion
from canji.accounts.passkeys.schemas import PasskeyAssertion, PasskeyRequestOptions
from canji.accounts.pin_resets.schemas import PinResetRequest, PinResetResponse
from canji.accounts.pins import changes
from canji.accounts.pins.hashing import matches_pin_hash
from canji.accounts.sessions.authentication import CurrentSession, CurrentUser, OnboardedSession
from canji.accounts.users.models import CREDENTIAL_CHANGE_WINDOW, User, UserSnapshot
from canji.accounts.users.service import lock_user, require_active_user
from canji.core.events import Topic
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import AppDependencies

PASSKEY_PURPOSE = "pin-reset"

router = APIRouter(prefix="/pin-reset", tags=[Topic.AUTHENTICATION])


@router.post("/passkey-options")
def create_pin_reset_passkey_options(
    user: CurrentUser, dependencies: AppDependencies
) -> PasskeyRequestOptions:
    require_active_user(user)
    with dependencies.begin_write() as uow:
        return create_request_options(uow, user_id=user.id, purpose=PASSKEY_PURPOSE)


@router.post("/passkey")
async def start_pin_reset_with_passkey(
    body: PasskeyAssertion,
    session: OnboardedSession,
    issuer: RequestCodeIssuer,
    dependencies: AppDependencies,
) -> CodeDelivery:
    def verify_passkey(uow: UnitOfWork) -> OneTimeCode:
        user = lock_user(uow, session.user.id)
        verify_session_assertion(
            uow, body, user_id=user.id, session_id=session.id, purpose=PASSKEY_PURPOSE
        )
        return _store_sms_code(uow, issuer, user)

    return await issuer.deliver_code(await dependencies.run_write(verify_passkey))


@router.post("/email-code")
async def send_pin_reset_email_code(user: CurrentUser, issuer: RequestCodeIssuer) -> CodeDelivery:
    require_active_user(user)
    return await send_code_to_own_email(issuer, user.id, CodePurpose.PIN_RESET_EMAIL)


@router.post("/email")
async def start_pin_reset_with_email_code(
    body: CodeAttempt, user: CurrentUser, issuer: RequestCodeIssuer, dependencies: AppDependencies
) -> CodeDelivery:
    sms_code = await execute_with_code(
        dependencies,
        body,
        purpose=CodePurpose.PIN_RESET_EMAIL,
        user_id=user.id,
        write_change=lambda uow, locked_user, _code: _store_sms_code(uow, issuer, locked_user),
    )
    return await issuer.deliver_code(sms_code)


@router.post("", tags=[Topic.PROFILE, Topic.SESSIONS])
async def reset_pin(
    body: PinResetRequest, current_session: CurrentSession, dependencies: AppDependencies
) -> PinResetResponse:
    pin_hash = await changes.hash_new_pin(dependencies, current_session.user, body.new_pin)
    is_unchanged = await matches_pin_hash(dependencies, current_session.user, body.new_pin)

    def store_pin(uow: UnitOfWork, user: User, _code: OneTimeCode) -> PinResetResponse:
        # Staff require a new PIN because someone else may know the stored one.
        if user.pin_reset_required and is_unchanged:
            raise changes.build_unchanged_pin_error()
        changes.reset_pin(uow, user, pin_hash=pin_hash, session_id=current_session.id)
        is_locked = user.pin_locked_until is not None and uow.now < user.pin_locked_until
        return PinResetResponse(
            locked_until=user.pin_locked_until if is_locked else None,
            review_ends_at=uow.now + CREDENTIAL_CHANGE_WINDOW,
        )

    return await execute_with_code(
        dependencies,
        body,
        purpose=CodePurpose.PIN_RESET_SMS,
        user_id=current_session.user.id,
        write_change=store_pin,
    )


def _store_sms_code(uow: UnitOfWork, issuer: CodeIssuer, user: UserSnapshot) -> OneTimeCode:
    require_active_user(user)
    return issuer.store_code(
        uow, CodePurpose.PIN_RESET_SMS, user_id=user.id, destination=user.phone
    )
