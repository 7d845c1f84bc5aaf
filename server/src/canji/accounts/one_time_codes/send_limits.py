"""Decides how soon a one-time code can be sent."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement
from sqlmodel import col, select

from canji.accounts.one_time_codes.models import CodePurpose, OneTimeCode
from canji.core.contacts import NIGERIA_CALLING_CODE
from canji.core.unit_of_work import UnitOfWork

RESEND_INTERVAL = timedelta(seconds=30)
MAX_HOURLY_DESTINATION_COUNT = 5
MAX_DAILY_REGISTRATION_COUNT = 8
# The caller names the destination of these codes, which can belong to another customer. They have
# their own allowance, so that they cannot use up the codes with which that customer signs in.
CONTACT_CLAIM_PURPOSES = (
    CodePurpose.PHONE_VERIFICATION,
    CodePurpose.EMAIL_VERIFICATION,
    CodePurpose.PHONE_CHANGE_SMS,
)
# An undelivered code counts only once someone has guessed at it, which still bounds the guesses.
IS_COUNTED = ~col(OneTimeCode.has_delivery_failed) | (col(OneTimeCode.failed_attempt_count) > 0)


@dataclass(frozen=True)
class SendLimit:
    """At most max_count codes that meet condition are sent in any window."""

    max_count: int
    # window is at most a day, after which codes are pruned.
    window: timedelta
    condition: ColumnElement[bool]


def find_earliest_send_time(uow: UnitOfWork, code: OneTimeCode) -> datetime:
    """Return the time from which the unstored code is within every limit."""
    return max(_find_reset_time(uow, limit) for limit in _list_limits(uow, code))


def _list_limits(uow: UnitOfWork, code: OneTimeCode) -> Iterator[SendLimit]:
    has_destination = col(OneTimeCode.destination) == code.destination
    has_purpose = col(OneTimeCode.purpose) == code.purpose
    has_user = col(OneTimeCode.user_id) == code.user_id
    is_claim = col(OneTimeCode.purpose).in_(CONTACT_CLAIM_PURPOSES)
    shares_allowance = is_claim if code.purpose in CONTACT_CLAIM_PURPOSES else ~is_claim

    yield SendLimit(1, RESEND_INTERVAL, has_destination & has_purpose & has_user)
    yield SendLimit(
        MAX_HOURLY_DESTINATION_COUNT,
        timedelta(hours=1),
        has_destination & shares_allowance & IS_COUNTED,
    )
    if code.purpose is CodePurpose.PHONE_VERIFICATION:
        yield SendLimit(MAX_DAILY_REGISTRATION_COUNT, timedelta(days=1), has_user & IS_COUNTED)
        if not code.destination.startswith(NIGERIA_CALLING_CODE):
            is_foreign = ~col(OneTimeCode.destination).startswith(NIGERIA_CALLING_CODE)
            # This bounds a cost, and a provider can charge for a message whose call timed out.
            budget = uow.settings.foreign_sign_up_codes_per_hour
            yield SendLimit(budget, timedelta(hours=1), has_purpose & is_foreign)


def _find_reset_time(uow: UnitOfWork, limit: SendLimit) -> datetime:
    oldest_counted_time = uow.session.exec(
        select(OneTimeCode.created_at)
        .where(limit.condition, OneTimeCode.created_at > uow.now - limit.window)
        .order_by(col(OneTimeCode.created_at).desc())
        .offset(limit.max_count - 1)
        .limit(1)
    ).first()
    return oldest_counted_time + limit.window if oldest_counted_time else uow.now
