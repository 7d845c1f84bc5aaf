from functools import partial
from uuid import UUID

from canji.accounts.users.service import lock_user
from canji.money.nicknames.counterparty_ids import derive_bill_account_id
from canji.money.nicknames.service import store_nickname
from canji.products.bills.lookups import validate_bill
from canji.products.bills.schemas import BillPaymentRequest
from canji.products.bills.service import create_bill_payment
from dev.environment import DevEnvironment
from dev.logins import REGULAR_CUSTOMER, TEST_PIN
from dev.seed.steps import SeedStep


def list_steps(environment: DevEnvironment, user_id: UUID) -> list[SeedStep]:
    def pay_bill(
        category: str,
        provider_code: str,
        customer_ref: str,
        nickname: str | None = None,
        **fields: str,
    ) -> None:
        request = BillPaymentRequest.model_validate(
            {
                "category": category,
                "provider_code": provider_code,
                "customer_ref": customer_ref,
                "pin": TEST_PIN,
                **fields,
            }
        )
        bill = validate_bill(environment.biller, request)
        with environment.dependencies.begin_write() as uow:
            create_bill_payment(uow, lock_user(uow, user_id), bill=bill)
            counterparty_id = derive_bill_account_id(user_id, category, request.customer_ref)
            store_nickname(uow, user_id, counterparty_id, nickname)

    pay_electricity = partial(pay_bill, "electricity", "ikedc", "45028814471", "Home meter")
    pay_tv = partial(pay_bill, "tv", "gotv", "7031642208", "Mum’s GOtv", plan_code="gotv-max")
    buy_data = partial(pay_bill, "data", "mtn", REGULAR_CUSTOMER.phone, plan_code="mtn-10-gb")
    return [
        SeedStep(41.2, pay_tv),
        SeedStep(27.3, partial(pay_electricity, amount_ngn="15000")),
        SeedStep(16.1, partial(pay_bill, "airtime", "glo", "08052345678", amount_ngn="2000")),
        SeedStep(11.2, pay_tv),
        SeedStep(6.3, buy_data),
        SeedStep(1.2, partial(pay_electricity, amount_ngn="10000")),
    ]
