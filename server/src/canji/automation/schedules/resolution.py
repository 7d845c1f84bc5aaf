"""Checks a requested payment as its own route would, and adds the names that it is stored with."""

from dataclasses import asdict, dataclass
from uuid import UUID

from canji.accounts.users.models import UserSnapshot
from canji.accounts.users.names import get_display_name
from canji.accounts.users.ownership import get_row
from canji.automation.instructions.trades import validate_trade_value
from canji.automation.schedules.models import Schedule
from canji.automation.schedules.payments import (
    ScheduledBill,
    ScheduledBillRequest,
    ScheduledBuy,
    ScheduledBuyRequest,
    ScheduledPayment,
    ScheduledPaymentRequest,
    ScheduledTransfer,
    ScheduledTransferRequest,
    ScheduledWithdrawal,
    ScheduledWithdrawalRequest,
    get_cost,
)
from canji.core.amount_bounds import enforce_minimum
from canji.core.assets import AssetCode
from canji.core.errors import ApiError, ErrorCode
from canji.core.money import validate_precision
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import Dependencies
from canji.integrations.banks.protocol import ResolvedAccount
from canji.money.assets.service import require_enabled_assets
from canji.money.limits.daily import get_daily_limit
from canji.money.prices.rates import load_price_snapshot
from canji.products.bank_accounts.models import BankAccount
from canji.products.bills.lookups import validate_bill
from canji.products.transfers.recipients import resolve_recipient
from canji.products.withdrawals.service import MIN_WITHDRAWAL_NGN


@dataclass(frozen=True)
class ResolvedPayment:
    payment: ScheduledPayment
    recipient_id: UUID | None = None


def resolve_payment(
    dependencies: Dependencies,
    user: UserSnapshot,
    request: ScheduledPaymentRequest,
    edited_schedule: Schedule | None = None,
) -> ResolvedPayment:
    """Refuse a payment that could never run. Funds and today's remaining limit do not matter yet.

    Raises validation_failed, not_found, asset_disabled, below_minimum, above_maximum,
    daily_limit_exceeded, and whatever validate_bill and resolve_recipient raise.
    """
    match request:
        case ScheduledBuyRequest():
            with dependencies.begin_read() as uow:
                return _resolve_buy(uow, request)
        case ScheduledWithdrawalRequest():
            with dependencies.begin_read() as uow:
                return _resolve_withdrawal(uow, user, request)
        case ScheduledBillRequest():
            return _resolve_bill(dependencies, request)
        case ScheduledTransferRequest():
            return _resolve_transfer(dependencies, user, request, edited_schedule)


def _resolve_buy(uow: UnitOfWork, request: ScheduledBuyRequest) -> ResolvedPayment:
    if request.asset_code is AssetCode.NGN:
        raise ApiError(ErrorCode.VALIDATION_FAILED, "NGN cannot buy NGN", field="assetCode")
    require_enabled_assets(uow, AssetCode.NGN, request.asset_code)
    amount_ngn = validate_precision(request.amount_ngn, AssetCode.NGN)
    validate_trade_value(amount_ngn, load_price_snapshot(uow).rates)
    return ResolvedPayment(ScheduledBuy(asset_code=request.asset_code, amount_ngn=amount_ngn))


def _resolve_withdrawal(
    uow: UnitOfWork, user: UserSnapshot, request: ScheduledWithdrawalRequest
) -> ResolvedPayment:
    account = get_row(uow, BankAccount, request.bank_account_id, user_id=user.id)
    payment = ScheduledWithdrawal(
        bank_account_id=account.id,
        bank_account=ResolvedAccount.model_validate(account),
        amount_ngn=validate_precision(request.amount_ngn, AssetCode.NGN),
        narration=request.narration,
    )
    enforce_minimum(payment.amount_ngn, MIN_WITHDRAWAL_NGN, AssetCode.NGN)
    _enforce_whole_daily_limit(uow, user, payment)
    return ResolvedPayment(payment)


def _resolve_bill(dependencies: Dependencies, request: ScheduledBillRequest) -> ResolvedPayment:
    bill = validate_bill(dependencies.biller, request)
    payment = ScheduledBill(
        **asdict(bill.account),
        provider_name=bill.provider_name,
        customer_name=bill.customer_name,
        plan_code=bill.plan.code if bill.plan else None,
        plan_name=bill.plan.name if bill.plan else None,
        amount_ngn=bill.amount_ngn,
    )
    return ResolvedPayment(payment)


def _resolve_transfer(
    dependencies: Dependencies,
    user: UserSnapshot,
    request: ScheduledTransferRequest,
    edited_schedule: Schedule | None,
) -> ResolvedPayment:
    match edited_schedule:
        case Schedule(
            payment=ScheduledTransfer(recipient_phone=request.recipient_phone) as stored_payment
        ):
            # The number may have a new owner, whom the user has not reviewed.
            recipient_id, name = edited_schedule.recipient_id, stored_payment.recipient_name
        case _:
            recipient = resolve_recipient(dependencies, user, request.recipient_phone)
            recipient_id, name = recipient.id, get_display_name(recipient)

    payment = ScheduledTransfer(
        recipient_phone=request.recipient_phone,
        recipient_name=name,
        asset_code=request.asset_code,
        amount=validate_precision(request.amount, request.asset_code),
        note=request.note,
    )
    with dependencies.begin_read() as uow:
        require_enabled_assets(uow, payment.asset_code)
        _enforce_whole_daily_limit(uow, user, payment)
    return ResolvedPayment(payment, recipient_id)


def _enforce_whole_daily_limit(
    uow: UnitOfWork, user: UserSnapshot, payment: ScheduledPayment
) -> None:
    value_ngn = load_price_snapshot(uow).rates.convert_amount(*get_cost(payment), AssetCode.NGN)
    limit_ngn = get_daily_limit(uow, user)
    if value_ngn > limit_ngn:
        raise ApiError(
            ErrorCode.DAILY_LIMIT_EXCEEDED,
            f"value_ngn={value_ngn:.2f} exceeds daily_limit={limit_ngn:f}",
            asset_code=AssetCode.NGN,
            limit=limit_ngn,
        )
