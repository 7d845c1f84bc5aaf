"""What each category of bill takes."""

import re
from dataclasses import dataclass
from decimal import Decimal

from canji.core.amount_bounds import enforce_maximum, enforce_minimum
from canji.core.assets import AssetCode
from canji.core.contacts import NIGERIA_CALLING_CODE, normalize_mobile_phone
from canji.core.money import validate_precision
from canji.integrations.billers.protocol import BillCategory

# The customer is a phone number, which has no name to look up.
PHONE_CATEGORIES = (BillCategory.AIRTIME, BillCategory.DATA)
# A postpaid account id can have letters and slashes.
ACCOUNT_NUMBER_PATTERN = re.compile(r"[0-9A-Z/]{1,30}")


@dataclass(frozen=True)
class AmountBounds:
    minimum: Decimal
    maximum: Decimal | None = None


# These are the categories that are paid by amount. The others are paid by plan.
AMOUNT_BOUNDS_NGN = {
    BillCategory.AIRTIME: AmountBounds(Decimal("50.00"), Decimal("50000.00")),
    BillCategory.ELECTRICITY: AmountBounds(Decimal("1000.00")),
}


def normalize_customer_ref(category: BillCategory, text: str) -> str:
    """Return an E.164 number, or an account number without separators. Raises ValueError."""
    if category in PHONE_CATEGORIES:
        phone = normalize_mobile_phone(text)
        if not phone.startswith(NIGERIA_CALLING_CODE):
            raise ValueError("phone is not a Nigerian number")
        return phone
    account_number = re.sub(r"[^\w/]", "", text).upper()
    if not ACCOUNT_NUMBER_PATTERN.fullmatch(account_number):
        raise ValueError(f"account number does not match {ACCOUNT_NUMBER_PATTERN.pattern}")
    return account_number


def validate_amount(category: BillCategory, amount_ngn: Decimal) -> Decimal:
    """Return amount_ngn in kobo precision.

    Raises validation_failed, below_minimum and above_maximum.
    """
    amount_ngn = validate_precision(amount_ngn, AssetCode.NGN)
    bounds = AMOUNT_BOUNDS_NGN[category]
    enforce_minimum(amount_ngn, bounds.minimum, AssetCode.NGN)
    if bounds.maximum is not None:
        enforce_maximum(amount_ngn, bounds.maximum, AssetCode.NGN)
    return amount_ngn
