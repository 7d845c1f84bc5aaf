"""Assigns and looks up customers' deposit addresses."""

from collections.abc import Collection
from uuid import UUID

from sqlmodel import col, select

from canji.accounts.users.service import lock_user
from canji.coins.deposits.models import Deposit, DepositAddress
from canji.core.assets import Network
from canji.core.errors import ApiError, ErrorCode
from canji.core.networks import AssetNetwork, get_address_network, list_asset_codes
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import Dependencies
from canji.integrations.chains.protocol import DepositState
from canji.money.transactions.models import Transaction

# FILTER_BATCH_SIZE stays below the bound-parameter limits of SQLite and PostgreSQL.
FILTER_BATCH_SIZE = 5_000


def assign_deposit_address(
    dependencies: Dependencies, user_id: UUID, network: Network
) -> DepositAddress:
    """Return the address of user_id, creating it on first use. Raises ProviderError."""
    address_network = get_address_network(network)
    with dependencies.begin_read() as uow:
        row = _find_user_address(uow, user_id, address_network)
    if row is None:
        with dependencies.begin_write() as uow:
            row = _reserve_index(uow, user_id, address_network)
    if row.address is not None:
        return row

    address = dependencies.chain_gateway.create_deposit_address(network, row.id)
    with dependencies.begin_write() as uow:
        lock_user(uow, user_id)
        row = uow.session.get_one(DepositAddress, row.id)
        # A concurrent request may already have stored its address and shown it to the user.
        row.address = row.address or address
        return row


def require_unfrozen_address(uow: UnitOfWork, user_id: UUID, asset: AssetNetwork) -> None:
    """Raises address_frozen if the issuer of asset has frozen a deposit of user_id there."""
    frozen_transactions = uow.session.exec(
        select(Transaction)
        .select_from(DepositAddress)
        .join(Deposit)
        .join(Transaction)
        .where(
            DepositAddress.user_id == user_id,
            Deposit.state == DepositState.FROZEN,
            Transaction.asset_code == asset.asset_code,
        )
    ).all()
    if any(transaction.network is asset.network for transaction in frozen_transactions):
        message = f"address is frozen for asset_code={asset.asset_code} on network={asset.network}"
        raise ApiError(ErrorCode.ADDRESS_FROZEN, message)


def find_deposit_address(uow: UnitOfWork, network: Network, address: str) -> DepositAddress | None:
    return uow.session.exec(
        select(DepositAddress).where(
            DepositAddress.network == get_address_network(network),
            DepositAddress.address == address,
        )
    ).first()


def filter_deposit_addresses(
    dependencies: Dependencies, network: Network, addresses: Collection[str]
) -> list[str]:
    """Return those of addresses that belong to a customer."""
    candidates = list(addresses)
    matches: set[str | None] = set()
    with dependencies.begin_read() as uow:
        for start in range(0, len(candidates), FILTER_BATCH_SIZE):
            query = select(col(DepositAddress.address)).where(
                DepositAddress.network == get_address_network(network),
                col(DepositAddress.address).in_(candidates[start : start + FILTER_BATCH_SIZE]),
            )
            matches.update(uow.session.exec(query))
    return [address for address in candidates if address in matches]


def _find_user_address(uow: UnitOfWork, user_id: UUID, network: Network) -> DepositAddress | None:
    return uow.session.exec(
        select(DepositAddress).where(
            DepositAddress.user_id == user_id, DepositAddress.network == network
        )
    ).first()


def _reserve_index(uow: UnitOfWork, user_id: UUID, network: Network) -> DepositAddress:
    lock_user(uow, user_id)
    row = _find_user_address(uow, user_id, network)
    if row is None:
        row = DepositAddress(
            user_id=user_id,
            asset_code=list_asset_codes(network)[0],
            network=network,
            created_at=uow.now,
        )
        uow.insert_row(row)
    return row
