from fastapi import APIRouter

from canji.accounts.one_time_codes.issuer import RequestCodeIssuer
from canji.accounts.one_time_codes.models import OneTimeCode
from canji.accounts.one_time_codes.schemas import CodeDelivery, CodeResendRequest
from canji.accounts.one_time_codes.service import lock_open_code
from canji.core.events import Topic
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import AppDependencies

router = APIRouter(tags=[Topic.AUTHENTICATION])


@router.post("/codes/resend")
async def resend_code(
    body: CodeResendRequest, issuer: RequestCodeIssuer, dependencies: AppDependencies
) -> CodeDelivery:
    """Replace a code. Its id authorizes the request, so the id stays out of the URL."""

    def replace_code(uow: UnitOfWork) -> OneTimeCode:
        code, _user = lock_open_code(uow, body.code_id)
        code.is_closed = True
        replacement = issuer.store_code(
            uow, code.purpose, user_id=code.user_id, destination=code.destination
        )
        replacement.requested_phone = code.requested_phone
        return replacement

    return await issuer.deliver_code(await dependencies.run_write(replace_code))
