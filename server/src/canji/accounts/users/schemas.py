from datetime import datetime
from uuid import UUID

from canji.accounts.users.models import UserStatus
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
    has_pin: bool
    pin_locked_until: datetime | None
    pin_reset_required: bool
    contacts_locked_until: datetime | None
    kyc_tier: int
    status: UserStatus
    created_at: datetime
