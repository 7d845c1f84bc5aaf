from concurrent.futures import ThreadPoolExecutor
from decimal import Decimal

import pytest

from canji.core.money import format_amount


def test_new_thread_adds_beyond_28_digits_exactly():
    with ThreadPoolExecutor() as executor:
        total = executor.submit(lambda: Decimal("999999999999999") + Decimal("1E-18")).result()

    assert total == Decimal("999999999999999.000000000000000001")


@pytest.mark.parametrize(
    ("amount", "code", "expected"),
    [
        ("1479258", "NGN", "₦1,479,258.00"),
        ("-0.019", "USD", "−$0.01"),
        ("1E-8", "BTC", "0.00000001 BTC"),
        ("1200.000000", "USDT", "1,200 USDT"),
    ],
)
def test_format_amount(amount, code, expected):
    assert format_amount(Decimal(amount), code) == expected
