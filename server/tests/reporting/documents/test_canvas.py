import io
import unicodedata

import pytest
from PIL import Image, ImageChops, ImageOps

from canji.reporting.documents.canvas import Canvas, Font, TextStyle, get_printable_text

NIGERIAN_LETTERS = "Ẹ́ẹ̀Ọ̀ọ́ṢṣǸńM̀m̄ ỊịỤụ̀Ṅṅ ƁɓƊɗƘƙƳƴ\u02bcy"


def render_text(text, font):
    canvas = Canvas("Test")
    canvas.add_page(60, 40)
    canvas.draw_text(text, TextStyle(font, 13), 10, 30)
    return Image.open(io.BytesIO(canvas.export_png(8))).convert("L")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (NIGERIAN_LETTERS, NIGERIAN_LETTERS),
        (unicodedata.normalize("NFD", NIGERIAN_LETTERS), NIGERIAN_LETTERS),
        ("Ada \u202e000,54₦", "Ada 000,54₦"),
        ("Rent\nStatus: Paid", "Rent Status: Paid"),
        ("Thanks 🙏🏾", "Thanks"),
        ("Li 王伟", "Li □□"),
        ("x" + "\u0301" * 40, "x\u0301\u0301"),
    ],
)
def test_printable_text(text, expected):
    assert get_printable_text(text) == expected


@pytest.mark.parametrize("font", [Font.REGULAR, Font.SEMIBOLD])
def test_combining_accent_is_drawn_above_its_capital(font):
    letter, accented_letter = render_text("Ọ", font), render_text("Ọ\u0301", font)

    left, top, right, _ = ImageOps.invert(letter).getbbox()
    accent_left, _, accent_right, accent_bottom = ImageChops.difference(
        letter, accented_letter
    ).getbbox()

    assert left < accent_left < accent_right < right
    assert accent_bottom <= top
