from uuid import UUID

from sqlmodel import select

from canji.accounts.notifications.models import MutedCategory, NotificationCategory
from canji.accounts.notifications.schemas import NotificationPreference
from canji.accounts.users.service import lock_user
from canji.core.errors import ApiError, ErrorCode
from canji.core.events import Topic
from canji.core.unit_of_work import UnitOfWork


def list_preferences(uow: UnitOfWork, user_id: UUID) -> list[NotificationPreference]:
    muted_categories = uow.session.exec(
        select(MutedCategory.category).where(MutedCategory.user_id == user_id)
    ).all()
    return [
        NotificationPreference(
            category=category,
            is_push_enabled=category not in muted_categories,
            is_required=category.is_required,
        )
        for category in NotificationCategory
    ]


def update_preference(
    uow: UnitOfWork, *, user_id: UUID, category: NotificationCategory, is_push_enabled: bool
) -> None:
    """Raises validation_failed for an attempt to turn off a required category."""
    if category.is_required and not is_push_enabled:
        message = f"category={category} cannot be turned off"
        raise ApiError(ErrorCode.VALIDATION_FAILED, message, field="category")

    lock_user(uow, user_id)
    muted_category = uow.session.get(MutedCategory, (user_id, category))
    if is_push_enabled and muted_category:
        uow.session.delete(muted_category)
    elif not is_push_enabled and not muted_category:
        uow.session.add(MutedCategory(user_id=user_id, category=category))
    uow.publish_topics(user_id, Topic.NOTIFICATIONS)
