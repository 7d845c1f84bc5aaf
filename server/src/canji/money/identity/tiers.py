from canji.accounts.notifications.models import NotificationCategory
from canji.accounts.notifications.service import notify_user
from canji.accounts.users.models import User
from canji.accounts.users.service import require_active_user
from canji.core.assets import AssetCode
from canji.core.errors import ApiError, ErrorCode
from canji.core.events import Topic
from canji.core.money import format_amount
from canji.core.unit_of_work import UnitOfWork
from canji.money.limits.daily import get_daily_limit

TIER_DEPENDENT_TOPICS = (
    Topic.IDENTITY,
    Topic.LOANS,
    Topic.PROFILE,
    Topic.REMITTANCES,
    Topic.TRANSACTIONS,
)


def require_upgradable_tier(user: User, target_tier: int) -> None:
    """Raises account_frozen, and state_conflict unless target_tier is the user's next tier."""
    require_active_user(user)
    if user.kyc_tier + 1 != target_tier:
        message = f"kyc_tier={user.kyc_tier} cannot be upgraded to target_tier={target_tier}"
        raise ApiError(ErrorCode.STATE_CONFLICT, message)


def upgrade_tier(uow: UnitOfWork, user: User, target_tier: int) -> None:
    """Move the locked user to target_tier and notify them."""
    user.kyc_tier = target_tier
    uow.publish_topics(user.id, *TIER_DEPENDENT_TOPICS)
    daily_limit = format_amount(get_daily_limit(uow, user), AssetCode.NGN)
    notify_user(
        uow,
        user.id,
        category=NotificationCategory.IDENTITY,
        title=f"You’re now on Tier {target_tier}",
        body=f"You can withdraw and transfer up to {daily_limit} a day.",
        # Tier 1 is the result of the user's own request. Staff decide tier 2 later.
        is_read=target_tier == 1,
    )
