"""Decimal arithmetic and formatting for amounts."""

import decimal
import re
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
MAX_DISPLAY_DECIMALS = 8
FIAT_SYMBOL_PATTERN = "|".join(map(re.escape, FIAT_SYMBOLS.values()))
FORMATTED_AMOUNT_PATTERN = re.compile(
    rf"<?(?:(?:{FIAT_SYMBOL_PATTERN})[\d,.]*\d|\b\d[\d,.]* [A-Z]{{3,5}}\b)"
)


@cache
def get_smallest_unit(code: UnitCode) -> Decimal:
    return Decimal(1).scaleb(-get_decimals(code))


def round_down(amount: Decimal, code: UnitCode) -> Decimal:
    """Round toward zero to the decimals of code."""
    return amount.quantize(get_smallest_unit(code), ROUND_DOWN)


def round_up(amount: Decimal, code: UnitCode) -> Decimal:
    """Round away from zero to the decimals of code."""
    return amount.quantize(get_smallest_unit(code), ROUND_UP)


def round_to_nearest(amount: Decimal, code: UnitCode) -> Decimal:
    """Round a figure that no customer is paid, such as a gain, to the decimals of code."""
    return amount.quantize(get_smallest_unit(code))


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
    """Format amount for a sentence: "₦1,500.00", "0.01 BTC", or "<0.00000001 ETH".

    The amount is truncated to at most MAX_DISPLAY_DECIMALS, and only zero is shown as zero.
    """
    return _format_truncated_amount(amount, code, min(get_decimals(code), MAX_DISPLAY_DECIMALS))


def format_exact_amount(amount: Decimal, code: UnitCode) -> str:
    """Like format_amount, with every decimal of code. Staff and documents need those."""
    return _format_truncated_amount(amount, code, get_decimals(code))


def mask_amounts(text: str) -> str:
    """Replace each amount that format_amount wrote in text with dots."""
    return FORMATTED_AMOUNT_PATTERN.sub("••••", text)


def _format_truncated_amount(amount: Decimal, code: UnitCode, decimals: int) -> str:
    unit = Decimal(1).scaleb(-decimals)
    prefix = "−" if amount < 0 else ""
    magnitude = abs(amount).quantize(unit, ROUND_DOWN)
    if magnitude == 0 and amount != 0:
        prefix, magnitude = f"{prefix}<", unit
    if is_fiat(code):
        return f"{prefix}{FIAT_SYMBOLS[code]}{magnitude:,f}"
    return f"{prefix}{magnitude.normalize():,f} {code}"
