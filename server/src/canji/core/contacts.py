"""Normalization of phone numbers and e-mail addresses as users type or paste them."""

import re
from typing import Annotated

import phonenumbers
from phonenumbers import PhoneNumberType
from pydantic import AfterValidator, EmailStr, StringConstraints

DEFAULT_PHONE_REGION = "NG"
NIGERIA_CALLING_CODE = "+234"
# Some numbering plans, such as North America's, do not distinguish mobile numbers.
MOBILE_TYPES = (PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE_OR_MOBILE)
# Smart punctuation types one of these characters for an apostrophe.
CURLY_APOSTROPHE_PATTERN = re.compile("[\u2018\u2019\u02bc]")


def normalize_phone(text: str) -> str:
    """Return text as an E.164 number. Raises ValueError if it is not a valid number."""
    try:
        number = phonenumbers.parse(text, DEFAULT_PHONE_REGION)
    except phonenumbers.NumberParseException as error:
        raise ValueError("phone cannot be parsed as a phone number") from error
    if not phonenumbers.is_valid_number(number):
        raise ValueError("phone is not a valid number in its region")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def normalize_mobile_phone(text: str) -> str:
    """Like normalize_phone, but also raises ValueError for a landline or a service number."""
    phone = normalize_phone(text)
    if phonenumbers.number_type(phonenumbers.parse(phone)) not in MOBILE_TYPES:
        raise ValueError("phone is not a mobile number")
    return phone


def format_phone(phone: str) -> str:
    number = phonenumbers.parse(phone)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.INTERNATIONAL)


def normalize_email(text: str) -> str:
    return CURLY_APOSTROPHE_PATTERN.sub("'", text).lower()


PhoneText = Annotated[str, StringConstraints(max_length=40)]
Phone = Annotated[PhoneText, AfterValidator(normalize_phone)]
MobilePhone = Annotated[PhoneText, AfterValidator(normalize_mobile_phone)]
Email = Annotated[EmailStr, AfterValidator(normalize_email)]
