from enum import StrEnum, auto
from typing import Protocol

from canji.core.assets import Network


class JobName(StrEnum):
    CHECK_SCHEDULE_FUNDS = auto()
    DISPATCH_BILL_PAYMENTS = auto()
    DISPATCH_TRANSFERS = auto()
    DISPATCH_WITHDRAWALS = auto()
    EXPIRE_ORDERS = auto()
    EXPIRE_USSD_REQUESTS = auto()
    FILL_ORDERS = auto()
    FIRE_PRICE_ALERTS = auto()
    PAY_MATURED_INVESTMENTS = auto()
    POLL_BANK_DEPOSITS = auto()
    POLL_PAYPAL_CAPTURES = auto()
    POLL_PAYPAL_ORDERS = auto()
    POLL_VIRTUAL_ACCOUNTS = auto()
    PROCESS_DUE_LOANS = auto()
    PRUNE_EXPIRED_ROWS = auto()
    RECHECK_BANK_DEPOSITS = auto()
    RECHECK_BILL_PAYMENTS = auto()
    RECHECK_WITHDRAWALS = auto()
    RECONCILE_HOLDINGS = auto()
    RECONCILE_LEDGER = auto()
    REFRESH_INVENTORY = auto()
    REFRESH_PRICES = auto()
    RELEASE_HELD_REMITTANCES = auto()
    RUN_CASH_OUTS = auto()
    RUN_SCHEDULES = auto()
    SEND_OUTBOX_MESSAGES = auto()
    SEND_PUSH_NOTIFICATIONS = auto()
    SNAPSHOT_POSITIONS = auto()

    # Each network has its own jobs, so that a node that hangs delays no other network.
    DISPATCH_BITCOIN = auto()
    DISPATCH_BSC = auto()
    DISPATCH_DASH = auto()
    DISPATCH_ETHEREUM = auto()
    DISPATCH_LITECOIN = auto()
    DISPATCH_TRON = auto()
    SCAN_BITCOIN = auto()
    SCAN_BSC = auto()
    SCAN_DASH = auto()
    SCAN_ETHEREUM = auto()
    SCAN_LITECOIN = auto()
    SCAN_TRON = auto()


def get_dispatch_job_name(network: Network) -> JobName:
    return JobName(f"dispatch_{network}")


def get_scan_job_name(network: Network) -> JobName:
    return JobName(f"scan_{network}")


class JobQueue(Protocol):
    def enqueue_job(self, name: JobName) -> None:
        """Ask for a periodic job to run now. Never raises: a lost request only delays the work."""
