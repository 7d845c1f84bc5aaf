"""What a page declares for each change that staff can make on it."""

from collections.abc import Callable, Set
from dataclasses import KW_ONLY, dataclass
from typing import Any, Generic, TypeVar
from uuid import UUID

from pydantic import BaseModel

from canji.back_office.audit.models import AuditAction
from canji.back_office.audit.service import AuditSubject
from canji.back_office.staff.roles import StaffRole
from canji.core.schemas import Label
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import Dependencies


class Decision(BaseModel):
    """The fields of every decision form."""

    action: AuditAction
    note: Label


class RowDecision(Decision):
    """A decision about an existing row."""

    subject_id: UUID


DecisionT = TypeVar("DecisionT", bound=Decision)


@dataclass(frozen=True)
class Action(Generic[DecisionT]):
    """A decision that needs approval is applied twice: as a trial, and when it is approved.

    The trial is rolled back, so apply_decision must have no effect outside its UnitOfWork. Approval
    is refused unless both runs return the same description and customer, so the description must
    state every term that the approver relies on, and no time, price or generated reference.
    """

    name: AuditAction
    form_type: type[DecisionT]
    apply_decision: Callable[[UnitOfWork, DecisionT], AuditSubject]
    _: KW_ONLY
    # These roles can make the decision, and can approve it.
    roles: Set[StaffRole]
    needs_approval: bool | Callable[[UnitOfWork, DecisionT], bool]
    # prepare_decision runs before each apply_decision, outside any transaction, so it can call a
    # provider.
    prepare_decision: Callable[[Dependencies, DecisionT], None] | None = None


# The form type is Any, because each action has its own.
AnyAction = Action[Any]
