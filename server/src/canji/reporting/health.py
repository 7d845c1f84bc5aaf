from datetime import datetime, timedelta
from typing import Literal

from fastapi import APIRouter
from sqlalchemy.exc import SQLAlchemyError
from sqlmodel import Field, SQLModel, select, update

from canji.core.errors import ApiError, DatabaseBusyError, ErrorCode
from canji.core.schemas import ApiModel
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import AppDependencies

# The route is public, so its callers must not decide how often it writes.
WRITE_INTERVAL = timedelta(seconds=1)

router = APIRouter()


class HealthCheck(SQLModel, table=True):
    """One row, whose update proves that the database can be written."""

    __tablename__ = "health_checks"

    id: int = Field(primary_key=True)
    written_at: datetime | None


class HealthResponse(ApiModel):
    status: Literal["ready"] = "ready"


@router.get("/health")
async def get_health(dependencies: AppDependencies) -> HealthResponse:
    """Ready if the database has its tables and can be written. Requests do not need Redis."""
    if dependencies.database.storage_monitor.has_recent_failure:
        raise ApiError(ErrorCode.PROVIDER_UNAVAILABLE, "the database’s disk is full or failing")
    try:
        if await dependencies.run_read(_is_write_due):
            await dependencies.run_write(_record_check)
    except (SQLAlchemyError, DatabaseBusyError, OSError) as error:
        message = f"the database is not ready: {type(error).__name__}"
        raise ApiError(ErrorCode.PROVIDER_UNAVAILABLE, message) from error
    return HealthResponse()


def _is_write_due(uow: UnitOfWork) -> bool:
    written_at = uow.session.exec(select(HealthCheck.written_at)).one()
    return written_at is None or abs(uow.now - written_at) >= WRITE_INTERVAL


def _record_check(uow: UnitOfWork) -> None:
    uow.session.exec(update(HealthCheck).values(written_at=uow.now))
