"""The results and errors that every integration shares."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto

from canji.core.failure_isolation import isolate_failure

logger = logging.getLogger(__name__)


class ProviderError(Exception):
    """A provider call timed out, was refused or returned an unreadable reply.

    The outcome of the call is unknown. A route that lets this propagate replies with
    provider_unavailable.
    """


class ProviderBusyError(ProviderError):
    """The call was not sent, because too many earlier calls to the provider are unanswered."""


class ProviderStatus(StrEnum):
    SUCCEEDED = auto()
    # The provider guarantees that the money did not move, or that it has come back.
    FAILED = auto()
    PENDING = auto()
    NOT_FOUND = auto()


@dataclass(frozen=True)
class ProviderResult:
    status: ProviderStatus
    # external_ref is the provider's own identifier: a bank session id or a chain transaction hash.
    external_ref: str | None = None
    # provider_fee is what the provider has charged the platform so far, beyond the payment's
    # amount. It is negative for a commission, and None if the reply does not state it.
    provider_fee: Decimal | None = field(default=None, kw_only=True)


@dataclass(frozen=True)
class ProviderBalance:
    """What a provider holds for the platform, less the payments that it has accepted."""

    amount: Decimal
    # as_of is set if amount lags: it includes every change before this time.
    as_of: datetime | None = None


@contextmanager
def isolate_provider_failure(item_description: str) -> Iterator[None]:
    """Like isolate_failure, but log a ProviderError as a warning without a traceback."""
    with isolate_failure(item_description):
        try:
            yield
        except ProviderError as error:
            logger.warning("Provider call failed: %s error=%s", item_description, error)
