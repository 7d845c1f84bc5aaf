from functools import partial
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from canji.accounts.pins.service import execute_with_pin
from canji.accounts.sessions.authentication import CurrentUser
from canji.automation.instructions.schemas import InstructionEventResponse
from canji.automation.instructions.service import MAX_OPEN_COUNT
from canji.automation.overview import listing, service
from canji.automation.overview.schemas import (
    InstructionApprovalRequest,
    InstructionOverview,
    InstructionPage,
    InstructionResponse,
)
from canji.core.events import Topic
from canji.core.pagination import Page, RequestedPage
from canji.dependencies import AppDependencies

router = APIRouter(tags=[Topic.INSTRUCTIONS])


# A transaction changes the shortfalls. The profile and bank accounts change each blockReason.
@router.get("/instructions", tags=[Topic.TRANSACTIONS, Topic.PROFILE, Topic.BANK_ACCOUNTS])
def get_instruction_overview(
    user: CurrentUser,
    dependencies: AppDependencies,
    limit: Annotated[int, Query(ge=1, le=MAX_OPEN_COUNT)] = MAX_OPEN_COUNT,
) -> InstructionOverview:
    with dependencies.begin_read() as uow:
        return listing.get_overview(uow, user, limit=limit)


@router.get("/ended-instructions")
def list_ended_instructions(user: CurrentUser, dependencies: AppDependencies) -> InstructionPage:
    with dependencies.begin_read() as uow:
        return InstructionPage(items=listing.list_ended_instructions(uow, user))


@router.post("/instructions/approval", status_code=status.HTTP_204_NO_CONTENT)
async def approve_instructions(
    body: InstructionApprovalRequest, user: CurrentUser, dependencies: AppDependencies
) -> None:
    write_approval = partial(service.approve_instructions, instruction_ids=body.instruction_ids)
    await execute_with_pin(dependencies, user, body.pin, write_approval)


@router.get("/instructions/{instruction_id}", tags=[Topic.PROFILE, Topic.BANK_ACCOUNTS])
def get_instruction(
    instruction_id: UUID, user: CurrentUser, dependencies: AppDependencies
) -> InstructionResponse:
    with dependencies.begin_read() as uow:
        instruction = listing.get_instruction(uow, instruction_id, user_id=user.id)
        return listing.build_instruction_response(uow, instruction, user)


@router.get("/instructions/{instruction_id}/events", tags=[Topic.TRANSACTIONS])
def list_instruction_events(
    instruction_id: UUID, user: CurrentUser, dependencies: AppDependencies, page: RequestedPage
) -> Page[InstructionEventResponse]:
    with dependencies.begin_read() as uow:
        instruction = listing.get_instruction(uow, instruction_id, user_id=user.id)
        return listing.list_events(uow, instruction, page)
