import logging

from canji.accounts.users.models import UserSnapshot
from canji.accounts.users.service import lock_user
from canji.dependencies import Dependencies
from canji.integrations.provider import ProviderError
from canji.products.funding.models import VirtualAccount

logger = logging.getLogger(__name__)


def ensure_virtual_account(dependencies: Dependencies, user: UserSnapshot) -> VirtualAccount:
    """Return the account of user, opened on first use and renamed once they have a legal name.

    Raises ProviderError only if user has no account yet.
    """
    # Senders see this name, so the phone number is masked.
    holder_name = user.legal_name or f"Customer {user.phone[-4:]}"
    with dependencies.begin_read() as uow:
        account = uow.session.get(VirtualAccount, user.id)
    if account is not None and account.holder_name == holder_name:
        return account

    try:
        details = dependencies.bank_rail.assign_virtual_account(user.id, holder_name)
    except ProviderError as error:
        if account is None:
            raise
        logger.warning("Virtual account not renamed: user_id=%s error=%s", user.id, error)
        return account

    with dependencies.begin_write() as uow:
        lock_user(uow, user.id)
        return uow.session.merge(
            VirtualAccount(user_id=user.id, holder_name=holder_name, **details.model_dump())
        )
