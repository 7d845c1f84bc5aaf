import pytest
from pydantic import TypeAdapter, ValidationError

from canji.core.contacts import Email, Phone


@pytest.mark.parametrize(
    "text", ["0803 123 4567", "+234 (0) 803-123-4567", "2348031234567", " 8031234567 "]
)
def test_phone_is_normalized_to_e164(text):
    assert TypeAdapter(Phone).validate_python(text) == "+2348031234567"


@pytest.mark.parametrize("text", ["", "0803 123", "phone"])
def test_invalid_phone_is_rejected(text):
    with pytest.raises(ValidationError):
        TypeAdapter(Phone).validate_python(text)


def test_email_is_trimmed_and_lower_cased():
    assert TypeAdapter(Email).validate_python(" Ada@Example.com") == "ada@example.com"
