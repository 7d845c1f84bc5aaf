from sqlmodel import col

from canji.accounts.users.models import FreezeInitiator, User
from canji.back_office.audit.models import AuditAction, AuditEntry
from canji.back_office.audit.service import list_audit_records
from canji.core.pagination import PageRequest
from canji.core.unit_of_work import UnitOfWork

ACTOR_BY_INITIATOR = {
    FreezeInitiator.CUSTOMER: "The customer",
    FreezeInitiator.STAFF: "Staff",
    FreezeInitiator.SYSTEM: "Canji, automatically",
}


def find_freeze_actor(uow: UnitOfWork, customer: User) -> str | None:
    """Name whoever made the latest freeze. A staff freeze has the time of its audit entry."""
    if customer.frozen_by is FreezeInitiator.STAFF:
        records = list_audit_records(
            uow,
            col(AuditEntry.user_id) == customer.id,
            col(AuditEntry.created_at) == customer.frozen_at,
            col(AuditEntry.action).in_([AuditAction.FREEZE_CUSTOMER, AuditAction.SECURE_ACCOUNT]),
            page=PageRequest(),
        ).items
        if records and records[0].staff_member:
            return records[0].staff_member.name
    return ACTOR_BY_INITIATOR[customer.frozen_by] if customer.frozen_by else None
