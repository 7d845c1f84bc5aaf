from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, StringConstraints

from canji.core.schemas import ApiModel, Label, parse_optional_text

MAX_NICKNAME_LENGTH = 40

OptionalNickname = Annotated[
    Annotated[Label, StringConstraints(max_length=MAX_NICKNAME_LENGTH)] | None,
    BeforeValidator(parse_optional_text),
]


class NicknameRequest(ApiModel):
    counterparty_id: UUID
    # None or blank text removes the nickname.
    nickname: OptionalNickname
