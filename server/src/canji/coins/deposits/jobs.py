from canji.coins.deposits.scanner import scan_network
from canji.coins.wallets.balances import refresh_hot_wallet
from canji.core.assets import Network
from canji.dependencies import Dependencies
from canji.integrations.provider import isolate_provider_failure


def scan_deposits(dependencies: Dependencies, network: Network) -> None:
    """Record the deposits of network, and the balances of its hot wallet."""
    if network not in dependencies.chain_gateway.networks:
        return
    for read_node in (scan_network, refresh_hot_wallet):
        with isolate_provider_failure(f"network={network}"):
            read_node(dependencies, network)
