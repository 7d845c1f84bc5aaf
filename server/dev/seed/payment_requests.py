from decimal import Decimal
from functools import partial
from uuid import UUID

from sqlmodel import select

from canji.accounts.users.models import User
from canji.core.assets import AssetCode
from canji.products.payment_requests.creation import create_request
from dev.environment import DevEnvironment
from dev.seed.steps import SeedStep


def list_steps(environment: DevEnvironment, user_id: UUID) -> list[SeedStep]:
    """An open link, and a request from a customer whom coins.list_steps creates."""
    request_naira = partial(create_request, asset_code=AssetCode.NGN)

    def create_requests() -> None:
        with environment.dependencies.begin_write() as uow:
            user = uow.session.get_one(User, user_id)
            chidi = uow.session.exec(select(User).where(User.email == "chidi@example.com")).one()
            request_naira(uow, user_id, payer=None, amount=Decimal(18_500), note="Ankara, 6 yards")
            note = "Your share of the generator fuel"
            request_naira(uow, chidi.id, payer=user, amount=Decimal(12_000), note=note)

    return [SeedStep(0.2, create_requests)]
