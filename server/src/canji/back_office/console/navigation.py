"""The sections of the console: where each is in the sidebar, and who can open it."""

from collections.abc import Set
from dataclasses import dataclass

from canji.back_office.staff.roles import ALL_ROLES, FINANCE_AND_COMPLIANCE, StaffRole


@dataclass(frozen=True)
class Section:
    # name is the first path segment of the section's pages.
    name: str
    label: str
    icon_name: str
    roles: Set[StaffRole]


SECTIONS_BY_GROUP = {
    "": (Section("", "Overview", "grid", ALL_ROLES),),
    "Queues": (
        Section("approvals", "Approvals", "checkmark-square", ALL_ROLES),
        Section("flagged", "Flagged", "flag", ALL_ROLES),
        Section("loans", "Loans", "credit-card", ALL_ROLES),
        Section("remittances", "Remittances", "globe-2", ALL_ROLES),
        Section("disputes", "Disputes", "alert-circle", ALL_ROLES),
        Section("tickets", "Tickets", "message-circle", ALL_ROLES),
        Section("documents", "Documents", "person-done", {StaffRole.COMPLIANCE}),
        Section("pending", "Long pending", "clock", ALL_ROLES),
        Section("suspense", "Suspense", "inbox", ALL_ROLES),
    ),
    "Money": (
        Section("treasury", "Treasury", "pie-chart", FINANCE_AND_COMPLIANCE),
        Section("reconciliation", "Reconciliation", "book", FINANCE_AND_COMPLIANCE),
        Section("transactions", "Transactions", "swap", ALL_ROLES),
        Section("assets", "Assets and rails", "toggle-right", ALL_ROLES),
        Section("plans", "Plans", "trending-up", ALL_ROLES),
    ),
    "People": (
        Section("customers", "Customers", "people", ALL_ROLES),
        Section("staff", "Staff", "shield", {StaffRole.ADMIN}),
        Section("audit-log", "Audit log", "file-text", {StaffRole.COMPLIANCE}),
    ),
}
SECTIONS = {section.name: section for group in SECTIONS_BY_GROUP.values() for section in group}
