import logging
from uuid import UUID

from canji.accounts.users.models import UserSnapshot
from canji.accounts.users.service import lock_user
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import Dependencies
from canji.integrations.banks.protocol import (
    HolderIdentity,
    VirtualAccountDetails,
    VirtualAccountResult,
    VirtualAccountStatus,
)
from canji.integrations.provider import ProviderError
from canji.money.identity.account_holders import build_account_holder
from canji.money.switches.models import ProductSwitch, RailPause
from canji.products.funding.models import VirtualAccount

logger = logging.getLogger(__name__)


def ensure_virtual_account(
    dependencies: Dependencies, user: UserSnapshot, identity: HolderIdentity | None = None
) -> VirtualAccountResult:
    """Return the account of user, opened on first use and renamed once they have a legal name.

    A stored account stays active whatever the bank replies. Without one, raises ProviderError.
    """
    holder = build_account_holder(user, identity)
    with dependencies.begin_read() as uow:
        account = uow.session.get(VirtualAccount, user.id)
    if account is not None and account.holder_name == holder.holder_name:
        return _build_result(account)

    try:
        result = dependencies.bank_rail.assign_virtual_account(user.id, holder)
    except ProviderError as error:
        if account is None:
            raise
        logger.warning("Virtual account not renamed: user_id=%s error=%s", user.id, error)
        return _build_result(account)
    if result.account is None:
        return result if account is None else _build_result(account)

    with dependencies.begin_write() as uow:
        lock_user(uow, user.id)
        uow.session.merge(
            VirtualAccount(user_id=user.id, holder_name=holder.holder_name, **dict(result.account))
        )
    return result


def prepare_virtual_account(dependencies: Dependencies, user: UserSnapshot) -> None:
    """Call ensure_virtual_account unless funding is paused. An outage is only logged."""
    with dependencies.begin_read() as uow:
        if _is_funding_paused(uow):
            return
    try:
        ensure_virtual_account(dependencies, user)
    except ProviderError as error:
        logger.warning("Virtual account not opened: user_id=%s error=%s", user.id, error)


def find_payable_account(uow: UnitOfWork, user_id: UUID) -> VirtualAccountDetails | None:
    """Return the stored account of user_id, or None if there is none or funding is paused."""
    account = uow.session.get(VirtualAccount, user_id)
    return _build_result(account).account if account and not _is_funding_paused(uow) else None


def _is_funding_paused(uow: UnitOfWork) -> bool:
    return uow.session.get(RailPause, ProductSwitch.FUNDING.value) is not None


def _build_result(account: VirtualAccount) -> VirtualAccountResult:
    details = VirtualAccountDetails.model_validate(account)
    return VirtualAccountResult(status=VirtualAccountStatus.ACTIVE, account=details)
