"""Compares the customers' transaction lists with the fakes' records and the platform accounts."""

from collections import Counter, defaultdict
from decimal import Decimal

from canji.automation.instructions.models import EventType, InstructionEvent
from canji.back_office.reconciliation.service import sum_ledger_entries
from canji.integrations.chains.protocol import DepositState
from canji.integrations.provider import ProviderStatus
from canji.money.ledger.models import LedgerAccount
from canji.money.suspense.models import SuspenseItem, SuspenseStatus
from canji.products.investments.models import Investment, InvestmentStatus
from canji.products.loans.models import Loan
from dev.fakes.rail import RailName
from tests.properties.wallet import drop_zeros

RAIL_NAME_BY_KIND = {
    "withdrawal": RailName.PAYOUTS,
    "bill": RailName.BILLS,
    "chain": RailName.CHAINS,
}
PREDICTED_ACCOUNTS = (
    LedgerAccount.FEE_REVENUE,
    LedgerAccount.INVESTMENTS,
    LedgerAccount.LOANS,
    LedgerAccount.SUSPENSE,
    LedgerAccount.TRANSFER_CLEARING,
)


def assert_paid_operations_are_completed(machine):
    paid_operations = {
        (kind, operation.reference)
        for kind, rail_name in RAIL_NAME_BY_KIND.items()
        for operation in machine.environment.rails[rail_name].list_operations()
        if operation.status is ProviderStatus.SUCCEEDED
    }
    completed_operations = {
        (debit["details"]["kind"], debit["reference"])
        for debit in machine.list_transactions(isCredit=False, status="completed")
        if debit["details"]["kind"] in RAIL_NAME_BY_KIND
    }
    suspense_ids = {str(item.transaction_id) for item in machine.list_rows(SuspenseItem)}
    late_operations = {
        ("withdrawal", withdrawal["reference"])
        for withdrawal in machine.list_transactions(type="withdraw", status="reversed")
        if withdrawal["id"] in suspense_ids
    }
    assert paid_operations == completed_operations | late_operations


def assert_providers_received_debited_amounts(machine):
    payouts = machine.environment.bank_rail.payouts.list_values()
    orders = machine.environment.biller.orders.list_values()
    debits = {(item["reference"], Decimal(item["amount"])) for item in machine.list_transactions()}
    assert {(payout.reference, payout.amount) for payout in payouts} <= debits
    assert {(order.reference, order.amount_ngn) for order in orders} <= debits


def assert_occurrences_are_paid_once(machine):
    events = machine.list_rows(InstructionEvent, InstructionEvent.type == EventType.EXECUTED)
    occurrences = {(event.instruction_id, event.run_date, event.deposit_id) for event in events}
    assert len(occurrences) == len({event.transaction_id for event in events}) == len(events)


def count_settled_deposits(machine):
    """Count the final deposits at the fake bank and chains, by external reference and amount."""
    bank_rail, chain_gateway = machine.environment.bank_rail, machine.environment.chain_gateway
    return Counter(
        (deposit.session_id, deposit.amount)
        for deposit in bank_rail.deposits.list_values()
        if deposit.status is ProviderStatus.SUCCEEDED
    ) + Counter(
        (deposit.transaction_hash, deposit.amount)
        for deposit in chain_gateway.deposits.list_values()
        if deposit.state is DepositState.FINAL
    )


def count_credited_deposits(machine):
    return Counter(
        (credit["externalRef"], Decimal(credit["amount"]))
        for credit in machine.list_transactions(isCredit=True, status="completed")
        if credit["details"]["kind"] in ("funding", "chain")
    )


def assert_platform_accounts_match_records(machine):
    expected_totals = defaultdict(Decimal)
    for asset_code, account, amount in _list_expected_amounts(machine):
        expected_totals[asset_code, account] += amount
    with machine.environment.dependencies.begin_snapshot() as uow:
        totals = sum_ledger_entries(uow)
    actual_totals = {key: total for key, total in totals.items() if key[1] in PREDICTED_ACCOUNTS}
    assert drop_zeros(actual_totals) == drop_zeros(expected_totals)


def _list_expected_amounts(machine):
    for loan in machine.list_rows(Loan):
        yield "NGN", LedgerAccount.LOANS, -loan.outstanding
    for investment in machine.list_rows(Investment, Investment.status == InvestmentStatus.ACTIVE):
        yield investment.currency, LedgerAccount.INVESTMENTS, investment.principal
    for item in machine.list_rows(SuspenseItem, SuspenseItem.status == SuspenseStatus.OPEN):
        yield item.asset_code, LedgerAccount.SUSPENSE, item.amount
    for transaction in machine.list_transactions():
        yield transaction["toAssetCode"], LedgerAccount.FEE_REVENUE, Decimal(transaction["fee"])
