from functools import partial

from canji.coins.deposits.addresses import filter_deposit_addresses
from canji.coins.deposits.models import DepositCursor
from canji.coins.deposits.service import list_pending_deposits, record_deposit
from canji.core.assets import Network
from canji.core.failure_isolation import isolate_failure
from canji.core.job_queue import get_scan_job_name
from canji.dependencies import Dependencies
from canji.integrations.chains.protocol import ChainDeposit


def scan_network(dependencies: Dependencies, network: Network) -> None:
    """Record the deposits since the cursor, then recheck the pending ones. Raises ProviderError."""
    with dependencies.begin_read() as uow:
        stored_cursor = uow.session.get(DepositCursor, network)
        pending_deposits = list_pending_deposits(uow, network)
    cursor = None if stored_cursor is None else stored_cursor.cursor
    scan = dependencies.chain_gateway.scan_deposits(
        network, cursor, partial(filter_deposit_addresses, dependencies, network)
    )

    recorded_count = 0
    for deposit in scan.deposits:
        with isolate_failure(f"deposit_key={deposit.key}"):
            with dependencies.begin_write() as uow:
                record_deposit(uow, deposit)
            recorded_count += 1
    # The cursor stays behind a deposit that was not recorded, so the next scan reports it again.
    if recorded_count == len(scan.deposits):
        with dependencies.begin_write() as uow:
            uow.session.merge(
                DepositCursor(network=network, cursor=scan.cursor, block_time=scan.block_time)
            )
            if scan.has_backlog:
                uow.enqueue_job(get_scan_job_name(network))

    scanned_keys = {deposit.key for deposit in scan.deposits}
    for deposit in pending_deposits:
        if deposit.key not in scanned_keys:
            with isolate_failure(f"deposit_key={deposit.key}"):
                _recheck_deposit(dependencies, deposit)


def _recheck_deposit(dependencies: Dependencies, deposit: ChainDeposit) -> None:
    report = dependencies.chain_gateway.recheck_deposit(deposit)
    if report != deposit:
        with dependencies.begin_write() as uow:
            record_deposit(uow, report)
