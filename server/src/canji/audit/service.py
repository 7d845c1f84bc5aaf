from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select

from canji.audit.models import AuditAction, AuditEntry
from canji.core.pagination import Page, PageRequest, fetch_page
from canji.core.unit_of_work import UnitOfWork
from canji.staff.models import StaffMember
from canji.users.models import User


@dataclass(frozen=True)
class AuditSubject:
    """What a decision was about, and the customer whom it concerns."""

    id: UUID
    user_id: UUID | None
    description: str


@dataclass(frozen=True)
class AuditRecord:
    entry: AuditEntry
    staff_member: StaffMember
    customer: User | None


def record_audit_entry(
    uow: UnitOfWork, *, staff_member_id: UUID, action: AuditAction, subject: AuditSubject, note: str
) -> AuditEntry:
    entry = AuditEntry(
        staff_member_id=staff_member_id,
        action=action,
        subject_id=subject.id,
        subject_description=subject.description,
        user_id=subject.user_id,
        note=note,
        created_at=uow.now,
    )
    uow.insert_row(entry)
    return entry


def list_audit_records(
    uow: UnitOfWork, *conditions: ColumnElement[bool], page: PageRequest
) -> Page[AuditRecord]:
    """Return a page of the entries that meet conditions, newest first."""

    def build_record(entry: AuditEntry) -> AuditRecord:
        staff_member = uow.session.get_one(StaffMember, entry.staff_member_id)
        customer = uow.session.get_one(User, entry.user_id) if entry.user_id else None
        return AuditRecord(entry, staff_member, customer)

    query = select(AuditEntry).where(*conditions)
    return fetch_page(uow.session, query, table=AuditEntry, page=page, build_item=build_record)


def list_subject_records(uow: UnitOfWork, subject_id: UUID) -> list[AuditRecord]:
    """Return the latest entries about subject_id, newest first."""
    condition = col(AuditEntry.subject_id) == subject_id
    return list_audit_records(uow, condition, page=PageRequest()).items
