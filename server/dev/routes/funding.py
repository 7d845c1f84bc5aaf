from decimal import Decimal
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter
from pydantic import Field

from canji.core.assets import AssetCode
from canji.core.errors import ApiError, ErrorCode
from canji.core.money import validate_precision
from canji.core.schemas import ApiModel, Label, OptionalNote, PositiveAmount
from canji.integrations.banks.protocol import IncomingDeposit
from canji.products.funding.deposits import record_deposit
from dev.deposits import deliver_bank_deposit
from dev.environment import AppEnvironment
from dev.fakes.bank_directory import BANKS, GTBANK_CODE
from dev.fakes.banks import AccountPolicy

router = APIRouter()

NairaFee = Annotated[Decimal, Field(decimal_places=2)]


class BankTransferRequest(ApiModel):
    user_id: UUID
    amount: PositiveAmount
    sender_name: Label
    sender_bank_code: str = GTBANK_CODE
    sender_account_number: str | None = None
    narration: OptionalNote = None
    is_settled: bool = False


class UnknownCustomerTransfer(ApiModel):
    amount: PositiveAmount
    sender_name: Label


class UssdPayment(ApiModel):
    # amount defaults to the requested amount.
    amount: PositiveAmount | None = None


class ProviderFees(ApiModel):
    deposit_fee: Annotated[NairaFee, Field(ge=0)]
    payout_fee: NairaFee
    # bill_fee is negative for a commission.
    bill_fee: NairaFee


@router.put("/provider-fees")
def update_provider_fees(body: ProviderFees, environment: AppEnvironment) -> None:
    """Set the Naira that the fake bank and biller charge the platform for each new payment."""
    environment.bank_rail.deposit_fees.set_current_fee(body.deposit_fee)
    environment.bank_rail.payout_fees.set_current_fee(body.payout_fee)
    environment.biller.fees.set_current_fee(body.bill_fee)


@router.put("/virtual-accounts/{user_id}")
def update_account_policy(user_id: UUID, body: AccountPolicy, environment: AppEnvironment) -> None:
    """Set how the fake bank answers for a customer who has no virtual account yet."""
    environment.bank_rail.account_policies.set_value(str(user_id), body)


@router.post("/bank-transfers")
def create_bank_transfer(body: BankTransferRequest, environment: AppEnvironment) -> IncomingDeposit:
    """Announce a transfer. The funding rail's mode decides an unsettled one at the next poll."""
    if body.sender_bank_code not in BANKS:
        raise ApiError(ErrorCode.NOT_FOUND, f"sender_bank_code={body.sender_bank_code} is unknown")
    deposit = environment.bank_rail.receive_deposit(
        body.user_id,
        validate_precision(body.amount, AssetCode.NGN),
        is_settled=body.is_settled,
        sender_name=body.sender_name,
        sender_bank_code=body.sender_bank_code,
        sender_account_number=body.sender_account_number,
        narration=body.narration,
    )
    return deliver_bank_deposit(environment, deposit)


@router.post("/bank-transfers/unknown-customer")
def create_unknown_customer_transfer(
    body: UnknownCustomerTransfer, environment: AppEnvironment
) -> IncomingDeposit:
    """Record a settled transfer for a customer who does not exist. It goes to suspense."""
    amount = validate_precision(body.amount, AssetCode.NGN)
    deposit = environment.bank_rail.receive_deposit(uuid4(), amount, sender_name=body.sender_name)
    with environment.dependencies.begin_write() as uow:
        record_deposit(uow, deposit)
    return deposit


@router.post("/ussd-requests/{reference}/pay")
def pay_ussd_request(
    reference: str, body: UssdPayment, environment: AppEnvironment
) -> IncomingDeposit:
    charge = environment.bank_rail.ussd_charges.find_value(reference)
    if charge is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"reference={reference} is not a USSD request")
    amount = validate_precision(body.amount or charge.amount, AssetCode.NGN)
    deposit = environment.bank_rail.receive_deposit(
        charge.customer_id, amount, ussd_reference=reference
    )
    return deliver_bank_deposit(environment, deposit)
