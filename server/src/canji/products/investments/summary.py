from canji.accounts.users.models import UserSnapshot
from canji.core.assets import BaseCurrency
from canji.core.money import ZERO, round_down
from canji.core.unit_of_work import UnitOfWork
from canji.money.prices.rates import load_price_snapshot
from canji.products.investments.models import InvestmentStatus
from canji.products.investments.schemas import InvestmentSummaryResponse
from canji.products.investments.service import select_investments


def summarize_investments(uow: UnitOfWork, user: UserSnapshot) -> InvestmentSummaryResponse:
    """Total the user's active investments. Raises prices_stale for a missing price."""
    investments = uow.session.exec(select_investments(user.id, InvestmentStatus.ACTIVE)).all()
    currencies = {BaseCurrency(investment.currency) for investment in investments}
    currency = currencies.pop() if len(currencies) == 1 else user.base_currency
    rates = load_price_snapshot(uow).rates

    total_principal = total_interest = ZERO
    for investment in investments:
        interest = investment.calculate_accrued_interest(uow.now)
        total_principal += rates.convert_amount(investment.principal, investment.currency, currency)
        total_interest += rates.convert_amount(interest, investment.currency, currency)

    return InvestmentSummaryResponse(
        active_count=len(investments),
        currency=currency,
        accrued_interest=round_down(total_interest, currency),
        accrued_value=round_down(total_principal + total_interest, currency),
    )
