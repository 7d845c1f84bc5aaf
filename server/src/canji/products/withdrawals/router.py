from functools import partial

from fastapi import APIRouter

from canji.accounts.sessions.authentication import CurrentUser
from canji.core.events import Topic
from canji.dependencies import AppDependencies
from canji.money.limits import daily as daily_limits
from canji.money.payments.pipeline import TRANSACTION_OUTPUT, execute_debit
from canji.money.payments.request import CurrentDebit
from canji.money.transactions.schemas import TransactionResponse
from canji.products.withdrawals import service
from canji.products.withdrawals.schemas import DailyLimitResponse, WithdrawalRequest

router = APIRouter(tags=[Topic.TRANSACTIONS])


@router.post("/withdrawals")
async def create_withdrawal(body: WithdrawalRequest, debit: CurrentDebit) -> TransactionResponse:
    write_debit = partial(
        service.create_withdrawal,
        bank_account_id=body.bank_account_id,
        amount=body.amount,
        quote_id=body.quote_id,
        narration=body.narration,
    )
    return await execute_debit(
        debit, body, credential=body.pin, write_debit=write_debit, output=TRANSACTION_OUTPUT
    )


@router.get("/daily-limit", tags=[Topic.PROFILE])
def get_daily_limit(user: CurrentUser, dependencies: AppDependencies) -> DailyLimitResponse:
    with dependencies.begin_read() as uow:
        limit_ngn = daily_limits.get_daily_limit(uow, user)
        return DailyLimitResponse(
            limit_ngn=limit_ngn,
            remaining_ngn=daily_limits.get_remaining_daily_limit(uow, user),
            has_higher_tier=limit_ngn < max(uow.settings.daily_limits_ngn),
            minimum_withdrawal_ngn=service.MIN_WITHDRAWAL_NGN,
        )
