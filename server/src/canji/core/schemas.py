"""The base model and field types of request and response bodies."""

import re
from datetime import date
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from canji.core.display_text import sanitize_text
from canji.core.money import format_decimal

AMOUNT_PATTERN = r"^[0-9]{1,15}(\.[0-9]{1,18})?$"
MAX_LABEL_LENGTH = 140
MAX_MESSAGE_LENGTH = 5_000


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        frozen=True,
        json_schema_serialization_defaults_required=True,
    )


def parse_positive_amount(value: object) -> Decimal:
    if not isinstance(value, str) or not re.fullmatch(AMOUNT_PATTERN, value):
        raise ValueError('amount must be a plain decimal string, such as "1500.50"')
    if Decimal(value) == 0:
        raise ValueError("amount must be greater than 0")
    return Decimal(value)


def parse_optional_text(value: object) -> object:
    """Sanitize a string, and return None if nothing remains."""
    return (sanitize_text(value) or None) if isinstance(value, str) else value


# DecimalString is a decimal in a response.
DecimalString = Annotated[
    Decimal,
    PlainSerializer(format_decimal, return_type=str, when_used="json"),
    WithJsonSchema({"type": "string"}),
]

# PositiveAmount is an amount in a request.
PositiveAmount = Annotated[
    DecimalString,
    BeforeValidator(parse_positive_amount),
    WithJsonSchema({"type": "string", "pattern": AMOUNT_PATTERN}),
]

# Both patterns exclude NUL, which PostgreSQL cannot store.
Label = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=MAX_LABEL_LENGTH, pattern=r"^[^\x00]*$"
    ),
]
MessageText = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=MAX_MESSAGE_LENGTH, pattern=r"^[^\x00]*$"
    ),
]

# DisplayText is a name or note from a provider or from storage, sanitized whenever its model is
# built.
DisplayText = Annotated[str, AfterValidator(sanitize_text)]
# OptionalNote is a note in a request.
OptionalNote = Annotated[Label | None, BeforeValidator(parse_optional_text)]

# The bounds keep time zone arithmetic inside the range of datetime.
CalendarDate = Annotated[date, Field(ge=date(1970, 1, 1), le=date(9998, 12, 31))]

Pin = Annotated[str, StringConstraints(pattern=r"^[0-9]{4}$")]
