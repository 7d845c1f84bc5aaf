"""Moves credited deposits to the hot wallet, one persisted transaction at a time."""

import logging
from dataclasses import dataclass
from datetime import timedelta

from sqlmodel import col, select

from canji.accounts.users.service import lock_user
from canji.coins.deposits.models import DepositAddress, Sweep
from canji.coins.wallets.conflicts import query_with_rivals, record_conflict_keys
from canji.core.assets import Network
from canji.core.failure_isolation import isolate_failure
from canji.core.job_queue import get_dispatch_job_name
from canji.core.networks import NETWORKS
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import Dependencies
from canji.integrations.chains.protocol import SendRejectedError, SendState, SignedTransaction
from canji.integrations.provider import ProviderError
from canji.money.ledger.expenses import post_network_fee

logger = logging.getLogger(__name__)

RECHECK_DELAY = timedelta(minutes=5)
# The network's sends wait while sweeps are being signed, so one run is kept short.
BATCH_SIZE = 20


def request_sweep(uow: UnitOfWork, deposit_address_id: int, network: Network) -> None:
    """Queue an address for sweeping. Its user must be locked."""
    sweep = uow.session.get(Sweep, (deposit_address_id, network))
    if sweep is None:
        uow.insert_row(Sweep(id=deposit_address_id, network=network, due_at=uow.now))
    else:
        sweep.request_count += 1
    uow.enqueue_job(get_dispatch_job_name(network))


def advance_due_sweeps(dependencies: Dependencies, network: Network) -> None:
    """Advance each due sweep by one step. A failing address does not stop the others."""
    with dependencies.begin_read() as uow:
        addresses = uow.session.exec(
            select(DepositAddress)
            .join(Sweep)
            .where(Sweep.network == network, Sweep.due_at <= uow.now)
            .order_by(col(Sweep.due_at))
            .limit(BATCH_SIZE)
        ).all()

    for address in addresses:
        with isolate_failure(f"deposit_address_id={address.id} network={network}"):
            AddressSweeper(dependencies, address, network).advance_sweep()
    if len(addresses) == BATCH_SIZE:
        dependencies.job_queue.enqueue_job(get_dispatch_job_name(network))


@dataclass(frozen=True)
class AddressSweeper:
    dependencies: Dependencies
    address: DepositAddress
    network: Network

    def advance_sweep(self) -> None:
        with self.dependencies.begin_write() as uow:
            sweep = self._lock_sweep(uow)
            if sweep is None or sweep.due_at > uow.now:
                return
            sweep.due_at = uow.now + RECHECK_DELAY

        if sweep.step is None or self._settle_step(sweep.step):
            self._start_next_step(sweep.request_count)

    def _settle_step(self, step: SignedTransaction) -> bool:
        """Return whether step is final. If it is, post its fee and clear it."""
        status = query_with_rivals(self.dependencies, step)
        if status.state is SendState.NOT_FOUND:
            self.dependencies.chain_gateway.broadcast_transaction(step)
        if status.state in (SendState.NOT_FOUND, SendState.PENDING):
            return False
        if status.state is SendState.UNDETERMINED:
            # A step pays only the platform, and the next one starts from the current balances.
            logger.warning("Sweep step has an unknown fee: hash=%s", step.transaction_hash)

        with self.dependencies.begin_write() as uow:
            sweep = self._lock_sweep(uow)
            if sweep is not None and sweep.transaction_hash == step.transaction_hash:
                post_network_fee(uow, self.network, status.fee, transaction_id=None)
                sweep.transaction_hash = None
                sweep.payload = None
        return True

    def _start_next_step(self, request_count: int) -> None:
        step = self._sign_next_step()
        with self.dependencies.begin_write() as uow:
            sweep = self._lock_sweep(uow)
            if sweep is None or sweep.payload is not None:
                return
            if step is None:
                if sweep.request_count == request_count:
                    uow.session.delete(sweep)
                return
            sweep.transaction_hash = step.transaction_hash
            sweep.payload = step.payload
            sweep.due_at = uow.now + min(RECHECK_DELAY, NETWORKS[self.network].arrival_time)
            record_conflict_keys(uow, step)
        self.dependencies.chain_gateway.broadcast_transaction(step)

    def _sign_next_step(self) -> SignedTransaction | None:
        """Tokens go first, because the network's own coin pays their fees.

        An asset that fails is skipped. If no other has a step, its error keeps the sweep queued.
        """
        assets = self.dependencies.settings.list_asset_networks(self.network)
        errors = []
        for asset in sorted(assets, key=lambda asset: asset.contract is None):
            try:
                if step := self.dependencies.chain_gateway.sign_sweep(asset, self.address.id):
                    return step
            except (ProviderError, SendRejectedError) as error:
                errors.append(error)
        if errors:
            raise ExceptionGroup(f"no asset can be swept from index={self.address.id}", errors)
        return None

    def _lock_sweep(self, uow: UnitOfWork) -> Sweep | None:
        lock_user(uow, self.address.user_id)
        return uow.session.get(Sweep, (self.address.id, self.network))
