from functools import partial
from uuid import UUID

from fastapi import APIRouter, status

from canji.accounts.passkeys import registration, removal
from canji.accounts.passkeys.devices import load_passkey_responses
from canji.accounts.passkeys.schemas import (
    LostPasskeysRequest,
    PasskeyCreationOptions,
    PasskeyOptionsRequest,
    PasskeyRegistration,
    PasskeyResponse,
)
from canji.accounts.pins.schemas import PinRequest
from canji.accounts.pins.service import execute_with_pin
from canji.accounts.sessions.authentication import CurrentSession, CurrentUser, OnboardedSession
from canji.accounts.users.service import lock_user
from canji.core.events import Topic
from canji.core.pagination import Page
from canji.dependencies import AppDependencies

router = APIRouter(prefix="/passkeys", tags=[Topic.PASSKEYS])


@router.get("", tags=[Topic.SESSIONS])
def list_passkeys(
    session: OnboardedSession, dependencies: AppDependencies
) -> Page[PasskeyResponse]:
    with dependencies.begin_read() as uow:
        return Page(
            items=load_passkey_responses(uow, session.user.id, current_session_id=session.id)
        )


@router.post("/options")
async def create_passkey_options(
    body: PasskeyOptionsRequest, user: CurrentUser, dependencies: AppDependencies
) -> PasskeyCreationOptions:
    create_options = partial(
        registration.create_creation_options, replaced_passkey_ids=body.replaced_passkey_ids or ()
    )
    return await execute_with_pin(dependencies, user, body.pin, create_options)


@router.post("")
def register_passkey(
    body: PasskeyRegistration, session: CurrentSession, dependencies: AppDependencies
) -> PasskeyResponse:
    with dependencies.begin_write() as uow:
        user = lock_user(uow, session.user.id)
        passkey = registration.register_passkey(
            uow, user, body.attestation, session_id=session.id, device_name=body.device_name
        )
        responses = load_passkey_responses(uow, user.id, current_session_id=session.id)
        return next(response for response in responses if response.id == passkey.id)


@router.post("/lost", status_code=status.HTTP_204_NO_CONTENT, tags=[Topic.SESSIONS])
async def remove_lost_passkeys(
    body: LostPasskeysRequest, session: OnboardedSession, dependencies: AppDependencies
) -> None:
    """Remove the passkeys of a lost device, and sign out every other device that holds one."""
    write_removal = partial(
        removal.remove_lost_passkeys, passkey_ids=body.passkey_ids, current_session_id=session.id
    )
    await execute_with_pin(dependencies, session.user, body.pin, write_removal)


@router.delete("/{passkey_id}", status_code=status.HTTP_204_NO_CONTENT)
async def remove_passkey(
    passkey_id: UUID, body: PinRequest, user: CurrentUser, dependencies: AppDependencies
) -> None:
    await execute_with_pin(
        dependencies, user, body.pin, partial(removal.remove_passkeys, passkey_ids=[passkey_id])
    )
