from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select

from canji.accounts.users.models import User
from canji.back_office.audit.models import ACCESS_ACTIONS, AuditAction, AuditEntry
from canji.back_office.staff.models import StaffMember
from canji.core.pagination import Page, PageRequest, fetch_page
from canji.core.rows import load_rows_by_id
from canji.core.unit_of_work import UnitOfWork

IS_DECISION: ColumnElement[bool] = col(AuditEntry.action).not_in(ACCESS_ACTIONS)


@dataclass(frozen=True)
class AuditSubject:
    """What a decision was about, and the customer whom it concerns."""

    id: UUID
    user_id: UUID | None
    description: str


@dataclass(frozen=True)
class AuditRecord:
    entry: AuditEntry
    staff_member: StaffMember | None
    customer: User | None


def describe_staff_member(staff_member: StaffMember) -> AuditSubject:
    return AuditSubject(staff_member.id, None, f"{staff_member.email}, {staff_member.role}")


def record_audit_entry(
    uow: UnitOfWork,
    *,
    staff_member_id: UUID | None,
    action: AuditAction,
    subject: AuditSubject,
    note: str = "",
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
    query = select(AuditEntry).where(*conditions)
    entries = fetch_page(
        uow.session, query, table=AuditEntry, page=page, build_item=lambda entry: entry
    )
    staff = load_rows_by_id(uow, StaffMember, (entry.staff_member_id for entry in entries.items))
    customers = load_rows_by_id(uow, User, (entry.user_id for entry in entries.items))
    records = [
        AuditRecord(entry, staff.get(entry.staff_member_id), customers.get(entry.user_id))
        for entry in entries.items
    ]
    return Page(items=records, next_cursor=entries.next_cursor)


def list_subject_records(uow: UnitOfWork, subject_id: UUID) -> list[AuditRecord]:
    """Return the latest decisions about subject_id, newest first."""
    condition = col(AuditEntry.subject_id) == subject_id
    return list_audit_records(uow, condition, IS_DECISION, page=PageRequest()).items
