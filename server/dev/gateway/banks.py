from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from canji.integrations.banks.http import (
    AccountLookupReply,
    AccountLookupRequest,
    BanksReply,
    DepositPageReply,
    DepositReply,
    PayoutReply,
    UssdChargeReply,
)
from canji.integrations.banks.protocol import (
    AccountHolder,
    Payout,
    UssdCharge,
    VirtualAccountResult,
)
from canji.integrations.gateway_client import BalanceReply
from dev.environment import AppEnvironment

router = APIRouter()


@router.get("/banks")
def list_banks(environment: AppEnvironment) -> BanksReply:
    return BanksReply(banks=environment.bank_rail.list_banks())


@router.post("/account-lookups")
def resolve_account(body: AccountLookupRequest, environment: AppEnvironment) -> AccountLookupReply:
    account = environment.bank_rail.resolve_account(body.bank_code, body.account_number)
    return AccountLookupReply(account=account)


@router.post("/payouts")
def submit_payout(payout: Payout, environment: AppEnvironment) -> PayoutReply:
    result = environment.bank_rail.submit_payout(payout)
    return PayoutReply(
        status=result.status, session_id=result.external_ref, fee=result.provider_fee
    )


@router.get("/payouts/{reference}")
def query_payout(reference: str, environment: AppEnvironment) -> PayoutReply:
    result = environment.bank_rail.query_payout(reference)
    return PayoutReply(
        status=result.status, session_id=result.external_ref, fee=result.provider_fee
    )


@router.put("/virtual-accounts/{customer_id}")
def assign_virtual_account(
    customer_id: UUID, holder: AccountHolder, environment: AppEnvironment
) -> VirtualAccountResult:
    return environment.bank_rail.assign_virtual_account(customer_id, holder)


@router.post("/ussd-charges")
def create_ussd_charge(charge: UssdCharge, environment: AppEnvironment) -> UssdChargeReply:
    return UssdChargeReply(dial_string=environment.bank_rail.create_ussd_charge(charge))


@router.get("/deposits")
def list_deposits(
    environment: AppEnvironment,
    start: Annotated[datetime, Query(alias="from")],
    end: Annotated[datetime, Query(alias="to")],
    page_token: Annotated[str | None, Query(alias="pageToken")] = None,
) -> DepositPageReply:
    page = environment.bank_rail.list_deposits(start, end, page_token)
    return DepositPageReply(
        deposits=[deposit.model_dump(mode="json", by_alias=True) for deposit in page.deposits],
        next_page_token=page.next_page_token,
    )


@router.get("/deposits/{deposit_id}")
def find_deposit(deposit_id: str, environment: AppEnvironment) -> DepositReply:
    return DepositReply(deposit=environment.bank_rail.find_deposit(deposit_id))


@router.get("/bank-balance")
def fetch_bank_balance(environment: AppEnvironment) -> BalanceReply:
    return BalanceReply.model_validate(environment.bank_rail.fetch_balance())
