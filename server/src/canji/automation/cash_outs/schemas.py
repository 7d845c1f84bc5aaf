from typing import Literal
from uuid import UUID

from canji.accounts.users.models import UserSnapshot
from canji.automation.cash_outs.models import CashOutRule
from canji.automation.instructions.occurrences import (
    find_authorization_block,
    find_bank_account_block,
)
from canji.automation.instructions.schemas import InstructionFields
from canji.core.assets import AssetCode
from canji.core.schemas import ApiModel, DecimalString, Pin, PositiveAmount
from canji.core.unit_of_work import UnitOfWork
from canji.integrations.banks.protocol import ResolvedAccount
from canji.money.nicknames.counterparty_ids import derive_bank_account_id
from canji.money.nicknames.service import find_nickname


class CashOutRuleRequest(ApiModel):
    asset_code: AssetCode
    bank_account_id: UUID
    minimum_rate_ngn: PositiveAmount | None = None
    pin: Pin


class CashOutRuleResponse(InstructionFields):
    kind: Literal["cash_out_rule"] = "cash_out_rule"
    asset_code: AssetCode
    minimum_rate_ngn: DecimalString | None
    bank_account_id: UUID
    bank_account: ResolvedAccount
    nickname: str | None


def build_rule_response(
    uow: UnitOfWork, rule: CashOutRule, user: UserSnapshot
) -> CashOutRuleResponse:
    block_reason = find_authorization_block(user, rule)
    block_reason = block_reason or find_bank_account_block(uow, rule.bank_account_id)
    counterparty_id = derive_bank_account_id(rule.user_id, rule.bank_code, rule.account_number)
    return CashOutRuleResponse(
        **rule.model_dump(),
        bank_account=ResolvedAccount.model_validate(rule),
        nickname=find_nickname(uow, rule.user_id, counterparty_id),
        block_reason=None if rule.ended_at else block_reason,
    )
