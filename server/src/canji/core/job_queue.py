from enum import StrEnum, auto
from typing import Protocol


class JobName(StrEnum):
    CHECK_SCHEDULE_FUNDS = auto()
    DISPATCH_BILL_PAYMENTS = auto()
    DISPATCH_SENDS = auto()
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
    PROCESS_DUE_LOANS = auto()
    PRUNE_EXPIRED_ROWS = auto()
    RECHECK_BILL_PAYMENTS = auto()
    RECHECK_WITHDRAWALS = auto()
    RECONCILE_HOLDINGS = auto()
    RECONCILE_LEDGER = auto()
    REFRESH_INVENTORY = auto()
    REFRESH_PRICES = auto()
    RELEASE_HELD_REMITTANCES = auto()
    RUN_CASH_OUTS = auto()
    RUN_SCHEDULES = auto()
    SCAN_DEPOSITS = auto()
    SEND_OUTBOX_MESSAGES = auto()
    SEND_PUSH_NOTIFICATIONS = auto()
    SWEEP_DEPOSITS = auto()


class JobQueue(Protocol):
    def enqueue_job(self, name: JobName) -> None:
        """Ask for a periodic job to run now. Never raises: a lost request only delays the work."""
