from datetime import timedelta
from functools import partial
from uuid import UUID

from canji.accounts.users.models import User
from canji.accounts.users.service import lock_user
from canji.automation.alerts.service import create_alert
from canji.automation.cash_outs.schemas import CashOutRuleRequest
from canji.automation.cash_outs.service import save_rule
from canji.automation.orders.schemas import OrderRequest
from canji.automation.orders.service import place_order
from canji.automation.schedules.resolution import resolve_payment
from canji.automation.schedules.schemas import ScheduleRequest
from canji.automation.schedules.service import create_schedule, pause_schedule
from canji.automation.triggers.schemas import TriggerRequest
from canji.core.clock import get_lagos_date
from canji.products.bank_accounts.service import list_bank_accounts
from dev.environment import DevEnvironment
from dev.logins import TEST_PIN
from dev.seed.steps import SeedStep

BITCOIN_BUY = {"kind": "buy", "assetCode": "BTC", "amountNgn": "10000"}
TV_BILL = {
    "kind": "bill",
    "category": "tv",
    "providerCode": "gotv",
    "customerRef": "7031642208",
    "planCode": "gotv-max",
}
ELECTRICITY_BILL = {
    "kind": "bill",
    "category": "electricity",
    "providerCode": "ikedc",
    "customerRef": "45028814471",
    "amountNgn": "10000",
}


def list_steps(environment: DevEnvironment, user_id: UUID) -> list[SeedStep]:
    add_schedule = partial(_add_schedule, environment, user_id)
    add_order = partial(_add_order, environment, user_id)
    add_alert = partial(_add_alert, environment, user_id)
    return [
        SeedStep(19, partial(add_schedule, BITCOIN_BUY, "weekly", start_delay_days=7)),
        # At any time of day, one of these falls within 24 hours after each past occurrence.
        *(SeedStep(days_ago, environment.run_due_jobs) for days_ago in (12, 11, 5, 4)),
        SeedStep(12, partial(add_order, "ETH", "25000", "4800000", duration_days=7)),
        SeedStep(11, partial(add_schedule, TV_BILL, "monthly", start_delay_days=30)),
        SeedStep(5, partial(add_alert, "BTC", "160000000")),
        SeedStep(4, partial(add_alert, "USD", "1600")),
        SeedStep(4, partial(add_order, "BTC", "50000", "141949000", duration_days=30)),
        SeedStep(1.15, partial(_add_cash_out_rule, environment, user_id)),
        SeedStep(
            1.15,
            partial(
                add_schedule, ELECTRICITY_BILL, "biweekly", start_delay_days=14, is_paused=True
            ),
        ),
    ]


def _add_schedule(
    environment: DevEnvironment,
    user_id: UUID,
    payment: dict[str, str],
    frequency: str,
    *,
    start_delay_days: int,
    is_paused: bool = False,
) -> None:
    dependencies = environment.dependencies
    with dependencies.begin_read() as uow:
        user = uow.session.get_one(User, user_id)
    start_date = get_lagos_date(uow.now) + timedelta(days=start_delay_days)
    request = ScheduleRequest.model_validate(
        {"payment": payment, "frequency": frequency, "startDate": start_date, "pin": TEST_PIN}
    )
    resolved = resolve_payment(dependencies, user, request.payment)
    with dependencies.begin_write() as uow:
        schedule = create_schedule(uow, lock_user(uow, user_id), request=request, resolved=resolved)
        if is_paused:
            pause_schedule(uow, schedule)


def _add_order(
    environment: DevEnvironment,
    user_id: UUID,
    asset_code: str,
    amount_ngn: str,
    price_ngn: str,
    *,
    duration_days: int,
) -> None:
    terms = {"type": "buy", "fromAmount": amount_ngn, "durationDays": duration_days}
    trigger = _build_trigger(asset_code, "at_or_below", price_ngn)
    request = OrderRequest.model_validate({**trigger, **terms, "pin": TEST_PIN})
    with environment.dependencies.begin_write() as uow:
        place_order(uow, lock_user(uow, user_id), request=request)


def _add_alert(environment: DevEnvironment, user_id: UUID, asset_code: str, price_ngn: str) -> None:
    trigger = TriggerRequest.model_validate(_build_trigger(asset_code, "at_or_above", price_ngn))
    with environment.dependencies.begin_write() as uow:
        create_alert(uow, lock_user(uow, user_id), trigger)


def _add_cash_out_rule(environment: DevEnvironment, user_id: UUID) -> None:
    with environment.dependencies.begin_write() as uow:
        terms = {"assetCode": "USDT", "minimumRateNgn": "1500", "pin": TEST_PIN}
        account = list_bank_accounts(uow, user_id)[0]
        request = CashOutRuleRequest.model_validate({**terms, "bankAccountId": account.id})
        save_rule(uow, lock_user(uow, user_id), request=request)


def _build_trigger(asset_code: str, condition: str, price_ngn: str) -> dict[str, str]:
    return {
        "assetCode": asset_code,
        "condition": condition,
        "triggerPrice": price_ngn,
        "currency": "NGN",
    }
