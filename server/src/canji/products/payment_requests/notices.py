from uuid import UUID

from canji.accounts.notifications.inbox import mark_resource_notifications_read
from canji.accounts.notifications.models import NotificationCategory
from canji.accounts.notifications.service import notify_user
from canji.accounts.users.models import User
from canji.accounts.users.names import get_display_name
from canji.core.display_text import isolate_text
from canji.core.events import Topic
from canji.core.unit_of_work import UnitOfWork
from canji.money.nicknames.counterparty_ids import derive_person_id
from canji.money.nicknames.service import find_nickname
from canji.products.payment_requests.models import (
    PaymentRequest,
)


def publish_resolution(uow: UnitOfWork, request: PaymentRequest) -> None:
    """Publish a change after which the payer has nothing to do, and clear their unread badge."""
    if request.payer_id:
        mark_resource_notifications_read(uow, user_id=request.payer_id, resource_id=request.id)
    publish_change(uow, request)


def publish_change(uow: UnitOfWork, request: PaymentRequest) -> None:
    for user_id in filter(None, (request.user_id, request.payer_id)):
        uow.publish_topics(user_id, Topic.PAYMENT_REQUESTS)


def notify_about_request(
    uow: UnitOfWork, user_id: UUID, request: PaymentRequest, *, title: str, body: str
) -> None:
    category = NotificationCategory.PAYMENT_REQUEST
    notify_user(uow, user_id, category=category, resource_id=request.id, title=title, body=body)


def describe_person(uow: UnitOfWork, user: User, *, viewer_id: UUID) -> str:
    """Return the name by which viewer_id knows user, for use in a sentence."""
    nickname = find_nickname(uow, viewer_id, derive_person_id(viewer_id, user.id))
    return isolate_text(nickname or get_display_name(user))
