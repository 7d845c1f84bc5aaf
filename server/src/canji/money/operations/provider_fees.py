from canji.core.money import ZERO, round_to_nearest
from canji.core.unit_of_work import UnitOfWork
from canji.integrations.provider import ProviderResult, ProviderStatus
from canji.money.ledger.expenses import post_provider_charge
from canji.money.ledger.models import AccountKey
from canji.money.operations.models import Operation
from canji.money.transactions.models import Transaction


def record_provider_fee(uow: UnitOfWork, transaction: Transaction, result: ProviderResult) -> None:
    """Post the change in the fee of a final result. A failure that states no fee has none."""
    if result.status is ProviderStatus.FAILED:
        fee = result.provider_fee or ZERO
    elif result.status is ProviderStatus.SUCCEEDED and result.provider_fee is not None:
        fee = result.provider_fee
    else:
        return
    fee = round_to_nearest(fee, transaction.asset_code)
    operation = uow.session.get_one(Operation, transaction.id)
    holding = AccountKey(transaction.platform_account, transaction.asset_code, transaction.network)
    post_provider_charge(uow, holding, fee - operation.provider_fee, transaction_id=transaction.id)
    operation.provider_fee = fee
