from functools import partial

from fastapi import APIRouter, status

from canji.accounts.pins import changes
from canji.accounts.pins.schemas import NewPinRequest, PinChangeRequest, PinRequest
from canji.accounts.pins.service import execute_with_pin, require_usable_pin
from canji.accounts.sessions.authentication import CurrentSession, CurrentUser
from canji.accounts.users.schemas import UserResponse, build_user_response
from canji.accounts.users.service import lock_user
from canji.core.events import Topic
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import AppDependencies

router = APIRouter(prefix="/pin", tags=[Topic.AUTHENTICATION])


@router.post("/validation", status_code=status.HTTP_204_NO_CONTENT)
async def validate_new_pin(body: NewPinRequest, _current_session: CurrentSession) -> None:
    """Refuse a weak PIN before the user has typed it twice."""
    changes.require_strong_pin(body.new_pin)


@router.post("/verification", status_code=status.HTTP_204_NO_CONTENT)
async def verify_pin(body: PinRequest, user: CurrentUser, dependencies: AppDependencies) -> None:
    """Check the current PIN. The attempt counts like any other, and authorizes nothing."""
    await execute_with_pin(dependencies, user, body.pin, lambda _uow, _user: None)


@router.post("", tags=[Topic.PROFILE])
async def create_pin(
    body: NewPinRequest, current_session: CurrentSession, dependencies: AppDependencies
) -> UserResponse:
    pin_hash = await changes.hash_new_pin(dependencies, current_session.user, body.new_pin)

    def store_pin(uow: UnitOfWork) -> UserResponse:
        user = lock_user(uow, current_session.user.id)
        changes.create_pin(uow, user, pin_hash=pin_hash)
        return build_user_response(user, uow.now)

    return await dependencies.run_write(store_pin)


@router.put("", status_code=status.HTTP_204_NO_CONTENT)
async def change_pin(
    body: PinChangeRequest, user: CurrentUser, dependencies: AppDependencies
) -> None:
    if body.new_pin == body.pin:
        raise changes.build_unchanged_pin_error()
    require_usable_pin(user, dependencies.clock.get_time())
    pin_hash = await changes.hash_new_pin(dependencies, user, body.new_pin)
    await execute_with_pin(
        dependencies, user, body.pin, partial(changes.change_pin, pin_hash=pin_hash)
    )
