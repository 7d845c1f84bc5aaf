from decimal import Decimal
from functools import partial
from uuid import UUID

from canji.accounts.users.service import lock_user
from canji.money.nicknames.counterparty_ids import derive_bank_account_id
from canji.money.nicknames.service import store_nickname
from canji.money.transactions.models import Transaction
from canji.products.bank_accounts.service import resolve_bank_account, save_bank_account
from canji.products.funding.deposits import record_deposit
from canji.products.funding.ussd import create_ussd_request
from canji.products.withdrawals.service import create_withdrawal
from dev.environment import DevEnvironment
from dev.fakes.bank_directory import GTBANK_CODE, OPAY_CODE
from dev.routes.funding import UssdPayment, pay_ussd_request
from dev.routes.payouts import reverse_payout
from dev.seed.steps import SeedStep

# Each is a bank code and an account number.
OWN_GTBANK_ACCOUNT = (GTBANK_CODE, "0123456789")
OWN_OPAY_ACCOUNT = (OPAY_CODE, "8035550142")
MOTHER_ACCOUNT = (GTBANK_CODE, "0198764321")


def list_steps(environment: DevEnvironment, user_id: UUID) -> list[SeedStep]:
    dependencies = environment.dependencies

    def withdraw_naira(
        amount: str, destination: tuple[str, str], narration: str | None = None
    ) -> Transaction:
        bank_code, account_number = destination
        resolved_account = resolve_bank_account(
            dependencies,
            user_id=user_id,
            bank_code=bank_code,
            account_number=account_number,
        )
        with dependencies.begin_write() as uow:
            user = lock_user(uow, user_id)
            account = save_bank_account(uow, user, resolved_account, is_default=False)
            return create_withdrawal(
                uow, user, bank_account_id=account.id, amount=Decimal(amount), narration=narration
            )

    def create_reversed_withdrawal() -> None:
        transaction = withdraw_naira("12000", OWN_OPAY_ACCOUNT)
        environment.run_due_jobs()
        reverse_payout(transaction.reference, environment)

    def pay_school_fees() -> None:
        withdraw_naira("45000", MOTHER_ACCOUNT, "School fees")
        with dependencies.begin_write() as uow:
            store_nickname(uow, user_id, derive_bank_account_id(user_id, *MOTHER_ACCOUNT), "Mum")

    def receive_sale_proceeds() -> None:
        deposit = environment.bank_rail.receive_deposit(
            user_id,
            Decimal("40000.00"),
            sender_name="Musa Bello",
            sender_bank_code=OPAY_CODE,
            sender_account_number="8025557710",
            narration="Two bags of rice",
        )
        with dependencies.begin_write() as uow:
            record_deposit(uow, deposit)

    def fund_by_ussd() -> None:
        request = create_ussd_request(
            dependencies, user_id=user_id, bank_code=GTBANK_CODE, amount=Decimal(5_000)
        )
        pay_ussd_request(request.reference, UssdPayment(), environment)

    return [
        SeedStep(47.3, partial(withdraw_naira, "35000", OWN_GTBANK_ACCOUNT)),
        SeedStep(23.25, create_reversed_withdrawal),
        SeedStep(23.2, partial(withdraw_naira, "12000", OWN_OPAY_ACCOUNT)),
        SeedStep(14.4, fund_by_ussd),
        SeedStep(6.2, receive_sale_proceeds),
        SeedStep(1.15, pay_school_fees),
    ]
