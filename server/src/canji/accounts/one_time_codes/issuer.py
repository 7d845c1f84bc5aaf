"""The FastAPI dependency of every route that sends a code."""

import secrets
from dataclasses import dataclass, field
from typing import Annotated
from uuid import UUID

from fastapi import BackgroundTasks, Depends

from canji.accounts.one_time_codes.messages import send_code_message
from canji.accounts.one_time_codes.models import CodePurpose, OneTimeCode
from canji.accounts.one_time_codes.schemas import CODE_DIGIT_COUNT, CodeDelivery
from canji.accounts.one_time_codes.service import build_code_delivery, create_code
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import AppDependencies, Dependencies
from canji.web.client_address import CLIENT_ADDRESS_LIMIT


@dataclass(frozen=True)
class CodeIssuer:
    """Issues one code: store it inside a write transaction, and deliver it after the commit."""

    dependencies: Dependencies
    background_tasks: BackgroundTasks
    digits: str = field(repr=False)
    code_hash: str

    def store_code(
        self, uow: UnitOfWork, purpose: CodePurpose, *, user_id: UUID | None, destination: str
    ) -> OneTimeCode:
        """Raises rate_limited."""
        return create_code(
            uow, purpose=purpose, user_id=user_id, destination=destination, code_hash=self.code_hash
        )

    async def deliver_code(self, code: OneTimeCode) -> CodeDelivery:
        """A provider error is reported in the result, because the message may still arrive."""
        if code.purpose is CodePurpose.SIGN_IN_EMAIL:
            # The code is sent after the reply, whose timing and content must not reveal an account.
            if code.user_id is not None:
                self.background_tasks.add_task(
                    send_code_message, self.dependencies, code, self.digits
                )
        elif not await send_code_message(self.dependencies, code, self.digits):
            code.has_delivery_failed = True
            await self.dependencies.run_write(lambda uow: uow.session.add(code))
        return build_code_delivery(code, self.dependencies.clock.get_time())


async def create_code_issuer(
    _limit: Annotated[None, CLIENT_ADDRESS_LIMIT],
    dependencies: AppDependencies,
    background_tasks: BackgroundTasks,
) -> CodeIssuer:
    digits = str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)
    code_hash = await dependencies.secret_hasher.hash_secret(digits)
    return CodeIssuer(dependencies, background_tasks, digits, code_hash)


RequestCodeIssuer = Annotated[CodeIssuer, Depends(create_code_issuer)]
