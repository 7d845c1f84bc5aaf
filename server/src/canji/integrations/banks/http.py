from dataclasses import dataclass, field
from datetime import datetime
from urllib.parse import quote, urlencode
from uuid import UUID

from pydantic import JsonValue, ValidationError

from canji.core.schemas import ApiModel, DecimalString
from canji.integrations.banks.protocol import (
    AccountHolder,
    Bank,
    DepositId,
    DepositPage,
    IncomingDeposit,
    Payout,
    ResolvedAccount,
    UssdCharge,
    VirtualAccountResult,
)
from canji.integrations.catalogue_cache import CatalogueCache
from canji.integrations.gateway_client import BalanceReply, GatewayClient
from canji.integrations.provider import ProviderBalance, ProviderResult, ProviderStatus


class BanksReply(ApiModel):
    banks: list[Bank]


class AccountLookupRequest(ApiModel):
    bank_code: str
    account_number: str


class AccountLookupReply(ApiModel):
    account: ResolvedAccount | None


class PayoutReply(ApiModel):
    status: ProviderStatus
    session_id: str | None = None
    fee: DecimalString | None = None


class UssdChargeReply(ApiModel):
    dial_string: str


class DepositReply(ApiModel):
    deposit: IncomingDeposit | None


class DepositPageReply(ApiModel):
    # Each entry is validated on its own, so that one invalid deposit does not fail the page.
    deposits: list[JsonValue]
    next_page_token: str | None = None


class IdentifiedEntry(ApiModel):
    id: DepositId


@dataclass(frozen=True)
class HttpBankRail:
    client: GatewayClient
    # Payouts have their own concurrency limit, so that hung lookups cannot use it up.
    payout_client: GatewayClient
    cache: CatalogueCache[Bank] = field(default_factory=CatalogueCache)

    def list_banks(self) -> list[Bank]:
        return self.cache.list_items(
            "banks", lambda: self.client.send_request("GET", "/banks", reply_type=BanksReply).banks
        )

    def resolve_account(self, bank_code: str, account_number: str) -> ResolvedAccount | None:
        body = AccountLookupRequest(bank_code=bank_code, account_number=account_number)
        return self.client.send_request(
            "POST", "/account-lookups", body=body, reply_type=AccountLookupReply
        ).account

    def submit_payout(self, payout: Payout) -> ProviderResult:
        reply = self.payout_client.send_request(
            "POST", "/payouts", body=payout, reply_type=PayoutReply
        )
        return ProviderResult(reply.status, reply.session_id, provider_fee=reply.fee)

    def query_payout(self, reference: str) -> ProviderResult:
        reply = self.payout_client.send_request(
            "GET", f"/payouts/{reference}", reply_type=PayoutReply
        )
        return ProviderResult(reply.status, reply.session_id, provider_fee=reply.fee)

    def assign_virtual_account(
        self, customer_id: UUID, holder: AccountHolder
    ) -> VirtualAccountResult:
        return self.client.send_request(
            "PUT", f"/virtual-accounts/{customer_id}", body=holder, reply_type=VirtualAccountResult
        )

    def create_ussd_charge(self, charge: UssdCharge) -> str:
        return self.client.send_request(
            "POST", "/ussd-charges", body=charge, reply_type=UssdChargeReply
        ).dial_string

    def find_deposit(self, deposit_id: str) -> IncomingDeposit | None:
        path = f"/deposits/{quote(deposit_id)}"
        return self.client.send_request("GET", path, reply_type=DepositReply).deposit

    def list_deposits(self, start: datetime, end: datetime, page_token: str | None) -> DepositPage:
        query = {"from": start.isoformat(), "to": end.isoformat()}
        if page_token is not None:
            query["pageToken"] = page_token
        path = f"/deposits?{urlencode(query)}"
        reply = self.client.send_request("GET", path, reply_type=DepositPageReply)
        deposits, invalid_ids = [], []
        for entry in reply.deposits:
            try:
                deposits.append(IncomingDeposit.model_validate(entry))
            except ValidationError:
                invalid_ids.append(_find_entry_id(entry))
        return DepositPage(deposits, reply.next_page_token, invalid_ids)

    def fetch_balance(self) -> ProviderBalance:
        reply = self.client.send_request("GET", "/bank-balance", reply_type=BalanceReply)
        return ProviderBalance(reply.amount, reply.as_of)


def _find_entry_id(entry: JsonValue) -> str | None:
    try:
        return IdentifiedEntry.model_validate(entry).id
    except ValidationError:
        return None
