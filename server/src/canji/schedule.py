"""Every background job and its interval.

A job takes no arguments and finds its due work in the database, so it is safe to run twice, in
parallel or late.
"""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from functools import partial

from canji.accounts.notifications.jobs import send_push_notifications
from canji.accounts.outbox.jobs import send_outbox_messages
from canji.automation.alerts.jobs import fire_price_alerts
from canji.automation.cash_outs.jobs import run_cash_outs
from canji.automation.orders.jobs import expire_orders, fill_orders
from canji.automation.schedules.jobs import check_schedule_funds, run_schedules
from canji.back_office.pruning import prune_expired_rows
from canji.back_office.reconciliation.jobs import reconcile_ledger
from canji.back_office.treasury.jobs import reconcile_holdings, refresh_inventory
from canji.coins.deposits.jobs import scan_deposits
from canji.coins.sends.jobs import dispatch_transactions
from canji.core.assets import Network
from canji.core.job_queue import JobName, get_dispatch_job_name, get_scan_job_name
from canji.core.metrics import JOB_LAST_SUCCESS_TIME
from canji.core.shutdown import JobInterruptedError, raise_if_shutting_down
from canji.dependencies import Dependencies
from canji.integrations.provider import ProviderError
from canji.money.prices.jobs import refresh_prices
from canji.products.bills.jobs import dispatch_bill_payments, recheck_bill_payments
from canji.products.funding.jobs import (
    expire_ussd_requests,
    poll_bank_deposits,
    poll_virtual_accounts,
    recheck_bank_deposits,
)
from canji.products.investments.jobs import pay_matured_investments
from canji.products.loans.jobs import process_due_loans
from canji.products.remittances.jobs import (
    poll_paypal_captures,
    poll_paypal_orders,
    release_held_remittances,
)
from canji.products.transfers.jobs import dispatch_transfers
from canji.products.withdrawals.jobs import dispatch_withdrawals, recheck_withdrawals
from canji.reporting.performance.jobs import snapshot_positions

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Job:
    function: Callable[[Dependencies], None]
    interval: timedelta


JOBS = {
    JobName.REFRESH_PRICES: Job(refresh_prices, timedelta(seconds=60)),
    JobName.DISPATCH_WITHDRAWALS: Job(dispatch_withdrawals, timedelta(seconds=5)),
    JobName.DISPATCH_TRANSFERS: Job(dispatch_transfers, timedelta(seconds=5)),
    JobName.DISPATCH_BILL_PAYMENTS: Job(dispatch_bill_payments, timedelta(seconds=5)),
    JobName.RECHECK_WITHDRAWALS: Job(recheck_withdrawals, timedelta(minutes=5)),
    JobName.RECHECK_BILL_PAYMENTS: Job(recheck_bill_payments, timedelta(minutes=5)),
    **{
        get_scan_job_name(network): Job(
            partial(scan_deposits, network=network), timedelta(seconds=15)
        )
        for network in Network
    },
    **{
        get_dispatch_job_name(network): Job(
            partial(dispatch_transactions, network=network), timedelta(seconds=5)
        )
        for network in Network
    },
    JobName.POLL_BANK_DEPOSITS: Job(poll_bank_deposits, timedelta(seconds=15)),
    JobName.RECHECK_BANK_DEPOSITS: Job(recheck_bank_deposits, timedelta(hours=1)),
    JobName.POLL_VIRTUAL_ACCOUNTS: Job(poll_virtual_accounts, timedelta(seconds=60)),
    JobName.EXPIRE_USSD_REQUESTS: Job(expire_ussd_requests, timedelta(seconds=60)),
    JobName.POLL_PAYPAL_ORDERS: Job(poll_paypal_orders, timedelta(seconds=60)),
    JobName.POLL_PAYPAL_CAPTURES: Job(poll_paypal_captures, timedelta(seconds=60)),
    JobName.RELEASE_HELD_REMITTANCES: Job(release_held_remittances, timedelta(seconds=60)),
    JobName.PAY_MATURED_INVESTMENTS: Job(pay_matured_investments, timedelta(seconds=60)),
    JobName.PROCESS_DUE_LOANS: Job(process_due_loans, timedelta(seconds=60)),
    JobName.SEND_OUTBOX_MESSAGES: Job(send_outbox_messages, timedelta(seconds=60)),
    JobName.FILL_ORDERS: Job(fill_orders, timedelta(seconds=60)),
    JobName.EXPIRE_ORDERS: Job(expire_orders, timedelta(seconds=60)),
    JobName.FIRE_PRICE_ALERTS: Job(fire_price_alerts, timedelta(seconds=60)),
    JobName.RUN_CASH_OUTS: Job(run_cash_outs, timedelta(seconds=60)),
    JobName.RUN_SCHEDULES: Job(run_schedules, timedelta(seconds=15)),
    JobName.CHECK_SCHEDULE_FUNDS: Job(check_schedule_funds, timedelta(minutes=5)),
    JobName.SEND_PUSH_NOTIFICATIONS: Job(send_push_notifications, timedelta(seconds=30)),
    JobName.SNAPSHOT_POSITIONS: Job(snapshot_positions, timedelta(seconds=5)),
    JobName.REFRESH_INVENTORY: Job(refresh_inventory, timedelta(seconds=60)),
    JobName.RECONCILE_HOLDINGS: Job(reconcile_holdings, timedelta(minutes=5)),
    JobName.RECONCILE_LEDGER: Job(reconcile_ledger, timedelta(hours=1)),
    JobName.PRUNE_EXPIRED_ROWS: Job(prune_expired_rows, timedelta(hours=1)),
}


def run_job(dependencies: Dependencies, name: JobName) -> None:
    """Run one job. A provider outage is logged, and the next interval tries again."""
    # Creating the series first makes a job that has never succeeded report 0.
    last_success_time = JOB_LAST_SUCCESS_TIME.labels(name)
    try:
        raise_if_shutting_down()
        JOBS[name].function(dependencies)
        last_success_time.set_to_current_time()
    except JobInterruptedError:
        logger.info("Job interrupted by shutdown: name=%s", name)
    except ProviderError as error:
        logger.warning("Job stopped by a provider error: name=%s error=%s", name, error)
