from decimal import Decimal
from uuid import UUID

from canji.core.assets import Network
from canji.core.networks import NETWORKS
from canji.core.unit_of_work import UnitOfWork
from canji.money.ledger.models import LedgerAccount
from canji.money.ledger.service import Movement, post_movements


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
