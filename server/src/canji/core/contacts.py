"""Normalization of phone numbers and e-mail addresses as users type or paste them."""

from typing import Annotated

import phonenumbers
from pydantic import AfterValidator, EmailStr, StringConstraints

DEFAULT_PHONE_REGION = "NG"


def normalize_phone(text: str) -> str:
    """Return text as an E.164 number. Raises ValueError if it is not a valid number."""
    try:
        number = phonenumbers.parse(text, DEFAULT_PHONE_REGION)
    except phonenumbers.NumberParseException as error:
        raise ValueError("phone cannot be parsed as a phone number") from error
    if not phonenumbers.is_valid_number(number):
        raise ValueError("phone is not a valid number in its region")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


Phone = Annotated[str, StringConstraints(max_length=40), AfterValidator(normalize_phone)]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
