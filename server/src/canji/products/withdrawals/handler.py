"""Connects withdrawals to the operation dispatcher."""

from dataclasses import dataclass

from canji.core.money import format_amount
from canji.core.unit_of_work import UnitOfWork
from canji.integrations.banks.protocol import BankRail, Payout
from canji.integrations.provider import ProviderResult
from canji.money.operations.models import Rail
from canji.money.transactions.counterparties import describe_counterparty
from canji.money.transactions.details import WithdrawalDetails
from canji.money.transactions.models import Transaction, get_details
from canji.money.transactions.notices import describe_refund
from canji.money.transactions.service import notify_transaction


@dataclass(frozen=True)
class PayoutHandler:
    bank_rail: BankRail
    rail: Rail = Rail.PAYOUTS

    def submit_operation(self, transaction: Transaction) -> ProviderResult:
        details = get_details(transaction, WithdrawalDetails)
        payout = Payout(
            reference=transaction.reference,
            bank_code=details.bank_code,
            account_number=details.account_number,
            account_name=details.account_name,
            amount=transaction.amount,
            narration=details.narration,
        )
        return self.bank_rail.submit_payout(payout)

    def query_operation(self, transaction: Transaction) -> ProviderResult:
        return self.bank_rail.query_payout(transaction.reference)

    def record_completion(
        self, uow: UnitOfWork, transaction: Transaction, result: ProviderResult
    ) -> None:
        details = get_details(transaction, WithdrawalDetails)
        amount = format_amount(transaction.amount, transaction.asset_code)
        payee = describe_counterparty(uow, transaction)
        body = f"{amount} was paid to {payee} at {details.bank_name}."
        notify_transaction(uow, transaction, title="Withdrawal paid", body=body)

    def store_late_result(
        self, uow: UnitOfWork, transaction: Transaction, result: ProviderResult
    ) -> None:
        """A payout has no result but its session id, which the dispatcher stores."""

    def record_reversal(
        self, uow: UnitOfWork, transaction: Transaction, result: ProviderResult
    ) -> None:
        details = get_details(transaction, WithdrawalDetails)
        payee = describe_counterparty(uow, transaction)
        body = f"We couldn’t pay {payee} at {details.bank_name}. {describe_refund(transaction)}"
        notify_transaction(uow, transaction, title="Withdrawal returned", body=body)
