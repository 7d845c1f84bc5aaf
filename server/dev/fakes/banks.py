import zlib
from datetime import datetime
from decimal import Decimal
from uuid import UUID, uuid4

from canji.core.schemas import ApiModel
from canji.integrations.banks.protocol import (
    AccountHolder,
    Bank,
    DepositPage,
    IncomingDeposit,
    Payout,
    ResolvedAccount,
    UssdCharge,
    VirtualAccountDetails,
    VirtualAccountResult,
    VirtualAccountStatus,
)
from canji.integrations.provider import ProviderBalance, ProviderResult, ProviderStatus
from dev.fakes.balance import FakeBalance
from dev.fakes.bank_directory import BANKS, GTBANK_CODE, USSD_PREFIXES, find_holder_name
from dev.fakes.context import FakeContext
from dev.fakes.fees import FakeFees
from dev.fakes.rail import DEBITED_STATUSES, RailName
from dev.fakes.state_store import Collection

DEPOSIT_PAGE_SIZE = 100


class AccountPolicy(ApiModel):
    """How the fake answers one customer's requests for a virtual account."""

    requires_identity: bool = False
    is_pending: bool = False


class StoredUssdCharge(ApiModel):
    reference: str
    customer_id: UUID
    amount: Decimal
    email: str | None = None


class FakeBankRail:
    def __init__(self, context: FakeContext) -> None:
        self._lookup_rail = context.rails[RailName.BANK_LOOKUP]
        self._payout_rail = context.rails[RailName.PAYOUTS]
        self._funding_rail = context.rails[RailName.FUNDING]
        self._lock = context.store.lock
        self.balance = FakeBalance(context.store, "bank")
        self._payout_rail.status_listeners.append(self._update_balance)
        self.payouts = Collection(context.store, "payouts", Payout)
        self.ussd_charges = Collection(context.store, "ussd_charges", StoredUssdCharge)
        self.deposits = Collection(context.store, "bank_deposits", IncomingDeposit)
        self.deposit_fees = FakeFees(context.store, "deposit")
        self.payout_fees = FakeFees(context.store, "payout")
        # By customer id, holders keeps the policy and the last request, with the identity of any
        # earlier one.
        self.holders = Collection(context.store, "account_holders", AccountHolder)
        self.account_policies = Collection(context.store, "account_policies", AccountPolicy)
        self._clock = context.clock
        self._creation_times = Collection(context.store, "bank_deposit_times", tuple[str, datetime])
        self._pending_deposit_ids = {
            deposit.id
            for deposit in self.deposits.list_values()
            if deposit.status is ProviderStatus.PENDING
        }

    def list_banks(self) -> list[Bank]:
        return list(BANKS.values())

    def resolve_account(self, bank_code: str, account_number: str) -> ResolvedAccount | None:
        self._lookup_rail.require_availability()
        holder_name = find_holder_name(account_number)
        if bank_code not in BANKS or holder_name is None:
            return None
        return ResolvedAccount(
            bank_code=bank_code,
            bank_name=BANKS[bank_code].short_name,
            account_number=account_number,
            account_name=holder_name,
        )

    def submit_payout(self, payout: Payout) -> ProviderResult:
        self.payouts.set_value(payout.reference, payout)
        self.payout_fees.assign_fee(payout.reference)
        status = self._payout_rail.submit_operation(payout.reference)
        return self._build_payout_result(payout.reference, status)

    def query_payout(self, reference: str) -> ProviderResult:
        return self._build_payout_result(reference, self._payout_rail.query_operation(reference))

    def assign_virtual_account(
        self, customer_id: UUID, holder: AccountHolder
    ) -> VirtualAccountResult:
        self._funding_rail.require_availability()
        key = str(customer_id)
        with self._lock:
            if holder.identity is None and (previous_holder := self.holders.find_value(key)):
                holder = holder.model_copy(update={"identity": previous_holder.identity})
            self.holders.set_value(key, holder)

        policy = self.account_policies.find_value(key) or AccountPolicy()
        if policy.requires_identity and holder.identity is None:
            return VirtualAccountResult(status=VirtualAccountStatus.IDENTITY_REQUIRED)
        if policy.is_pending:
            return VirtualAccountResult(status=VirtualAccountStatus.PENDING)
        account = VirtualAccountDetails(
            bank_name="Wema Bank",
            account_number=f"9{_derive_digits(key, 9)}",
            account_name=f"Canji / {holder.holder_name}",
        )
        return VirtualAccountResult(status=VirtualAccountStatus.ACTIVE, account=account)

    def create_ussd_charge(self, charge: UssdCharge) -> str:
        self._funding_rail.require_availability()
        self.ussd_charges.set_value(charge.reference, StoredUssdCharge.model_validate(charge))
        return f"{USSD_PREFIXES[charge.bank_code]}*000*{_derive_digits(charge.reference, 6)}#"

    def find_deposit(self, deposit_id: str) -> IncomingDeposit | None:
        self._settle_pending_deposits()
        return self.deposits.find_value(deposit_id)

    def list_deposits(self, start: datetime, end: datetime, page_token: str | None) -> DepositPage:
        self._settle_pending_deposits()
        ids = [key for key, time in self._creation_times.list_values() if start <= time <= end]
        offset = int(page_token or 0)
        next_offset = offset + DEPOSIT_PAGE_SIZE
        deposits = filter(None, map(self.deposits.find_value, ids[offset:next_offset]))
        return DepositPage(list(deposits), str(next_offset) if next_offset < len(ids) else None)

    def fetch_balance(self) -> ProviderBalance:
        self._payout_rail.require_reply()
        self._funding_rail.require_reply()
        return ProviderBalance(self.balance.get_amount())

    def receive_deposit(
        self,
        customer_id: UUID,
        amount: Decimal,
        *,
        is_settled: bool = True,
        sender_name: str = "Adaeze Okafor",
        sender_bank_code: str = GTBANK_CODE,
        sender_account_number: str | None = None,
        narration: str | None = None,
        ussd_reference: str | None = None,
    ) -> IncomingDeposit:
        """Accept money from outside. The funding rail's mode decides an unsettled deposit."""
        deposit_id = f"DEP|{uuid4().hex}"
        deposit = IncomingDeposit(
            id=deposit_id,
            status=ProviderStatus.SUCCEEDED if is_settled else ProviderStatus.PENDING,
            customer_id=customer_id,
            amount=amount,
            fee=min(self.deposit_fees.get_current_fee(), amount),
            ussd_reference=ussd_reference,
            sender_name=sender_name,
            sender_bank_name=BANKS[sender_bank_code].short_name,
            sender_bank_code=sender_bank_code,
            sender_account_number=sender_account_number or _derive_digits(sender_name, 10),
            narration=narration,
            session_id=_derive_session_id(deposit_id),
        )
        self._store_deposit(deposit)
        self._creation_times.set_value(deposit_id, (deposit_id, self._clock.get_time()))
        return deposit

    def _build_payout_result(self, reference: str, status: ProviderStatus) -> ProviderResult:
        if status is ProviderStatus.NOT_FOUND:
            return ProviderResult(status)
        fee = self.payout_fees.get_fee(reference) if status in DEBITED_STATUSES else None
        return ProviderResult(status, _derive_session_id(reference), provider_fee=fee)

    def _update_balance(
        self, reference: str, previous_status: ProviderStatus, status: ProviderStatus
    ) -> None:
        if payout := self.payouts.find_value(reference):
            sign = (previous_status in DEBITED_STATUSES) - (status in DEBITED_STATUSES)
            self.balance.add_amount(sign * (payout.amount + self.payout_fees.get_fee(reference)))

    def _store_deposit(self, deposit: IncomingDeposit) -> None:
        with self._lock:
            self._funding_rail.set_status(deposit.id, deposit.status)
            self.deposits.set_value(deposit.id, deposit)
            if deposit.status is ProviderStatus.SUCCEEDED:
                self.balance.add_amount(deposit.amount - deposit.fee)
            if deposit.status is ProviderStatus.PENDING:
                self._pending_deposit_ids.add(deposit.id)
            else:
                self._pending_deposit_ids.discard(deposit.id)

    def _settle_pending_deposits(self) -> None:
        with self._lock:
            for deposit_id in list(self._pending_deposit_ids):
                deposit = self.deposits.find_value(deposit_id)
                status = self._funding_rail.query_operation(deposit_id)
                if deposit is not None and status is not deposit.status:
                    self._store_deposit(deposit.model_copy(update={"status": status}))


def _derive_session_id(seed: str) -> str:
    """Return 30 digits, the form of a NIP session id."""
    return "000017" + "".join(_derive_digits(f"{index}{seed}", 8) for index in range(3))


def _derive_digits(seed: str, digit_count: int) -> str:
    return f"{zlib.crc32(seed.encode()):010}"[-digit_count:]
