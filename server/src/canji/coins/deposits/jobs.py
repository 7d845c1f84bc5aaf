import logging

from canji.coins.deposits.scanner import scan_network
from canji.coins.wallets.balances import refresh_hot_wallet
from canji.core.assets import Network
from canji.core.failure_isolation import isolate_failure
from canji.dependencies import Dependencies
from canji.integrations.provider import ProviderError

logger = logging.getLogger(__name__)


def scan_deposits(dependencies: Dependencies, network: Network) -> None:
    """Record the deposits of network, and the balances of its hot wallet."""
    if network not in dependencies.chain_gateway.networks:
        return
    for read_node in (scan_network, refresh_hot_wallet):
        with isolate_failure(f"network={network}"):
            try:
                read_node(dependencies, network)
            except ProviderError as error:
                logger.warning("Node is unavailable: network=%s error=%s", network, error)
