from datetime import timedelta

from fastapi import APIRouter, Depends

from canji.accounts.sessions.authentication import CurrentUser
from canji.core.events import Topic
from canji.dependencies import AppDependencies
from canji.integrations.banks.protocol import (
    VirtualAccountResult,
)
from canji.money.identity.verification import confirm_id_number
from canji.money.switches.models import ProductSwitch
from canji.money.switches.service import require_open_rail
from canji.money.transactions.schemas import TransactionResponse, load_transaction_response
from canji.products.funding import ussd
from canji.products.funding.schemas import (
    UssdRequest,
    UssdTermsResponse,
    VirtualAccountRequest,
    VirtualAccountResponse,
)
from canji.products.funding.virtual_accounts import ensure_virtual_account

router = APIRouter()


def require_open_funding(_user: CurrentUser, dependencies: AppDependencies) -> None:
    """Raises rail_paused. Money that arrives during a pause is still credited."""
    with dependencies.begin_read() as uow:
        require_open_rail(uow, ProductSwitch.FUNDING)


OPEN_FUNDING = Depends(require_open_funding)


@router.get("/virtual-account", tags=[Topic.FUNDING, Topic.PROFILE], dependencies=[OPEN_FUNDING])
def get_virtual_account(user: CurrentUser, dependencies: AppDependencies) -> VirtualAccountResponse:
    return _build_account_response(ensure_virtual_account(dependencies, user))


@router.post("/virtual-account", tags=[Topic.FUNDING], dependencies=[OPEN_FUNDING])
def open_virtual_account(
    body: VirtualAccountRequest, user: CurrentUser, dependencies: AppDependencies
) -> VirtualAccountResponse:
    """Give the bank the BVN or NIN of a verified user after status=identity_required."""
    identity = confirm_id_number(dependencies, user.id, body.id_number)
    return _build_account_response(ensure_virtual_account(dependencies, user, identity))


@router.get("/ussd-terms", tags=[Topic.FUNDING])
async def get_ussd_terms(_user: CurrentUser) -> UssdTermsResponse:
    return UssdTermsResponse(
        minimum_ngn=ussd.MIN_USSD_AMOUNT_NGN,
        maximum_ngn=ussd.MAX_USSD_AMOUNT_NGN,
        lifetime_minutes=ussd.USSD_REQUEST_LIFETIME // timedelta(minutes=1),
    )


@router.post("/ussd-requests", tags=[Topic.TRANSACTIONS], dependencies=[OPEN_FUNDING])
def create_ussd_request(
    body: UssdRequest, user: CurrentUser, dependencies: AppDependencies
) -> TransactionResponse:
    """Needs no idempotency key: a repeat within a minute returns the same request."""
    transaction = ussd.create_ussd_request(
        dependencies, user_id=user.id, bank_code=body.bank_code, amount=body.amount
    )
    with dependencies.begin_read() as uow:
        return load_transaction_response(uow, transaction.id)


def _build_account_response(result: VirtualAccountResult) -> VirtualAccountResponse:
    return VirtualAccountResponse(status=result.status, **dict(result.account or {}))
