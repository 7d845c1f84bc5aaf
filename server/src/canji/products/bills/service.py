from dataclasses import asdict
from uuid import UUID

from sqlmodel import col, select

from canji.accounts.users.models import User
from canji.core.assets import AssetCode
from canji.core.unit_of_work import UnitOfWork
from canji.money.ledger.models import LedgerAccount
from canji.money.nicknames.counterparty_ids import derive_bill_account_id
from canji.money.nicknames.service import load_nicknames
from canji.money.operations.models import Rail
from canji.money.operations.service import start_operation
from canji.money.transactions.details import BillDetails
from canji.money.transactions.models import (
    Transaction,
    TransactionStatus,
    TransactionType,
    get_details,
)
from canji.products.bills.lookups import ValidatedBill
from canji.products.bills.models import BillPayment
from canji.products.bills.schemas import RecentBillResponse

# This many of a user's latest payments are searched for distinct bills.
RECENT_PAYMENT_COUNT = 100


def create_bill_payment(uow: UnitOfWork, user: User, *, bill: ValidatedBill) -> Transaction:
    """Lock the amount of bill and queue it for the biller. Raises insufficient_funds."""
    account = bill.account
    transaction = Transaction(
        user_id=user.id,
        type=TransactionType.BILL,
        asset_code=AssetCode.NGN,
        amount=bill.amount_ngn,
        platform_account=LedgerAccount.BILLER_SETTLEMENT,
        counterparty=bill.provider_name,
        counterparty_id=derive_bill_account_id(user.id, account.category, account.customer_ref),
        details=BillDetails(
            category=account.category.value,
            provider_name=bill.provider_name,
            customer_ref=account.customer_ref,
            customer_name=bill.customer_name,
            meter_type=account.meter_type.value if account.meter_type else None,
            plan_name=bill.plan.name if bill.plan else None,
        ),
    )
    start_operation(uow, user, transaction, Rail.BILLS)
    uow.session.add(
        BillPayment(
            **asdict(account),
            user_id=user.id,
            transaction_id=transaction.id,
            customer_name=bill.customer_name,
            plan_code=bill.plan.code if bill.plan else None,
            amount_ngn=bill.amount_ngn,
            created_at=uow.now,
        )
    )
    return transaction


def list_recent_bills(uow: UnitOfWork, user_id: UUID) -> list[RecentBillResponse]:
    """Return the last completed payment to each account, newest first."""
    nicknames = load_nicknames(uow, user_id)
    rows = uow.session.exec(
        select(BillPayment, Transaction)
        .join(Transaction)
        .where(BillPayment.user_id == user_id)
        .order_by(col(BillPayment.created_at).desc(), col(BillPayment.id).desc())
        .limit(RECENT_PAYMENT_COUNT)
    )
    bills: dict[tuple[str, str, str], RecentBillResponse] = {}
    for payment, transaction in rows:
        key = payment.category, payment.provider_code, payment.customer_ref
        if transaction.status is TransactionStatus.COMPLETED and key not in bills:
            details = get_details(transaction, BillDetails)
            bills[key] = RecentBillResponse(
                **payment.model_dump(),
                provider_name=details.provider_name,
                plan_name=details.plan_name,
                nickname=nicknames.get(transaction.counterparty_id),
            )
    return list(bills.values())
