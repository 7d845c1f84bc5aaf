from functools import partial
from uuid import UUID

from fastapi import APIRouter
from fastapi.concurrency import run_in_threadpool

from canji.accounts.sessions.authentication import CurrentUser
from canji.core.errors import ApiError, ErrorCode
from canji.core.events import Topic
from canji.dependencies import AppDependencies
from canji.integrations.banks.protocol import ResolvedAccount
from canji.money.limits import daily as daily_limits
from canji.money.payments.pipeline import TRANSACTION_OUTPUT, execute_debit, find_previous_response
from canji.money.payments.request import CurrentDebit, DebitRequest
from canji.money.transactions.schemas import TransactionResponse
from canji.products.bank_accounts.service import resolve_bank_account
from canji.products.withdrawals import service
from canji.products.withdrawals.schemas import (
    DailyLimitResponse,
    UnsavedBankAccount,
    WithdrawalRequest,
)

router = APIRouter(tags=[Topic.TRANSACTIONS])


@router.post("/withdrawals")
async def create_withdrawal(body: WithdrawalRequest, debit: CurrentDebit) -> TransactionResponse:
    destination = body.get_destination()
    if isinstance(destination, UUID):
        pay_account = partial(service.create_withdrawal, bank_account_id=destination)
    elif previous_response := await find_previous_response(debit, body, TRANSACTION_OUTPUT):
        return previous_response
    else:
        account = await run_in_threadpool(_resolve_unsaved_account, debit, destination)
        pay_account = partial(service.pay_bank_account, account=account)
    write_debit = partial(
        pay_account, amount=body.amount, quote_id=body.quote_id, narration=body.narration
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


def _resolve_unsaved_account(debit: DebitRequest, request: UnsavedBankAccount) -> ResolvedAccount:
    account = resolve_bank_account(
        debit.dependencies,
        user_id=debit.user.id,
        bank_code=request.bank_code,
        account_number=request.account_number,
    )
    if account.account_name != request.account_name:
        message = "accountName is not the current holder of accountNumber"
        raise ApiError(ErrorCode.BANK_ACCOUNT_NOT_FOUND, message, field="accountName")
    return account
