import logging

from sqlmodel import col, select

from canji.coins.deposits.models import DepositAddress, Sweep
from canji.coins.deposits.scanner import scan_network
from canji.coins.deposits.sweeps import advance_sweep
from canji.core.failure_isolation import isolate_failure
from canji.core.job_queue import JobName
from canji.dependencies import Dependencies
from canji.integrations.provider import ProviderError

logger = logging.getLogger(__name__)

# Sends wait while sweeps are being signed, so one run is kept short.
SWEEP_BATCH_SIZE = 100


def scan_deposits(dependencies: Dependencies) -> None:
    for network in dependencies.chain_gateway.networks:
        with isolate_failure(f"network={network}"):
            try:
                scan_network(dependencies, network)
            except ProviderError as error:
                logger.warning("Node is unavailable: network=%s error=%s", network, error)


def sweep_deposits(dependencies: Dependencies) -> None:
    """Advance each due sweep by one step. A failing address does not stop the others."""
    with dependencies.begin_read() as uow:
        addresses = uow.session.exec(
            select(DepositAddress)
            .join(Sweep)
            .where(Sweep.due_at <= uow.now)
            .order_by(col(Sweep.due_at))
            .limit(SWEEP_BATCH_SIZE)
        ).all()

    for address in addresses:
        with isolate_failure(f"deposit_address_id={address.id}"):
            advance_sweep(dependencies, address)
    if len(addresses) == SWEEP_BATCH_SIZE:
        dependencies.job_queue.enqueue_job(JobName.SWEEP_DEPOSITS)
