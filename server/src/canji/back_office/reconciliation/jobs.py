import logging
from contextlib import suppress

from sqlalchemy.exc import IntegrityError

from canji.back_office.reconciliation.ledger_check import check_ledger
from canji.back_office.reconciliation.service import (
    check_checkpoint,
    find_latest_report,
    record_report,
    sum_ledger_entries,
)
from canji.core.clock import get_lagos_date
from canji.dependencies import Dependencies

logger = logging.getLogger(__name__)


def reconcile_ledger(dependencies: Dependencies) -> None:
    """Check the ledger and store a report, unless the current Lagos day has one."""
    with dependencies.begin_snapshot() as uow:
        day = get_lagos_date(uow.now)
        latest_report = find_latest_report(uow)
        if latest_report is not None and latest_report.day >= day:
            return
        totals = sum_ledger_entries(uow)
        violations = check_checkpoint(uow, totals) + check_ledger(uow.session)

    if violations:
        logger.error("Ledger check failed: day=%s violation_count=%d", day, len(violations))
    # The unique index on day discards the report of a parallel run.
    with suppress(IntegrityError), dependencies.begin_write() as uow:
        record_report(uow, day=day, violations=violations, totals=totals)
