"""Live events tell a user's open app which data to load again."""

from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from canji.core.schemas import ApiModel


class Topic(StrEnum):
    """A group of routes. It is their OpenAPI tag, and so the app's cache tag for them."""

    ADDRESSES = "Addresses"
    ADDRESS_BOOK = "AddressBook"
    APP_VERSION = "AppVersion"
    AUTHENTICATION = "Authentication"
    BANK_ACCOUNTS = "BankAccounts"
    BANKS = "Banks"
    BILLERS = "Billers"
    FUNDING = "Funding"
    IDENTITY = "Identity"
    INSTRUCTIONS = "Instructions"
    INVESTMENTS = "Investments"
    LOANS = "Loans"
    NOTIFICATIONS = "Notifications"
    OPERATOR = "Operator"
    PASSKEYS = "Passkeys"
    PAUSES = "Pauses"
    PAYMENT_REQUESTS = "PaymentRequests"
    PORTFOLIO = "Portfolio"
    PRICES = "Prices"
    PROFILE = "Profile"
    QUOTES = "Quotes"
    REMITTANCES = "Remittances"
    SESSIONS = "Sessions"
    SUPPORT = "Support"
    TRANSACTIONS = "Transactions"


class LiveEvent(ApiModel):
    topics: list[Topic]


# These are catalogues and one-off calls, which no event reports.
UNPUBLISHED_TOPICS = {Topic.AUTHENTICATION, Topic.BANKS, Topic.BILLERS, Topic.QUOTES}
CATCH_UP_EVENT = LiveEvent(topics=[topic for topic in Topic if topic not in UNPUBLISHED_TOPICS])


class EventBus(Protocol):
    def publish_event(self, user_id: UUID | None, event: LiveEvent) -> None:
        """Deliver event to the subscribers of user_id, or to all if it is None. Never raises."""

    def subscribe_user(
        self, user_id: UUID
    ) -> AbstractAsyncContextManager[AsyncIterator[LiveEvent]]:
        """Receive the events of user_id and the broadcast events while the context is open."""
