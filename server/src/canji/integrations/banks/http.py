from dataclasses import dataclass
from urllib.parse import urlencode
from uuid import UUID

from canji.core.schemas import ApiModel
from canji.integrations.banks.protocol import (
    Bank,
    DepositChanges,
    IncomingDeposit,
    Payout,
    ResolvedAccount,
    UssdCharge,
    VirtualAccountDetails,
)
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


class VirtualAccountRequest(ApiModel):
    holder_name: str


class UssdChargeReply(ApiModel):
    dial_string: str


class DepositReply(ApiModel):
    deposit: IncomingDeposit | None


@dataclass(frozen=True)
class HttpBankRail:
    client: GatewayClient

    def list_banks(self) -> list[Bank]:
        return self.client.send_request("GET", "/banks", reply_type=BanksReply).banks

    def resolve_account(self, bank_code: str, account_number: str) -> ResolvedAccount | None:
        body = AccountLookupRequest(bank_code=bank_code, account_number=account_number)
        return self.client.send_request(
            "POST", "/account-lookups", body=body, reply_type=AccountLookupReply
        ).account

    def submit_payout(self, payout: Payout) -> ProviderResult:
        reply = self.client.send_request("POST", "/payouts", body=payout, reply_type=PayoutReply)
        return ProviderResult(reply.status, reply.session_id)

    def query_payout(self, reference: str) -> ProviderResult:
        reply = self.client.send_request("GET", f"/payouts/{reference}", reply_type=PayoutReply)
        return ProviderResult(reply.status, reply.session_id)

    def assign_virtual_account(self, customer_id: UUID, holder_name: str) -> VirtualAccountDetails:
        return self.client.send_request(
            "PUT",
            f"/virtual-accounts/{customer_id}",
            body=VirtualAccountRequest(holder_name=holder_name),
            reply_type=VirtualAccountDetails,
        )

    def create_ussd_charge(self, charge: UssdCharge) -> str:
        return self.client.send_request(
            "POST", "/ussd-charges", body=charge, reply_type=UssdChargeReply
        ).dial_string

    def find_deposit(self, deposit_id: str) -> IncomingDeposit | None:
        path = f"/deposits/{deposit_id}"
        return self.client.send_request("GET", path, reply_type=DepositReply).deposit

    def list_deposit_changes(self, cursor: str | None) -> DepositChanges:
        path = "/deposits" if cursor is None else f"/deposits?{urlencode({'cursor': cursor})}"
        return self.client.send_request("GET", path, reply_type=DepositChanges)

    def fetch_balance(self) -> ProviderBalance:
        reply = self.client.send_request("GET", "/bank-balance", reply_type=BalanceReply)
        return ProviderBalance(reply.amount, reply.as_of)
