from uuid import UUID

from fastapi import APIRouter, status

from canji.accounts.notifications import devices, inbox, preferences
from canji.accounts.notifications.models import NotificationCategory
from canji.accounts.notifications.schemas import (
    NotificationPreference,
    NotificationPreferenceRequest,
    PushDeviceRequest,
    UnreadCountResponse,
)
from canji.accounts.sessions.authentication import CurrentSession, CurrentUser
from canji.core.events import Topic
from canji.core.pagination import Page
from canji.dependencies import AppDependencies

router = APIRouter()


@router.get("/notifications/unread-count", tags=[Topic.NOTIFICATIONS])
async def get_unread_count(user: CurrentUser, dependencies: AppDependencies) -> UnreadCountResponse:
    count = await dependencies.run_read(lambda uow: inbox.count_unread_notifications(uow, user.id))
    return UnreadCountResponse(unread_count=count)


@router.post(
    "/notifications/read", tags=[Topic.NOTIFICATIONS], status_code=status.HTTP_204_NO_CONTENT
)
def mark_all_notifications_read(user: CurrentUser, dependencies: AppDependencies) -> None:
    with dependencies.begin_write() as uow:
        inbox.mark_all_notifications_read(uow, user.id)


@router.post(
    "/notifications/{notification_id}/read",
    tags=[Topic.NOTIFICATIONS],
    status_code=status.HTTP_204_NO_CONTENT,
)
def mark_notification_read(
    notification_id: UUID, user: CurrentUser, dependencies: AppDependencies
) -> None:
    with dependencies.begin_write() as uow:
        inbox.mark_notification_read(uow, user_id=user.id, notification_id=notification_id)


@router.get("/notification-preferences", tags=[Topic.NOTIFICATIONS])
def list_notification_preferences(
    user: CurrentUser, dependencies: AppDependencies
) -> Page[NotificationPreference]:
    with dependencies.begin_read() as uow:
        return Page(items=preferences.list_preferences(uow, user.id))


@router.put(
    "/notification-preferences/{category}",
    tags=[Topic.NOTIFICATIONS],
    status_code=status.HTTP_204_NO_CONTENT,
)
def update_notification_preference(
    category: NotificationCategory,
    body: NotificationPreferenceRequest,
    user: CurrentUser,
    dependencies: AppDependencies,
) -> None:
    with dependencies.begin_write() as uow:
        preferences.update_preference(
            uow, user_id=user.id, category=category, is_push_enabled=body.is_push_enabled
        )


# The route has no tag, because it changes nothing that the app caches.
@router.put("/push-device", status_code=status.HTTP_204_NO_CONTENT)
def register_push_device(
    body: PushDeviceRequest, current_session: CurrentSession, dependencies: AppDependencies
) -> None:
    with dependencies.begin_write() as uow:
        devices.register_device(
            uow,
            session_id=current_session.id,
            platform=body.platform,
            device_token=body.device_token,
            hides_amounts=bool(body.hides_amounts),
        )
