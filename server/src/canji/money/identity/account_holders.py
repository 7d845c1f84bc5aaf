"""What the bank rail is told about a customer."""

import logging

from canji.accounts.users.models import UserSnapshot
from canji.integrations.banks.protocol import AccountHolder, BankRail, HolderIdentity
from canji.integrations.provider import ProviderError

logger = logging.getLogger(__name__)


def build_account_holder(user: UserSnapshot, identity: HolderIdentity | None) -> AccountHolder:
    first_name, _, last_name = (user.legal_name or "").rpartition(" ")
    return AccountHolder(
        # Senders see this name, so the phone number is masked.
        holder_name=user.legal_name or f"Customer {user.phone[-4:]}",
        first_name=first_name or None,
        last_name=last_name or None,
        email=user.email,
        phone=user.phone,
        identity=identity,
    )


def request_virtual_account(
    bank_rail: BankRail, user: UserSnapshot, identity: HolderIdentity
) -> None:
    """Have the bank open the account of user, whose number is fetched when it is first viewed.

    An outage is only logged, because the user is asked for identity again if the bank needs it.
    """
    try:
        bank_rail.assign_virtual_account(user.id, build_account_holder(user, identity))
    except ProviderError as error:
        logger.warning("Virtual account not requested: user_id=%s error=%s", user.id, error)
