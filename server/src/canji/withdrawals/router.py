from functools import partial
from uuid import UUID

from fastapi import APIRouter

from canji.core.events import Topic
from canji.core.schemas import ApiModel, Pin, PositiveAmount
from canji.payments.pipeline import TRANSACTION_OUTPUT, execute_debit
from canji.payments.request import CurrentDebit
from canji.transactions.schemas import TransactionResponse
from canji.withdrawals import service

router = APIRouter(tags=[Topic.TRANSACTIONS])


class WithdrawalRequest(ApiModel):
    bank_account_id: UUID
    amount: PositiveAmount
    pin: Pin
    quote_id: UUID | None = None


@router.post("/withdrawals")
async def create_withdrawal(body: WithdrawalRequest, debit: CurrentDebit) -> TransactionResponse:
    write_debit = partial(
        service.create_withdrawal,
        bank_account_id=body.bank_account_id,
        amount=body.amount,
        quote_id=body.quote_id,
    )
    return await execute_debit(
        debit, body, credential=body.pin, write_debit=write_debit, output=TRANSACTION_OUTPUT
    )
