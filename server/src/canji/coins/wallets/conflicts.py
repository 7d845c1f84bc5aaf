"""Remembers which signed transactions compete, because only a known rival proves a conflict."""

from sqlmodel import col, select

from canji.coins.wallets.models import ConflictKey
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import Dependencies
from canji.integrations.chains.protocol import SendStatus, SignedTransaction


def record_conflict_keys(uow: UnitOfWork, signed: SignedTransaction) -> None:
    """Call in the commit that stores signed."""
    uow.session.add_all(
        ConflictKey(network=signed.network, key=key, transaction_hash=transaction_hash)
        for key in signed.conflict_keys
        for transaction_hash in (signed.transaction_hash, *signed.cancellation_hashes)
    )


def query_with_rivals(dependencies: Dependencies, signed: SignedTransaction) -> SendStatus:
    """Return the state of a stored transaction. Raises ProviderError."""
    own_keys = select(ConflictKey.key).where(
        ConflictKey.transaction_hash == signed.transaction_hash
    )
    query = select(ConflictKey.transaction_hash).where(
        ConflictKey.network == signed.network,
        col(ConflictKey.key).in_(own_keys),
        ConflictKey.transaction_hash != signed.transaction_hash,
    )
    with dependencies.begin_read() as uow:
        rival_hashes = set(uow.session.exec(query))
    return dependencies.chain_gateway.query_transaction(signed, rival_hashes)
