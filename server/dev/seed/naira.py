from decimal import Decimal
from functools import partial
from uuid import UUID

from canji.accounts.users.service import lock_user
from canji.money.transactions.models import Transaction
from canji.products.bank_accounts.service import resolve_bank_account, save_bank_account
from canji.products.funding.ussd import create_ussd_request
from canji.products.withdrawals.service import create_withdrawal
from dev.environment import DevEnvironment
from dev.routes.funding import UssdPayment, pay_ussd_request, simulate_bank_transfer
from dev.routes.payouts import reverse_payout
from dev.seed.steps import SeedStep

GTBANK_CODE = "058"
OPAY_CODE = "999992"
ACCOUNT_NUMBERS = {GTBANK_CODE: "0123456789", OPAY_CODE: "8035550142"}


def list_steps(environment: DevEnvironment, user_id: UUID) -> list[SeedStep]:
    dependencies = environment.dependencies

    def withdraw_naira(amount: str, bank_code: str) -> Transaction:
        resolved_account = resolve_bank_account(
            dependencies,
            user_id=user_id,
            bank_code=bank_code,
            account_number=ACCOUNT_NUMBERS[bank_code],
        )
        with dependencies.begin_write() as uow:
            user = lock_user(uow, user_id)
            account = save_bank_account(uow, user, resolved_account, is_default=False)
            return create_withdrawal(uow, user, bank_account_id=account.id, amount=Decimal(amount))

    def create_reversed_withdrawal() -> None:
        transaction = withdraw_naira("12000", OPAY_CODE)
        environment.run_due_jobs()
        reverse_payout(transaction.reference, environment)

    def fund_by_ussd() -> None:
        request = create_ussd_request(
            dependencies, user_id=user_id, bank_code=GTBANK_CODE, amount=Decimal(5_000)
        )
        pay_ussd_request(request.reference, UssdPayment(), environment)

    return [
        SeedStep(47.3, partial(withdraw_naira, "35000", GTBANK_CODE)),
        SeedStep(23.25, create_reversed_withdrawal),
        SeedStep(23.2, partial(withdraw_naira, "12000", OPAY_CODE)),
        SeedStep(14.4, fund_by_ussd),
        SeedStep(6.2, partial(simulate_bank_transfer, environment, user_id, Decimal(40_000))),
        SeedStep(1.15, partial(withdraw_naira, "45000", GTBANK_CODE)),
    ]
