import pytest

from canji.core.display_text import isolate_text, sanitize_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Rent\u202e000,05", "Rent000,05"),
        ("\u2067\u200fAda\u2069\u2069", "Ada"),
        (" School\nfees\u2029Paid ", "School fees Paid"),
        ("Ọláolúwa Ɗanjuma", "Ọláolúwa Ɗanjuma"),
    ],
)
def test_sanitize_text_keeps_letters_and_drops_layout_controls(text, expected):
    assert sanitize_text(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"), [("Mum\u202e", "Mum"), ("\u2069عمر", "\u2068عمر\u2069")]
)
def test_isolate_text_wraps_only_right_to_left_letters(text, expected):
    assert isolate_text(text) == expected
