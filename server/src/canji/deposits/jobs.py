from canji.core.failure_isolation import isolate_failure
from canji.dependencies import Dependencies
from canji.deposits.scanner import scan_network
from canji.sweeps.service import advance_due_sweeps


def scan_deposits(dependencies: Dependencies) -> None:
    for network in dependencies.chain_gateway.networks:
        with isolate_failure(f"network={network}"):
            scan_network(dependencies, network)


def sweep_deposits(dependencies: Dependencies) -> None:
    advance_due_sweeps(dependencies)
