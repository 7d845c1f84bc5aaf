"""What a user does with a cash-out rule. Each function needs the user locked."""

from canji.accounts.users.models import User
from canji.accounts.users.ownership import get_row
from canji.automation.cash_outs.models import CashOutRule
from canji.automation.cash_outs.schemas import CashOutRuleRequest
from canji.automation.instructions.emails import describe_bank_account, email_payout_terms
from canji.automation.instructions.models import EventType
from canji.automation.instructions.service import list_open_instructions, record_event
from canji.core.assets import ASSETS, is_fiat
from canji.core.errors import ApiError, ErrorCode
from canji.core.unit_of_work import UnitOfWork
from canji.integrations.banks.protocol import ResolvedAccount
from canji.money.assets.service import require_enabled_assets
from canji.products.bank_accounts.models import BankAccount


def save_rule(uow: UnitOfWork, user: User, *, request: CashOutRuleRequest) -> CashOutRule:
    """Create the rule for request.asset_code, or replace the terms of the open one.

    Raises validation_failed, asset_disabled and not_found.
    """
    if is_fiat(request.asset_code):
        message = f"asset_code={request.asset_code} has no chain deposits"
        raise ApiError(ErrorCode.VALIDATION_FAILED, message, field="assetCode")
    require_enabled_assets(uow, request.asset_code)
    account_row = get_row(uow, BankAccount, request.bank_account_id, user_id=user.id)
    account = ResolvedAccount.model_validate(account_row)
    columns = {
        **request.model_dump(exclude={"pin"}),
        **account.model_dump(),
        "authorization_version": user.authorization_version,
    }

    open_rules = list_open_instructions(uow, CashOutRule, user.id)
    rule = next((rule for rule in open_rules if rule.asset_code is request.asset_code), None)
    if rule is None:
        rule = CashOutRule(**columns, user_id=user.id, created_at=uow.now)
        uow.insert_row(rule)
        event_type, subject = EventType.CREATED, "You set up automatic cash-out"
    else:
        rule.sqlmodel_update(columns)
        event_type, subject = EventType.EDITED, "You changed your automatic cash-out"

    record_event(uow, rule, event_type)
    email_payout_terms(uow, user, subject=subject, action=describe_rule(rule))
    return rule


def describe_rule(rule: CashOutRule) -> str:
    account = describe_bank_account(ResolvedAccount.model_validate(rule))
    return f"sell each {ASSETS[rule.asset_code].name} deposit and pay {account}"


def stop_rule(uow: UnitOfWork, rule: CashOutRule) -> None:
    if rule.ended_at is None:
        rule.ended_at = uow.now
        record_event(uow, rule, EventType.STOPPED)
