from dataclasses import dataclass
from typing import Annotated
from urllib.parse import urlencode
from uuid import UUID

from fastapi import Depends, Query, Request
from pydantic import BaseModel, StringConstraints

from canji.back_office.console.authentication import (
    CookieToken,
    CurrentStaffMember,
    VerifiedForm,
    compute_csrf_token,
)
from canji.back_office.staff.models import StaffMember
from canji.core.errors import ApiError
from canji.dependencies import AppDependencies, Dependencies

QueryText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=254, pattern=r"^[^\x00]*$")
]


class PageQuery(BaseModel):
    tab: QueryText = ""
    search: QueryText = ""
    cursor: QueryText = ""
    # The id of the row that the side panel shows.
    selected: UUID | None = None
    # The id of the audit entry that the previous request wrote.
    recorded: UUID | None = None


@dataclass(frozen=True)
class PageContext:
    """A request of a signed-in staff member."""

    dependencies: Dependencies
    staff_member: StaffMember
    csrf_token: str
    path: str
    query: PageQuery
    form: dict[str, str]
    # Why form was refused.
    error: ApiError | None = None

    def build_url(self, **changes: object) -> str:
        """Return this page's URL with changes applied to its query. None removes a parameter."""
        parameters = self.query.model_dump(exclude={"recorded"}) | changes
        query_string = urlencode({name: value for name, value in parameters.items() if value})
        return f"{self.path}?{query_string}" if query_string else self.path


async def get_page_context(
    request: Request,
    dependencies: AppDependencies,
    staff_member: CurrentStaffMember,
    cookie_token: CookieToken,
    form: VerifiedForm,
    query: Annotated[PageQuery, Query()],
) -> PageContext:
    csrf_token = compute_csrf_token(dependencies, cookie_token)
    return PageContext(dependencies, staff_member, csrf_token, request.url.path, query, form)


CurrentPageContext = Annotated[PageContext, Depends(get_page_context)]
