from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from canji.accounts.users.models import User
from canji.accounts.users.ownership import get_row, lock_row
from canji.core.amount_bounds import enforce_minimum
from canji.core.assets import AssetCode
from canji.core.errors import ApiError, ErrorCode
from canji.core.events import Topic
from canji.core.money import format_amount, validate_precision
from canji.core.rows import get_unscoped_row, has_row
from canji.core.unit_of_work import UnitOfWork
from canji.money.assets.service import require_no_shortfall
from canji.money.ledger.models import LedgerAccount
from canji.money.ledger.service import Movement, post_movements
from canji.money.prices.rates import load_price_snapshot
from canji.money.transactions.details import InvestmentDetails
from canji.money.transactions.models import Transaction, TransactionType
from canji.money.transactions.service import notify_transaction, record_completed_transaction
from canji.products.investments.models import Investment, InvestmentPlan, InvestmentStatus
from canji.products.investments.plans import calculate_minimum
from canji.products.loans.service import require_no_overdue_loan


def select_investments(
    user_id: UUID, status: InvestmentStatus | None = None
) -> SelectOfScalar[Investment]:
    query = select(Investment).where(Investment.user_id == user_id)
    return query if status is None else query.where(Investment.status == status)


def has_active_investment(uow: UnitOfWork, user_id: UUID) -> bool:
    return has_row(
        uow, col(Investment.user_id) == user_id, col(Investment.status) == InvestmentStatus.ACTIVE
    )


def create_investment(
    uow: UnitOfWork,
    user: User,
    *,
    plan_id: UUID,
    principal: Decimal,
    currency: AssetCode,
    plan_version: int | None = None,
) -> Investment:
    """Debit principal from the locked user. plan_version is the version that the user reviewed.

    Raises not_found, plan_changed, loan_overdue, validation_failed, below_minimum, prices_stale,
    asset_disabled and insufficient_funds.
    """
    require_no_shortfall(uow, currency)
    plan = get_unscoped_row(uow, InvestmentPlan, plan_id)
    _require_unchanged_plan(plan, plan_version)
    require_no_overdue_loan(uow, user.id)
    principal = validate_precision(principal, currency)
    minimum = calculate_minimum(plan, load_price_snapshot(uow).rates, currency)
    enforce_minimum(principal, minimum, currency)

    investment = Investment(
        user_id=user.id,
        principal=principal,
        currency=currency,
        plan_id=plan.id,
        plan_name=plan.name,
        annual_rate_pct=plan.annual_rate_pct,
        term_days=plan.term_days,
        return_payer=uow.settings.investment_payer,
        risk_statement=uow.settings.investment_risk,
        created_at=uow.now,
        matures_at=uow.now + timedelta(days=plan.term_days),
    )
    interest = investment.calculate_interest(plan.term_days)
    purchase = _record_transaction(uow, investment, TransactionType.INVEST, principal, interest)
    investment.transaction_id = purchase.id
    uow.insert_row(investment)
    notify_transaction(
        uow,
        purchase,
        title=f"You invested {format_amount(principal, currency)}",
        body=f"{plan.name} pays you {format_amount(principal + interest, currency)} when it ends.",
    )
    return investment


def withdraw_investment(uow: UnitOfWork, user: User, *, investment_id: UUID) -> Transaction:
    """Pay out the locked user's investment now. Before maturity that is the principal only.

    Raises not_found, and state_conflict if it was already paid out.
    """
    investment = get_row(uow, Investment, investment_id, user_id=user.id)
    if investment.status is not InvestmentStatus.ACTIVE:
        message = f"investment_id={investment_id} has status={investment.status}"
        raise ApiError(ErrorCode.STATE_CONFLICT, message)
    return _pay_investment(uow, investment)


def pay_matured_investment(uow: UnitOfWork, investment_id: UUID) -> None:
    """Pay out an investment whose term has ended, unless that has already happened."""
    investment = lock_row(uow, Investment, investment_id)
    if investment.status is InvestmentStatus.ACTIVE and investment.matures_at <= uow.now:
        _pay_investment(uow, investment)


def _require_unchanged_plan(plan: InvestmentPlan, plan_version: int | None) -> None:
    if not plan.active or plan_version not in (None, plan.version):
        raise ApiError(
            ErrorCode.PLAN_CHANGED,
            f"plan_id={plan.id} has active={plan.active} and version={plan.version}; "
            f"the request has plan_version={plan_version}",
        )


def _pay_investment(uow: UnitOfWork, investment: Investment) -> Transaction:
    is_mature = investment.matures_at <= uow.now
    investment.status = InvestmentStatus.MATURED if is_mature else InvestmentStatus.WITHDRAWN
    investment.closed_at = uow.now

    currency = investment.currency
    interest = investment.calculate_accrued_interest(uow.now)
    amount = investment.principal + interest
    payout = _record_transaction(uow, investment, TransactionType.INVEST_PAYOUT, amount, interest)
    investment.payout_transaction_id = payout.id
    movement = Movement(currency, interest, LedgerAccount.INTEREST, LedgerAccount.INVESTMENTS)
    post_movements(uow, [movement], user_id=None, transaction_id=payout.id)

    notify_transaction(
        uow,
        payout,
        title="Your investment has paid out" if is_mature else "You withdrew your investment",
        body=f"{format_amount(amount, currency)} from {investment.plan_name} is in your wallet.",
    )
    return payout


def _record_transaction(
    uow: UnitOfWork,
    investment: Investment,
    transaction_type: TransactionType,
    amount: Decimal,
    interest: Decimal,
) -> Transaction:
    transaction = Transaction(
        user_id=investment.user_id,
        type=transaction_type,
        asset_code=investment.currency,
        amount=amount,
        platform_account=LedgerAccount.INVESTMENTS,
        counterparty=investment.plan_name,
        details=InvestmentDetails(
            investment_id=investment.id,
            plan_name=investment.plan_name,
            annual_rate_pct=investment.annual_rate_pct,
            matures_at=investment.matures_at,
            interest=interest,
        ),
    )
    record_completed_transaction(uow, transaction)
    uow.publish_topics(investment.user_id, Topic.INVESTMENTS)
    return transaction
