from datetime import datetime

from canji.accounts.one_time_codes.schemas import CodeAttempt
from canji.core.schemas import ApiModel, Pin


class PinResetRequest(CodeAttempt):
    new_pin: Pin


class PinResetResponse(ApiModel):
    # locked_until is the end of a lockout that is still running.
    locked_until: datetime | None
    # Outgoing payments are held for staff review until this time.
    review_ends_at: datetime
