from uuid import UUID

from sqlmodel import bindparam, col, select

from canji.accounts.users.models import IS_CUSTOMER, FreezeInitiator, User, UserSnapshot, UserStatus
from canji.core.errors import ApiError, ErrorCode
from canji.core.events import Topic
from canji.core.unit_of_work import UnitOfWork

LOCK_USERS_QUERY = (
    select(User)
    .where(col(User.id).in_(bindparam("user_ids")))
    .order_by(col(User.id))
    .with_for_update(key_share=True)  # FOR NO KEY UPDATE
    .execution_options(populate_existing=True)
)


def lock_users(uow: UnitOfWork, user_ids: list[UUID]) -> dict[UUID, User]:
    """Lock and reread users, in id order to avoid deadlocks. Raises not_found.

    Every change of a balance or status takes this lock first, then reads the rows that it changes.
    On SQLite the write transaction already excludes every other writer.
    """
    users = uow.session.exec(LOCK_USERS_QUERY, params={"user_ids": user_ids}).all()
    if len(users) != len(set(user_ids)):
        raise ApiError(ErrorCode.NOT_FOUND, f"one of user_ids={user_ids} does not exist")
    uow.locked_user_ids.update(user_ids)
    return {user.id: user for user in users}


def lock_user(uow: UnitOfWork, user_id: UUID) -> User:
    """Lock and reread one user. Raises not_found."""
    return lock_users(uow, [user_id])[user_id]


def find_customer_by_phone(uow: UnitOfWork, phone: str) -> User | None:
    """Return the undeleted user who verified the E.164 number phone."""
    return uow.session.exec(select(User).where(User.phone == phone).where(IS_CUSTOMER)).first()


def find_customer_by_email(uow: UnitOfWork, email: str) -> User | None:
    """Return the undeleted user with a verified phone and the lower-case address email."""
    return uow.session.exec(select(User).where(User.email == email).where(IS_CUSTOMER)).first()


def require_undeleted_user(user: UserSnapshot) -> None:
    """Raises unauthenticated."""
    if user.deleted_at is not None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, f"user_id={user.id} is deleted")


def require_active_user(user: UserSnapshot) -> None:
    """Raises account_frozen."""
    if user.status is UserStatus.FROZEN:
        raise ApiError(ErrorCode.ACCOUNT_FROZEN, f"user_id={user.id} has status=frozen")


def set_user_status(
    uow: UnitOfWork,
    user: User,
    status: UserStatus,
    *,
    initiator: FreezeInitiator = FreezeInitiator.SYSTEM,
) -> None:
    """Freeze or unfreeze a locked user. A repeated freeze keeps the record of the first."""
    if user.status is status:
        return
    user.status = status
    if status is UserStatus.FROZEN:
        user.frozen_at = uow.now
        user.frozen_by = initiator
        revoke_standing_authorizations(uow, user)
    uow.publish_topics(user.id, Topic.PROFILE, Topic.LOANS)


def revoke_standing_authorizations(uow: UnitOfWork, user: User) -> None:
    """Suspend the locked user's standing instructions until each is authorized again."""
    user.authorization_version += 1
    uow.publish_topics(user.id, Topic.PROFILE)
