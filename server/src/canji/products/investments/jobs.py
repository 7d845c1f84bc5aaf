from sqlmodel import select

from canji.core.failure_isolation import isolate_failure
from canji.dependencies import Dependencies
from canji.products.investments.models import Investment, InvestmentStatus
from canji.products.investments.service import pay_matured_investment


def pay_matured_investments(dependencies: Dependencies) -> None:
    with dependencies.begin_read() as uow:
        investment_ids = uow.session.exec(
            select(Investment.id).where(
                Investment.status == InvestmentStatus.ACTIVE, Investment.matures_at <= uow.now
            )
        ).all()

    for investment_id in investment_ids:
        with isolate_failure(f"investment_id={investment_id}"), dependencies.begin_write() as uow:
            pay_matured_investment(uow, investment_id)
