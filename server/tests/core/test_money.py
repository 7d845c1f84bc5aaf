from concurrent.futures import ThreadPoolExecutor
from decimal import Decimal

import pytest

from canji.core.money import format_amount, format_exact_amount, mask_amounts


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
        ("0.019919999999999999", "ETH", "0.01991999 ETH"),
        ("0.000000001", "ETH", "<0.00000001 ETH"),
        ("0.004", "USD", "<$0.01"),
        ("0", "ETH", "0 ETH"),
    ],
)
def test_format_amount(amount, code, expected):
    assert format_amount(Decimal(amount), code) == expected


def test_format_exact_amount_keeps_every_decimal():
    assert format_exact_amount(Decimal("0.019919999999999999"), "ETH") == "0.019919999999999999 ETH"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (
            "You got $95.30. We converted it to ₦146,237.85.",
            "You got ••••. We converted it to ••••.",
        ),
        ("1,200 USDT and <0.00000001 ETH arrived.", "•••• and •••• arrived."),
        ("It is worth KSh 1,500.00 or GH₵20.00.", "It is worth •••• or ••••."),
        ("Pay by 11:59 pm on 22 January.", "Pay by 11:59 pm on 22 January."),
    ],
)
def test_mask_amounts(text, expected):
    assert mask_amounts(text) == expected
