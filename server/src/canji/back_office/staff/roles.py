from collections.abc import Set
from enum import StrEnum, auto


class StaffRole(StrEnum):
    SUPPORT = auto()
    COMPLIANCE = auto()
    FINANCE = auto()
    ADMIN = auto()


ALL_ROLES = frozenset(StaffRole)
FINANCE_AND_COMPLIANCE = frozenset({StaffRole.FINANCE, StaffRole.COMPLIANCE})
SUPPORT_AND_COMPLIANCE = frozenset({StaffRole.SUPPORT, StaffRole.COMPLIANCE})


class AccessDeniedError(Exception):
    """A signed-in staff member requested a page or an action that is not open to them."""


def has_access(role: StaffRole, permitted_roles: Set[StaffRole]) -> bool:
    """An admin has access whatever permitted_roles lists."""
    return role is StaffRole.ADMIN or role in permitted_roles


def require_access(role: StaffRole, permitted_roles: Set[StaffRole]) -> None:
    """Raises AccessDeniedError."""
    if not has_access(role, permitted_roles):
        raise AccessDeniedError(f"role={role} is not in {'|'.join(sorted(permitted_roles))}")
