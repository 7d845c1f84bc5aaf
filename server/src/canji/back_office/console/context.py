from collections.abc import Sequence, Set
from dataclasses import dataclass
from typing import Annotated
from urllib.parse import urlencode
from uuid import UUID

from fastapi import Depends, Query, Request
from pydantic import BaseModel, ConfigDict, StringConstraints

from canji.back_office.audit.models import AuditAction, AuditEntry
from canji.back_office.audit.service import AuditSubject, record_audit_entry
from canji.back_office.console.actions import AnyAction
from canji.back_office.console.authentication import (
    CookieToken,
    CurrentStaffMember,
    VerifiedForm,
    compute_csrf_token,
)
from canji.back_office.console.navigation import SECTIONS
from canji.back_office.staff.models import StaffMember
from canji.back_office.staff.roles import StaffRole, has_access, require_access
from canji.core.errors import ApiError
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import AppDependencies, Dependencies

QueryText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=254, pattern=r"^[^\x00]*$")
]


class PageQuery(BaseModel):
    # A page's own filters are extra fields, which build_url keeps.
    model_config = ConfigDict(extra="allow")

    tab: QueryText = ""
    search: QueryText = ""
    cursor: QueryText = ""
    # selected is the id of the row that the side panel shows.
    selected: UUID | None = None
    # recorded is the id of the audit entry that the previous request wrote.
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
    # actions has the actions of every page.
    actions: Sequence[AnyAction]
    # error says why form was refused.
    error: ApiError | None = None

    def can_open(self, section_name: str) -> bool:
        return has_access(self.staff_member.role, SECTIONS[section_name].roles)

    def can_submit(self, action_name: str) -> bool:
        return any(
            action.name == action_name and has_access(self.staff_member.role, action.roles)
            for action in self.actions
        )

    def require_roles(self, roles: Set[StaffRole]) -> None:
        """Raises AccessDeniedError."""
        require_access(self.staff_member.role, roles)

    def record_action(
        self, uow: UnitOfWork, action: AuditAction, subject: AuditSubject, note: str = ""
    ) -> AuditEntry:
        return record_audit_entry(
            uow, staff_member_id=self.staff_member.id, action=action, subject=subject, note=note
        )

    def record_access(self, action: AuditAction, subject: AuditSubject) -> None:
        """Audit a view or an export in a transaction of its own. No other may be open."""
        with self.dependencies.begin_write() as uow:
            self.record_action(uow, action, subject)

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
    actions = request.app.state.console_actions
    return PageContext(
        dependencies, staff_member, csrf_token, request.url.path, query, form, actions
    )


CurrentPageContext = Annotated[PageContext, Depends(get_page_context)]
