"""Moves credited deposits to the hot wallet, one persisted transaction at a time."""

from datetime import timedelta

from canji.accounts.users.service import lock_user
from canji.coins.deposits.models import DepositAddress, Sweep
from canji.core.assets import ASSETS
from canji.core.job_queue import JobName
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import Dependencies
from canji.integrations.chains.protocol import SendState, SignedTransaction
from canji.money.ledger.network_fees import post_network_fee

RECHECK_DELAY = timedelta(minutes=5)


def request_sweep(uow: UnitOfWork, deposit_address_id: int) -> None:
    """Queue an address for sweeping. Its user must be locked."""
    sweep = uow.session.get(Sweep, deposit_address_id)
    if sweep is None:
        uow.insert_row(Sweep(id=deposit_address_id, due_at=uow.now))
    else:
        sweep.request_count += 1
    uow.enqueue_job(JobName.SWEEP_DEPOSITS)


def advance_sweep(dependencies: Dependencies, address: DepositAddress) -> None:
    with dependencies.begin_write() as uow:
        sweep = _lock_sweep(uow, address)
        if sweep is None or sweep.due_at > uow.now:
            return
        sweep.due_at = uow.now + RECHECK_DELAY

    if sweep.transaction_hash is not None and sweep.payload is not None:
        step = SignedTransaction(address.network, sweep.transaction_hash, sweep.payload)
        if not _settle_step(dependencies, address, step):
            return
    _start_next_step(dependencies, address, sweep.request_count)


def _settle_step(
    dependencies: Dependencies, address: DepositAddress, step: SignedTransaction
) -> bool:
    """Return whether step is final. If it is, post its fee and clear it."""
    status = dependencies.chain_gateway.query_transaction(step)
    if status.state is SendState.NOT_FOUND:
        dependencies.chain_gateway.broadcast_transaction(step)
    if status.state in (SendState.NOT_FOUND, SendState.PENDING):
        return False

    with dependencies.begin_write() as uow:
        sweep = _lock_sweep(uow, address)
        if sweep is not None and sweep.transaction_hash == step.transaction_hash:
            post_network_fee(uow, address.network, status.fee, transaction_id=None)
            sweep.transaction_hash = None
            sweep.payload = None
    return True


def _start_next_step(
    dependencies: Dependencies, address: DepositAddress, request_count: int
) -> None:
    step = _sign_next_step(dependencies, address)
    with dependencies.begin_write() as uow:
        sweep = _lock_sweep(uow, address)
        if sweep is None or sweep.payload is not None:
            return
        if step is None:
            if sweep.request_count == request_count:
                uow.session.delete(sweep)
            return
        sweep.transaction_hash = step.transaction_hash
        sweep.payload = step.payload
    dependencies.chain_gateway.broadcast_transaction(step)


def _sign_next_step(
    dependencies: Dependencies, address: DepositAddress
) -> SignedTransaction | None:
    """Tokens go first, because the native asset pays their gas."""
    token_codes = [
        code
        for code, asset in ASSETS.items()
        if asset.network is address.network and code is not address.asset_code
    ]
    for asset_code in (*token_codes, address.asset_code):
        if step := dependencies.chain_gateway.sign_sweep(asset_code, address.id):
            return step
    return None


def _lock_sweep(uow: UnitOfWork, address: DepositAddress) -> Sweep | None:
    lock_user(uow, address.user_id)
    return uow.session.get(Sweep, address.id)
