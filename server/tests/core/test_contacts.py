import pytest
from pydantic import TypeAdapter, ValidationError

from canji.core.contacts import Email, Phone
from canji.integrations.billers.protocol import BillCategory
from canji.products.bills.rules import normalize_customer_ref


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


@pytest.mark.parametrize("text", ["0201 234 5678", "0700 123 4567", "0800 123 4567"])
def test_airtime_rejects_number_that_is_not_mobile(text):
    with pytest.raises(ValueError, match="not a mobile number"):
        normalize_customer_ref(BillCategory.AIRTIME, text)
