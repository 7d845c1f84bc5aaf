from datetime import timedelta

from sqlmodel import select

from canji.coins.wallets.models import HotWalletBalance
from canji.core.assets import LedgerAssetCode, Network
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import Dependencies

# An older reading means that the node has stopped answering.
MAX_READING_AGE = timedelta(minutes=5)


def refresh_hot_wallet(dependencies: Dependencies, network: Network) -> None:
    """Raises ProviderError."""
    read_at = dependencies.clock.get_time()
    amounts = dependencies.chain_gateway.fetch_spendable_amounts(network)
    with dependencies.begin_write() as uow:
        for asset_code, amount in amounts.items():
            uow.session.merge(
                HotWalletBalance(
                    network=network, asset_code=asset_code, amount=amount, read_at=read_at
                )
            )


def load_hot_wallet(uow: UnitOfWork, network: Network) -> dict[LedgerAssetCode, HotWalletBalance]:
    """Return the balances of network, or none if their reading is too old."""
    query = select(HotWalletBalance).where(
        HotWalletBalance.network == network, HotWalletBalance.read_at >= uow.now - MAX_READING_AGE
    )
    return {balance.asset_code: balance for balance in uow.session.exec(query)}
