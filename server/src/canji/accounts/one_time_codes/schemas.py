from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from canji.core.schemas import ApiModel

CODE_DIGIT_COUNT = 6


class CodeDelivery(ApiModel):
    code_id: UUID
    digit_count: int = CODE_DIGIT_COUNT
    resend_in_seconds: int
    expires_in_seconds: int
    has_failed: bool


class CodeAttempt(ApiModel):
    code_id: UUID
    code: Annotated[str, StringConstraints(pattern=rf"^[0-9]{{{CODE_DIGIT_COUNT}}}$")]


class CodeResendRequest(ApiModel):
    code_id: UUID
