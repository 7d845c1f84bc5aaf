from datetime import datetime
from uuid import UUID

from canji.accounts.users.models import UserSnapshot, UserStatus
from canji.core.assets import BaseCurrency
from canji.core.schemas import ApiModel


class UserResponse(ApiModel):
    id: UUID
    email: str | None
    email_verified: bool
    phone: str
    phone_verified: bool
    legal_name: str | None
    base_currency: BaseCurrency
    base_currency_chosen: bool
    accepted_terms_version: str | None
    has_pin: bool
    pin_locked_until: datetime | None
    pin_reset_required: bool
    contacts_locked_until: datetime | None
    kyc_tier: int
    status: UserStatus
    created_at: datetime


def build_user_response(user: UserSnapshot, now: datetime) -> UserResponse:
    """A lock that has ended is reported as None, because the phone's clock can be wrong."""

    def discard_past(time: datetime | None) -> datetime | None:
        return time if time and time > now else None

    return UserResponse.model_validate(user).model_copy(
        update={
            "pin_locked_until": discard_past(user.pin_locked_until),
            "contacts_locked_until": discard_past(user.contacts_locked_until),
        }
    )
