from typing import TypeVar
from uuid import UUID

from canji.core.errors import ApiError, ErrorCode
from canji.core.unit_of_work import UnitOfWork

RowT = TypeVar("RowT")


def get_row(uow: UnitOfWork, table: type[RowT], row_id: UUID) -> RowT:
    """Return a row whoever owns it. A customer's request uses get_owned_row. Raises not_found."""
    row = uow.session.get(table, row_id)
    if row is None:
        raise build_not_found_error(table, row_id)
    return row


def build_not_found_error(table: type, row_id: UUID) -> ApiError:
    return ApiError(ErrorCode.NOT_FOUND, f"{table.__name__} id={row_id} does not exist")
