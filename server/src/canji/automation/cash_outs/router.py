from functools import partial
from uuid import UUID

from fastapi import APIRouter

from canji.accounts.sessions.authentication import CurrentUser
from canji.accounts.users.models import User
from canji.automation.cash_outs import service
from canji.automation.cash_outs.models import CashOutRule
from canji.automation.cash_outs.schemas import (
    CashOutRuleRequest,
    CashOutRuleResponse,
    build_rule_response,
)
from canji.automation.instructions.service import lock_instruction
from canji.core.events import Topic
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import AppDependencies
from canji.money.payments.models import ResourceType
from canji.money.payments.pipeline import DebitOutput, execute_debit
from canji.money.payments.request import CurrentDebit

router = APIRouter(prefix="/cash-out-rules", tags=[Topic.INSTRUCTIONS])


@router.post("")
async def save_cash_out_rule(body: CashOutRuleRequest, debit: CurrentDebit) -> CashOutRuleResponse:
    return await execute_debit(
        debit,
        body,
        credential=body.pin,
        write_debit=partial(service.save_rule, request=body),
        output=DebitOutput(ResourceType.INSTRUCTION, _load_rule_response),
    )


@router.delete("/{rule_id}")
def stop_cash_out_rule(
    rule_id: UUID, user: CurrentUser, dependencies: AppDependencies
) -> CashOutRuleResponse:
    with dependencies.begin_write() as uow:
        rule = lock_instruction(uow, CashOutRule, rule_id, user_id=user.id)
        service.stop_rule(uow, rule)
        return build_rule_response(uow, rule, user)


def _load_rule_response(uow: UnitOfWork, rule_id: UUID) -> CashOutRuleResponse:
    rule = uow.session.get_one(CashOutRule, rule_id)
    return build_rule_response(uow, rule, uow.session.get_one(User, rule.user_id))
