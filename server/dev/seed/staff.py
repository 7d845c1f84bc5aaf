"""The staff logins, and other customers whose requests wait in the console's queues."""

from datetime import date, timedelta
from decimal import Decimal
from functools import partial
from pathlib import Path
from uuid import UUID

from sqlmodel import select

from canji.accounts.contact_changes.service import set_verified_email
from canji.accounts.sessions.service import insert_session
from canji.accounts.uploads.service import store_upload
from canji.accounts.users.models import FreezeInitiator, UserStatus
from canji.accounts.users.service import lock_user, set_user_status
from canji.back_office.approvals.service import create_approval_request
from canji.back_office.audit.models import AuditAction
from canji.back_office.console.pages.suspense import describe_suspense_item
from canji.back_office.staff.service import lock_staff_member
from canji.back_office.support.service import create_ticket
from canji.coins.deposits.destinations import resolve_destination
from canji.coins.sends.service import create_send
from canji.core.assets import AssetCode, get_default_network
from canji.integrations.identity.protocol import IdentityClaim, IdNumberType
from canji.integrations.paypal.protocol import DisputeStatus
from canji.money.identity.documents import submit_document
from canji.money.identity.models import IdentityDocumentType
from canji.money.identity.verification import verify_identity
from canji.money.suspense.models import SuspenseItem, SuspenseReason
from canji.money.transactions.models import Transaction
from canji.products.bank_accounts.service import resolve_bank_account, save_bank_account
from canji.products.loans.applications import create_application
from canji.products.remittances.profiles import get_or_create_profile
from canji.products.remittances.service import record_capture
from canji.products.withdrawals.service import create_withdrawal
from dev.customers import create_customer
from dev.deposits import simulate_deposit
from dev.environment import DevEnvironment
from dev.logins import SECOND_STAFF_EMAIL
from dev.routes.payouts import complete_payout, reverse_payout
from dev.seed.coins import BITCOIN_ADDRESS
from dev.seed.steps import SeedStep
from dev.staff import ensure_admin_logins

KUDA_BANK_CODE = "50211"
SPECIMEN_ID_PATH = Path(__file__).with_name("specimen_id.png")
MISSING_MONEY_TEXT = (
    "My sister Grace sent me $150 yesterday, but I can’t see it. She may have left out my handle."
)
STOLEN_PHONE_TEXT = (
    "I have frozen my account from my brother’s phone. I didn’t make the ₦95,000 withdrawal. "
    "Please stop it. The thief has changed my e-mail too."
)


def list_steps(environment: DevEnvironment, _user_id: UUID) -> list[SeedStep]:
    ensure_admin_logins(environment)
    chinedu = OtherCustomer(environment, "Chinedu Eze", "2004571190")
    fatima = OtherCustomer(environment, "Fatima Bello", "2017340526")
    ngozi = OtherCustomer(environment, "Ngozi Obi", "2029186073")
    ibrahim = OtherCustomer(environment, "Ibrahim Musa", "2036628419")
    return [
        SeedStep(2.3, chinedu.receive_payout_after_reversal),
        SeedStep(0.9, partial(_receive_payment, environment, "Grace Obi", "150", "for Ngozi")),
        SeedStep(
            0.6, partial(ngozi.open_ticket, "PayPal money hasn’t arrived", MISSING_MONEY_TEXT)
        ),
        SeedStep(0.4, partial(chinedu.receive_remittance, "Obinna Eze", "1400")),
        SeedStep(0.3, partial(chinedu.receive_disputed_remittance, "Daniel Brooks", "650")),
        SeedStep(0.3, partial(_request_write_off, environment)),
        SeedStep(0.2, ngozi.submit_id_document),
        SeedStep(0.13, ibrahim.freeze_before_payout),
        SeedStep(0.12, partial(ibrahim.open_ticket, "My phone was stolen", STOLEN_PHONE_TEXT)),
        SeedStep(0.1, partial(ngozi.apply_for_loan, "50000", 60)),
        SeedStep(0.04, partial(chinedu.apply_for_loan, "20000", 30)),
        SeedStep(0.029, partial(fatima.withdraw_after_pin_reset, "180000")),
        SeedStep(0.013, partial(chinedu.send_bitcoin, "0.08")),
        SeedStep(0.006, partial(ngozi.withdraw_after_pin_reset, "25000")),
    ]


class OtherCustomer:
    """A tier 1 customer with Naira. The fake bank resolves account_number to legal_name."""

    def __init__(self, environment: DevEnvironment, legal_name: str, account_number: str) -> None:
        self._environment = environment
        self._dependencies = environment.dependencies
        email = f"{legal_name.lower().replace(' ', '.')}@example.com"
        self._id = create_customer(environment, email=email).id
        claim = IdentityClaim(
            legal_name=legal_name,
            date_of_birth=date(1993, 4, 17),
            id_type=IdNumberType.NIN,
            id_number=f"7{account_number}",
        )
        verify_identity(self._dependencies, self._id, claim)
        simulate_deposit(environment, self._id, AssetCode.NGN, Decimal(320_000))
        self._bank_account = resolve_bank_account(
            self._dependencies,
            user_id=self._id,
            bank_code=KUDA_BANK_CODE,
            account_number=account_number,
        )

    def withdraw_after_pin_reset(self, amount: str) -> None:
        with self._dependencies.begin_write() as uow:
            lock_user(uow, self._id).pin_reset_at = uow.now - timedelta(hours=3)
        self._withdraw_naira(amount)

    def send_bitcoin(self, amount: str) -> None:
        asset_code = AssetCode.BTC
        simulate_deposit(self._environment, self._id, asset_code, Decimal(amount))
        with self._dependencies.begin_write() as uow:
            destination = resolve_destination(
                uow,
                user_id=self._id,
                asset_code=asset_code,
                network=get_default_network(asset_code),
                text=BITCOIN_ADDRESS,
            )
            user = lock_user(uow, self._id)
            create_send(
                uow, user, asset_code=asset_code, amount=Decimal(amount), destination=destination
            )

    def freeze_before_payout(self) -> None:
        self._withdraw_naira("95000")
        with self._dependencies.begin_write() as uow:
            user = lock_user(uow, self._id)
            set_verified_email(uow, user, "fastcash2027@example.com")
            insert_session(uow, user_id=user.id, device_name="Infinix Hot 40")
            set_user_status(uow, user, UserStatus.FROZEN, initiator=FreezeInitiator.CUSTOMER)

    def receive_payout_after_reversal(self) -> None:
        reference = self._withdraw_naira("18500").reference
        self._environment.run_due_jobs()
        reverse_payout(reference, self._environment)
        complete_payout(reference, self._environment)

    def receive_disputed_remittance(self, sender_name: str, amount: str) -> None:
        self.receive_remittance(sender_name, amount)
        gateway = self._environment.paypal_gateway
        capture_id = gateway.payments.list_values()[-1].id
        dispute = gateway.set_dispute_status(capture_id, DisputeStatus.OPEN)
        capture = gateway.get_payment(capture_id).build_capture()
        with self._environment.dependencies.begin_write() as uow:
            record_capture(uow, capture, disputes=[dispute])

    def receive_remittance(self, sender_name: str, amount: str) -> None:
        with self._dependencies.begin_write() as uow:
            handle = get_or_create_profile(uow, self._id).handle
        _receive_payment(self._environment, sender_name, amount, handle)

    def apply_for_loan(self, principal: str, tenor_days: int) -> None:
        with self._dependencies.begin_write() as uow:
            user = lock_user(uow, self._id)
            create_application(uow, user, principal_ngn=Decimal(principal), tenor_days=tenor_days)

    def open_ticket(self, subject: str, body: str) -> None:
        with self._dependencies.begin_write() as uow:
            create_ticket(uow, user_id=self._id, subject=subject, body=body)

    def submit_id_document(self) -> None:
        content = SPECIMEN_ID_PATH.read_bytes()
        with self._dependencies.begin_write() as uow:
            upload = store_upload(uow, user_id=self._id, file_name="id-card.png", content=content)
            submit_document(
                uow, self._id, document_type=IdentityDocumentType.NATIONAL_ID, upload_id=upload.id
            )

    def _withdraw_naira(self, amount: str) -> Transaction:
        with self._dependencies.begin_write() as uow:
            user = lock_user(uow, self._id)
            account = save_bank_account(uow, user, self._bank_account, is_default=True)
            return create_withdrawal(uow, user, bank_account_id=account.id, amount=Decimal(amount))


def _request_write_off(environment: DevEnvironment) -> None:
    action = AuditAction.WRITE_OFF_SUSPENSE
    query = select(SuspenseItem).where(SuspenseItem.reason == SuspenseReason.SUCCESS_AFTER_REVERSAL)
    note = "Our own reversal caused this, and he has not answered two e-mails."
    with environment.dependencies.begin_write() as uow:
        item = uow.session.exec(query).one()
        create_approval_request(
            uow,
            requester_id=lock_staff_member(uow, SECOND_STAFF_EMAIL).id,
            action=action,
            form={"action": action, "subject_id": str(item.id), "note": note},
            subject=describe_suspense_item(uow, item),
        )


def _receive_payment(
    environment: DevEnvironment, sender_name: str, amount: str, reference: str
) -> None:
    payment = environment.paypal_gateway.create_payment(
        Decimal(amount), custom_id=reference, payer_name=sender_name
    )
    with environment.dependencies.begin_write() as uow:
        record_capture(uow, payment.build_capture())
