import logging

from canji.core.failure_isolation import isolate_failure
from canji.dependencies import Dependencies
from canji.deposits.scanner import scan_network
from canji.integrations.provider import ProviderError
from canji.sweeps.service import advance_due_sweeps

logger = logging.getLogger(__name__)


def scan_deposits(dependencies: Dependencies) -> None:
    for network in dependencies.chain_gateway.networks:
        with isolate_failure(f"network={network}"):
            try:
                scan_network(dependencies, network)
            except ProviderError as error:
                logger.warning("Node is unavailable: network=%s error=%s", network, error)


def sweep_deposits(dependencies: Dependencies) -> None:
    advance_due_sweeps(dependencies)
