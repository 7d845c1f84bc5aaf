import zlib
from decimal import Decimal
from uuid import UUID, uuid4

from canji.integrations.banks.protocol import (
    Bank,
    DepositChanges,
    IncomingDeposit,
    Payout,
    ResolvedAccount,
    UssdCharge,
    VirtualAccountDetails,
)
from canji.integrations.provider import ProviderBalance, ProviderResult, ProviderStatus
from dev.fakes.balance import FakeBalance
from dev.fakes.bank_directory import BANKS, USSD_PREFIXES, find_holder_name
from dev.fakes.context import FakeContext
from dev.fakes.rail import DEBITED_STATUSES, RailName
from dev.fakes.state_store import Collection

DEPOSIT_PAGE_SIZE = 100


class FakeBankRail:
    def __init__(self, context: FakeContext) -> None:
        self._lookup_rail = context.rails[RailName.BANK_LOOKUP]
        self._payout_rail = context.rails[RailName.PAYOUTS]
        self._funding_rail = context.rails[RailName.FUNDING]
        self._lock = context.store.lock
        self.balance = FakeBalance(context.store, "bank")
        self._payout_rail.status_listeners.append(self._update_balance)
        self.payouts = Collection(context.store, "payouts", Payout)
        self.ussd_charges = Collection(context.store, "ussd_charges", UssdCharge)
        self.deposits = Collection(context.store, "bank_deposits", IncomingDeposit)
        # The change feed: deposit ids, keyed by consecutive sequence numbers from 1.
        self._changes = Collection(context.store, "bank_deposit_changes", str)
        self._change_count = len(self._changes.list_values())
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
        status = self._payout_rail.submit_operation(payout.reference)
        return _build_payout_result(payout.reference, status)

    def query_payout(self, reference: str) -> ProviderResult:
        return _build_payout_result(reference, self._payout_rail.query_operation(reference))

    def assign_virtual_account(self, customer_id: UUID, holder_name: str) -> VirtualAccountDetails:
        self._funding_rail.require_availability()
        return VirtualAccountDetails(
            bank_name="Wema Bank",
            account_number=f"9{_derive_digits(str(customer_id), 9)}",
            account_name=f"Canji / {holder_name}",
        )

    def create_ussd_charge(self, charge: UssdCharge) -> str:
        self._funding_rail.require_availability()
        self.ussd_charges.set_value(charge.reference, charge)
        return f"{USSD_PREFIXES[charge.bank_code]}*000*{_derive_digits(charge.reference, 6)}#"

    def find_deposit(self, deposit_id: str) -> IncomingDeposit | None:
        self._settle_pending_deposits()
        return self.deposits.find_value(deposit_id)

    def list_deposit_changes(self, cursor: str | None) -> DepositChanges:
        self._settle_pending_deposits()
        start = int(cursor or 0)
        end = min(start + DEPOSIT_PAGE_SIZE, self._change_count)
        deposits = [
            deposit
            for sequence_number in range(start + 1, end + 1)
            if (deposit_id := self._changes.find_value(str(sequence_number)))
            and (deposit := self.deposits.find_value(deposit_id))
        ]
        return DepositChanges(deposits=deposits, cursor=str(end))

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
        ussd_reference: str | None = None,
    ) -> IncomingDeposit:
        """Accept money from outside. The funding rail's mode decides an unsettled deposit."""
        deposit_id = uuid4().hex
        deposit = IncomingDeposit(
            id=deposit_id,
            status=ProviderStatus.SUCCEEDED if is_settled else ProviderStatus.PENDING,
            customer_id=customer_id,
            amount=amount,
            ussd_reference=ussd_reference,
            sender_name=sender_name,
            sender_bank_name="GTBank",
            session_id=_derive_session_id(deposit_id),
        )
        self._store_deposit(deposit)
        return deposit

    def _update_balance(
        self, reference: str, previous_status: ProviderStatus, status: ProviderStatus
    ) -> None:
        if payout := self.payouts.find_value(reference):
            sign = (previous_status in DEBITED_STATUSES) - (status in DEBITED_STATUSES)
            self.balance.add_amount(sign * payout.amount)

    def _store_deposit(self, deposit: IncomingDeposit) -> None:
        with self._lock:
            self._funding_rail.set_status(deposit.id, deposit.status)
            self.deposits.set_value(deposit.id, deposit)
            if deposit.status is ProviderStatus.SUCCEEDED:
                self.balance.add_amount(deposit.amount)
            self._changes.set_value(str(self._change_count + 1), deposit.id)
            self._change_count += 1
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


def _build_payout_result(reference: str, status: ProviderStatus) -> ProviderResult:
    has_session = status is not ProviderStatus.NOT_FOUND
    return ProviderResult(status, _derive_session_id(reference) if has_session else None)


def _derive_session_id(seed: str) -> str:
    """Return 30 digits, the form of a NIP session id."""
    return "000017" + "".join(_derive_digits(f"{index}{seed}", 8) for index in range(3))


def _derive_digits(seed: str, digit_count: int) -> str:
    return f"{zlib.crc32(seed.encode()):010}"[-digit_count:]
