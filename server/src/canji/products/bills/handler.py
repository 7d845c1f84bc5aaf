"""The bills rail of the operation dispatcher."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace

from sqlmodel import select

from canji.accounts.users.models import User
from canji.core.money import format_amount
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import Dependencies
from canji.integrations.billers.protocol import (
    BillCategory,
    BillOrder,
    BillResult,
    MeterToken,
    TokenKind,
)
from canji.integrations.provider import ProviderStatus
from canji.money.operations.models import Rail
from canji.money.transactions.counterparties import describe_counterparty
from canji.money.transactions.details import BillDetails, BillToken
from canji.money.transactions.models import Transaction, get_details
from canji.money.transactions.notices import describe_refund
from canji.money.transactions.service import notify_transaction
from canji.products.bills.models import BillPayment

COMPLETION_TITLES = {
    BillCategory.AIRTIME: "Airtime sent",
    BillCategory.DATA: "Data sent",
    BillCategory.ELECTRICITY: "Electricity paid",
    BillCategory.TV: "Subscription paid",
}


@dataclass(frozen=True)
class BillHandler:
    dependencies: Dependencies
    rail = Rail.BILLS

    def submit_operation(self, transaction: Transaction) -> BillResult:
        with self.dependencies.begin_read() as uow:
            payment = _get_payment(uow, transaction)
            payer_phone = uow.session.get_one(User, transaction.user_id).phone
        order = BillOrder(
            reference=transaction.reference,
            created_at=transaction.created_at,
            payer_phone=payer_phone,
            category=payment.category,
            provider_code=payment.provider_code,
            customer_ref=payment.customer_ref,
            meter_type=payment.meter_type,
            plan_code=payment.plan_code,
            amount_ngn=payment.amount_ngn,
        )
        return _normalize_result(transaction, self.dependencies.biller.submit_payment(order))

    def query_operation(self, transaction: Transaction) -> BillResult:
        result = self.dependencies.biller.query_payment(
            transaction.reference, transaction.created_at
        )
        return _normalize_result(transaction, result)

    def record_completion(
        self, uow: UnitOfWork, transaction: Transaction, result: BillResult
    ) -> None:
        payment = _store_tokens(uow, transaction, result)
        details = get_details(transaction, BillDetails)
        amount = format_amount(transaction.amount, transaction.asset_code)
        body = f"You paid {amount} to {describe_counterparty(uow, transaction)}."
        if details.tokens:
            body += " Your token is ready."
        notify_transaction(uow, transaction, title=COMPLETION_TITLES[payment.category], body=body)

    def store_late_result(
        self, uow: UnitOfWork, transaction: Transaction, result: BillResult
    ) -> None:
        _store_tokens(uow, transaction, result)

    def record_reversal(
        self, uow: UnitOfWork, transaction: Transaction, result: BillResult
    ) -> None:
        payee = describe_counterparty(uow, transaction)
        body = f"{payee} couldn’t complete it. {describe_refund(transaction)}"
        notify_transaction(uow, transaction, title="Bill payment reversed", body=body)


def _store_tokens(uow: UnitOfWork, transaction: Transaction, result: BillResult) -> BillPayment:
    tokens = _label_tokens(result.tokens)
    details = get_details(transaction, BillDetails)
    transaction.details = details.model_copy(update={"tokens": tokens, "units": result.units})
    payment = _get_payment(uow, transaction)
    payment.token = ",".join(token.value for token in tokens) or None
    return payment


def _get_payment(uow: UnitOfWork, transaction: Transaction) -> BillPayment:
    query = select(BillPayment).where(BillPayment.transaction_id == transaction.id)
    return uow.session.exec(query).one()


def _normalize_result(transaction: Transaction, result: BillResult) -> BillResult:
    """Reduce each token to its digits, and keep a prepaid purchase pending until it has one."""
    tokens = tuple(
        replace(token, value=digits)
        for token in result.tokens
        if (digits := re.sub(r"[^0-9]", "", token.value.rpartition(":")[2]))
    )
    is_prepaid = get_details(transaction, BillDetails).meter_type == "prepaid"
    has_credit_token = any(token.kind is TokenKind.CREDIT for token in tokens)
    if result.status is ProviderStatus.SUCCEEDED and is_prepaid and not has_credit_token:
        return replace(result, status=ProviderStatus.PENDING)
    return replace(result, tokens=tokens)


def _label_tokens(tokens: Sequence[MeterToken]) -> tuple[BillToken, ...]:
    """Return tokens in the order in which the meter takes them."""
    key_changes = [token.value for token in tokens if token.kind is TokenKind.KEY_CHANGE]
    credit_values = [token.value for token in tokens if token.kind is TokenKind.CREDIT]
    return (
        *(
            BillToken(label=f"Key change token {number}", value=value)
            for number, value in enumerate(key_changes, start=1)
        ),
        *(BillToken(label="Credit token", value=value) for value in credit_values),
    )
