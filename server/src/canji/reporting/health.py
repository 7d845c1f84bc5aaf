from typing import Literal

from fastapi import APIRouter
from sqlalchemy.exc import SQLAlchemyError
from sqlmodel import select

from canji.core.errors import ApiError, DatabaseBusyError, ErrorCode
from canji.core.schemas import ApiModel
from canji.dependencies import AppDependencies
from canji.money.prices.models import Price

router = APIRouter()


class HealthResponse(ApiModel):
    status: Literal["ready"] = "ready"


@router.get("/health")
def get_health(dependencies: AppDependencies) -> HealthResponse:
    """Ready once the database is reachable and has its tables. Requests do not need Redis."""
    try:
        with dependencies.begin_read() as uow:
            uow.session.exec(select(Price.code).limit(1)).first()
    except (SQLAlchemyError, DatabaseBusyError) as error:
        message = f"the database is not ready: {type(error).__name__}"
        raise ApiError(ErrorCode.PROVIDER_UNAVAILABLE, message) from error
    return HealthResponse()
