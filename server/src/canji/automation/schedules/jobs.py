from sqlmodel import col, select

from canji.automation.schedules.bill_plans import PlanChecker
from canji.automation.schedules.models import Schedule
from canji.automation.schedules.runs import run_schedule
from canji.automation.schedules.shortfalls import check_funds
from canji.core.failure_isolation import isolate_failure
from canji.dependencies import Dependencies


def run_schedules(dependencies: Dependencies) -> None:
    """Attempt each due schedule in a transaction of its own. A user's oldest is paid first."""
    with dependencies.begin_read() as uow:
        due_at = col(Schedule.due_at)
        schedules = uow.session.exec(
            select(Schedule).where(due_at <= uow.now).order_by(due_at, col(Schedule.id))
        ).all()

    plan_checker = PlanChecker(dependencies.biller)
    for schedule in schedules:
        with isolate_failure(f"schedule_id={schedule.id}"):
            plan_check = plan_checker.check_plan(schedule.payment)
            with dependencies.begin_write() as uow:
                run_schedule(uow, schedule, plan_check)


def check_schedule_funds(dependencies: Dependencies) -> None:
    with dependencies.begin_read() as uow:
        query = select(Schedule.user_id).where(col(Schedule.funds_check_at) <= uow.now)
        user_ids = set(uow.session.exec(query))

    for user_id in user_ids:
        with isolate_failure(f"user_id={user_id}"), dependencies.begin_write() as uow:
            check_funds(uow, user_id)
