from fastapi import APIRouter

from canji.accounts.sessions.authentication import CurrentUser
from canji.core.events import Topic
from canji.core.pagination import Page
from canji.dependencies import AppDependencies
from canji.reporting.payees import service
from canji.reporting.payees.schemas import Payee

router = APIRouter(tags=[Topic.TRANSACTIONS, Topic.BANK_ACCOUNTS, Topic.ADDRESS_BOOK])


@router.get("/payees")
def list_payees(user: CurrentUser, dependencies: AppDependencies) -> Page[Payee]:
    with dependencies.begin_read() as uow:
        return Page(items=service.list_payees(uow, user.id))
