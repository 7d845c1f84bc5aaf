from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from canji.core.schemas import ApiModel
from canji.dependencies import AppDependencies

router = APIRouter()


class HealthResponse(ApiModel):
    status: Literal["ready"] = "ready"


@router.get("/health")
def get_health(dependencies: AppDependencies) -> HealthResponse:
    with dependencies.begin_read() as uow:
        uow.session.exec(select(1)).one()
    return HealthResponse()
