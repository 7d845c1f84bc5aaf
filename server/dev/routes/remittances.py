from decimal import Decimal
from uuid import UUID

from fastapi import APIRouter

from canji.core.assets import AssetCode
from canji.ledger.models import LedgerAccount
from canji.transactions.details import RemittanceDetails
from canji.transactions.models import Transaction, TransactionType
from canji.transactions.service import record_completed_transaction
from canji.users.service import lock_user
from dev.environment import DevEnvironment

router = APIRouter()


def simulate_dollar_deposit(environment: DevEnvironment, user_id: UUID, amount: Decimal) -> None:
    with environment.dependencies.begin_write() as uow:
        lock_user(uow, user_id)
        record_completed_transaction(
            uow,
            Transaction(
                user_id=user_id,
                type=TransactionType.REMITTANCE,
                asset_code=AssetCode.USD,
                amount=amount,
                platform_account=LedgerAccount.PAYPAL_SETTLEMENT,
                details=RemittanceDetails(gross_amount=amount, paypal_fee=Decimal(0)),
            ),
        )
