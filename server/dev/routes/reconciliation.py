"""Puts the console's ledger report in the states that a correct ledger never reaches."""

from fastapi import APIRouter
from sqlmodel import delete

from canji.back_office.reconciliation.models import AccountTotal, ReconciliationReport
from canji.back_office.reconciliation.service import record_report, sum_ledger_entries
from canji.core.clock import get_lagos_date
from canji.core.schemas import ApiModel
from canji.core.unit_of_work import UnitOfWork
from dev.environment import AppEnvironment

router = APIRouter(prefix="/ledger/reports")


class ReportRequest(ApiModel):
    violations: list[str]


@router.put("")
def replace_reports(body: ReportRequest, environment: AppEnvironment) -> None:
    """Leave only a report for today that lists body.violations. The ledger does not change."""
    with environment.dependencies.begin_write() as uow:
        _delete_all_reports(uow)
        totals = sum_ledger_entries(uow)
        record_report(uow, day=get_lagos_date(uow.now), violations=body.violations, totals=totals)


@router.delete("")
def delete_reports(environment: AppEnvironment) -> None:
    with environment.dependencies.begin_write() as uow:
        _delete_all_reports(uow)


def _delete_all_reports(uow: UnitOfWork) -> None:
    uow.session.exec(delete(AccountTotal))
    uow.session.exec(delete(ReconciliationReport))
