"""Posts what providers and networks charge the platform."""

from decimal import Decimal
from uuid import UUID

from canji.core.assets import Network
from canji.core.networks import NETWORKS
from canji.core.unit_of_work import UnitOfWork
from canji.money.ledger.models import AccountKey, LedgerAccount
from canji.money.ledger.service import Movement, build_signed_movement, post_movements


def post_provider_charge(
    uow: UnitOfWork, holding: AccountKey, amount: Decimal, *, transaction_id: UUID | None
) -> None:
    """Post amount, which the provider took from holding at the platform's expense.

    A negative amount is a charge that the provider returned, and zero posts nothing. Call this in
    the commit that records the provider's report, so that a repeated report posts nothing.
    """
    movement = build_signed_movement(
        holding.asset_code, amount, LedgerAccount.PROVIDER_CHARGES, holding.account, holding.network
    )
    post_movements(uow, [movement], user_id=None, transaction_id=transaction_id)


def post_network_fee(
    uow: UnitOfWork, network: Network, fee: Decimal, *, transaction_id: UUID | None
) -> None:
    """Post a fee that the platform paid, in the fee asset of network."""
    movement = Movement(
        NETWORKS[network].fee_asset_code,
        fee,
        LedgerAccount.NETWORK_FEES,
        LedgerAccount.CHAIN_SETTLEMENT,
        network,
    )
    post_movements(uow, [movement], user_id=None, transaction_id=transaction_id)
