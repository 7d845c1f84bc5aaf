from functools import partial

from fastapi import APIRouter

from canji.addresses.schemas import AddressText, CoinSelection
from canji.addresses.service import resolve_destination
from canji.core.events import Topic
from canji.core.schemas import Pin, PositiveAmount
from canji.payments.pipeline import TRANSACTION_OUTPUT, execute_debit, find_previous_response
from canji.payments.request import CurrentDebit
from canji.sends import service
from canji.transactions.schemas import TransactionResponse

router = APIRouter(tags=[Topic.TRANSACTIONS])


class SendRequest(CoinSelection):
    address: AddressText
    amount: PositiveAmount
    pin: Pin


@router.post("/sends")
async def create_send(body: SendRequest, debit: CurrentDebit) -> TransactionResponse:
    if previous_response := await find_previous_response(debit, body, TRANSACTION_OUTPUT):
        return previous_response
    destination = await debit.dependencies.run_read(
        lambda uow: resolve_destination(
            uow, user_id=debit.user.id, asset_code=body.asset_code, text=body.address
        )
    )
    return await execute_debit(
        debit,
        body,
        credential=body.pin,
        write_debit=partial(
            service.create_send,
            asset_code=body.asset_code,
            amount=body.amount,
            destination=destination,
        ),
        output=TRANSACTION_OUTPUT,
        recipient_id=destination.recipient_id,
    )
