from functools import partial
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from canji.accounts.sessions.authentication import CurrentUser
from canji.accounts.users.models import User
from canji.accounts.users.ownership import get_row
from canji.automation.instructions.service import lock_instruction
from canji.automation.orders import service
from canji.automation.orders.models import Order
from canji.automation.orders.schemas import (
    OrderPreview,
    OrderRequest,
    OrderResponse,
    OrderTerms,
    build_order_response,
)
from canji.core.events import Topic
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import AppDependencies
from canji.money.payments.models import ResourceType
from canji.money.payments.pipeline import DebitOutput, execute_debit
from canji.money.payments.request import CurrentDebit

router = APIRouter()


def _load_order_response(uow: UnitOfWork, order_id: UUID) -> OrderResponse:
    order = uow.session.get_one(Order, order_id)
    return build_order_response(order, uow.session.get_one(User, order.user_id))


ORDER_OUTPUT = DebitOutput(ResourceType.INSTRUCTION, _load_order_response)


@router.get("/order-preview", tags=[Topic.PRICES])
def preview_order(
    terms: Annotated[OrderTerms, Query()], _user: CurrentUser, dependencies: AppDependencies
) -> OrderPreview:
    with dependencies.begin_read() as uow:
        return service.preview_order(uow, terms)


@router.post("/orders", tags=[Topic.INSTRUCTIONS])
async def place_order(body: OrderRequest, debit: CurrentDebit) -> OrderResponse:
    write_debit = partial(service.place_order, request=body)
    return await execute_debit(
        debit, body, credential=body.pin, write_debit=write_debit, output=ORDER_OUTPUT
    )


@router.get("/orders/{order_id}", tags=[Topic.INSTRUCTIONS])
def get_order(order_id: UUID, user: CurrentUser, dependencies: AppDependencies) -> OrderResponse:
    with dependencies.begin_read() as uow:
        return build_order_response(get_row(uow, Order, order_id, user_id=user.id), user)


@router.post("/orders/{order_id}/edit", tags=[Topic.INSTRUCTIONS])
async def edit_order(order_id: UUID, body: OrderRequest, debit: CurrentDebit) -> OrderResponse:
    write_debit = partial(service.edit_order, order_id=order_id, request=body)
    return await execute_debit(
        debit, body, credential=body.pin, write_debit=write_debit, output=ORDER_OUTPUT
    )


@router.delete("/orders/{order_id}", tags=[Topic.INSTRUCTIONS, Topic.PORTFOLIO])
def cancel_order(order_id: UUID, user: CurrentUser, dependencies: AppDependencies) -> OrderResponse:
    with dependencies.begin_write() as uow:
        order = lock_instruction(uow, Order, order_id, user_id=user.id)
        service.cancel_order(uow, order)
        return build_order_response(order, user)
