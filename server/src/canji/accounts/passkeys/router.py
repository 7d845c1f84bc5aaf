from functools import partial
from uuid import UUID

from fastapi import APIRouter, status
from sqlmodel import col, select

from canji.accounts.passkeys import registration
from canji.accounts.passkeys.models import Passkey
from canji.accounts.passkeys.schemas import (
    PasskeyCreationOptions,
    PasskeyRegistration,
    PasskeyResponse,
)
from canji.accounts.pins.schemas import PinRequest
from canji.accounts.pins.service import execute_with_pin
from canji.accounts.sessions.authentication import CurrentSession, CurrentUser
from canji.accounts.users.service import lock_user
from canji.core.events import Topic
from canji.core.pagination import Page
from canji.dependencies import AppDependencies

router = APIRouter(prefix="/passkeys", tags=[Topic.PASSKEYS])


@router.get("")
def list_passkeys(user: CurrentUser, dependencies: AppDependencies) -> Page[PasskeyResponse]:
    query = select(Passkey).where(Passkey.user_id == user.id).order_by(col(Passkey.id).desc())
    with dependencies.begin_read() as uow:
        return Page(items=[PasskeyResponse.model_validate(row) for row in uow.session.exec(query)])


@router.post("/options")
async def create_passkey_options(
    body: PinRequest, user: CurrentUser, dependencies: AppDependencies
) -> PasskeyCreationOptions:
    return await execute_with_pin(
        dependencies, user, body.pin, registration.create_creation_options
    )


@router.post("")
def register_passkey(
    body: PasskeyRegistration, current_session: CurrentSession, dependencies: AppDependencies
) -> PasskeyResponse:
    with dependencies.begin_write() as uow:
        user = lock_user(uow, current_session.user.id)
        passkey = registration.register_passkey(
            uow, user, body.attestation, device_name=body.device_name
        )
        return PasskeyResponse.model_validate(passkey)


@router.delete("/{passkey_id}", status_code=status.HTTP_204_NO_CONTENT)
async def remove_passkey(
    passkey_id: UUID, body: PinRequest, user: CurrentUser, dependencies: AppDependencies
) -> None:
    await execute_with_pin(
        dependencies, user, body.pin, partial(registration.remove_passkey, passkey_id=passkey_id)
    )
