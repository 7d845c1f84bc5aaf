from decimal import Decimal
from uuid import UUID

from fastapi import APIRouter

from canji.core.assets import AssetCode, Network
from canji.ledger.models import LedgerAccount
from canji.transactions.details import ChainDetails
from canji.transactions.models import Transaction, TransactionType
from canji.transactions.service import record_completed_transaction
from canji.users.service import lock_user
from dev.environment import DevEnvironment

router = APIRouter()


def simulate_confirmed_deposit(
    environment: DevEnvironment, user_id: UUID, asset_code: AssetCode, amount: Decimal
) -> None:
    with environment.dependencies.begin_write() as uow:
        lock_user(uow, user_id)
        record_completed_transaction(
            uow,
            Transaction(
                user_id=user_id,
                type=TransactionType.RECEIVE,
                asset_code=asset_code,
                amount=amount,
                platform_account=LedgerAccount.CHAIN_SETTLEMENT,
                details=ChainDetails(network=Network.BITCOIN, address=""),
            ),
        )
