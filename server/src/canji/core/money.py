"""Decimal arithmetic and formatting for amounts."""

import decimal
from decimal import ROUND_DOWN, ROUND_UP, Decimal
from functools import cache

from canji.core.assets import FIAT_SYMBOLS, UnitCode, get_decimals, is_fiat
from canji.core.errors import ApiError, ErrorCode

# The default of 28 digits misrounds an 18-decimal amount times a rate. New threads copy
# DefaultContext; the importing thread already has its own context.
DECIMAL_PRECISION = 60
decimal.DefaultContext.prec = DECIMAL_PRECISION
decimal.getcontext().prec = DECIMAL_PRECISION

ZERO = Decimal(0)


@cache
def get_smallest_unit(code: UnitCode) -> Decimal:
    return Decimal(1).scaleb(-get_decimals(code))


def round_down(amount: Decimal, code: UnitCode) -> Decimal:
    """Round toward zero to the decimals of code."""
    return amount.quantize(get_smallest_unit(code), ROUND_DOWN)


def round_up(amount: Decimal, code: UnitCode) -> Decimal:
    """Round away from zero to the decimals of code."""
    return amount.quantize(get_smallest_unit(code), ROUND_UP)


def validate_precision(amount: Decimal, code: UnitCode) -> Decimal:
    """Return amount at the scale of code. Raises validation_failed for excess decimals."""
    scaled_amount = round_down(amount, code)
    if scaled_amount != amount:
        raise ApiError(
            ErrorCode.VALIDATION_FAILED,
            f"amount={amount:f} has more than {get_decimals(code)} decimals for asset_code={code}",
        )
    return scaled_amount


def format_decimal(value: Decimal) -> str:
    """Format value in plain digits, without an exponent or a negative zero."""
    return format(value, "zf")


def format_amount(amount: Decimal, code: UnitCode) -> str:
    """Format amount for text that users read: "₦1,500.00" or "0.01 BTC"."""
    sign = "−" if amount < 0 else ""
    magnitude = round_down(abs(amount), code)
    if is_fiat(code):
        return f"{sign}{FIAT_SYMBOLS[code]}{magnitude:,f}"
    return f"{sign}{magnitude.normalize():,f} {code}"
