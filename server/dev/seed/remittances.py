from decimal import Decimal
from functools import partial
from uuid import UUID

from canji.products.remittances.profiles import get_or_create_profile
from canji.products.remittances.service import record_capture
from dev.environment import DevEnvironment
from dev.seed.steps import SeedStep


def list_steps(environment: DevEnvironment, user_id: UUID) -> list[SeedStep]:
    def receive_payment(payer_name: str, amount: str, *, convert_to_ngn: bool = False) -> None:
        with environment.dependencies.begin_write() as uow:
            profile = get_or_create_profile(uow, user_id)
            profile.convert_to_ngn = convert_to_ngn
            payment = environment.paypal_gateway.create_payment(
                Decimal(amount), custom_id=profile.handle, payer_name=payer_name
            )
            record_capture(uow, payment.build_capture())

    return [
        SeedStep(47.4, partial(receive_payment, "Ngozi Eze", "50")),
        SeedStep(20.3, partial(receive_payment, "Chidi Okafor", "200", convert_to_ngn=True)),
        SeedStep(1.05, partial(receive_payment, "Chidi Okafor", "120")),
    ]
