"""Draws pages in the app's fonts and colours. Lengths are CSS pixels from the top left."""

import io
import re
import textwrap
import threading
import unicodedata
from contextlib import closing
from dataclasses import dataclass, replace
from enum import StrEnum
from functools import cache
from pathlib import Path

import pypdfium2
import segno
import uharfbuzz
from fpdf import FPDF

from canji.core.display_text import sanitize_text

FONT_DIRECTORY = Path(__file__).parent / "fonts"
STATIC_DIRECTORY = Path(__file__).parents[2] / "web" / "static"
POINTS_PER_PIXEL = 0.75
LINE_HEIGHT = 19
# CELL_BASELINE_OFFSET is in ems, from the top of a cell that is one em high.
CELL_BASELINE_OFFSET = 0.8
MIN_KERNED_FONT_SIZE = 16
MISSING_LETTER = "□"
# The fonts lack these private-use characters, so no user's text can contain the alias.
PAGE_COUNT_ALIAS = "\ue000\ue000"
COMBINING_MARK_PATTERN = re.compile(r"[\u0300-\u036f\u1dc0-\u1dff]")
# A taller stack of marks would cover the line above.
EXCESS_MARKS_PATTERN = re.compile(
    rf"({COMBINING_MARK_PATTERN.pattern}{{2}}){COMBINING_MARK_PATTERN.pattern}+"
)

# PDFium is not thread-safe, even across documents.
_pdfium_lock = threading.Lock()


class Font(StrEnum):
    DISPLAY = "bricolage-grotesque-bold"
    REGULAR = "inter-regular"
    MEDIUM = "inter-medium"
    SEMIBOLD = "inter-semibold"


class Color(StrEnum):
    WHITE = "#FFFFFF"
    INK = "#14123A"
    MUTED = "#63617E"
    SURFACE = "#F5F4F9"
    BORDER = "#E6E4EF"
    HEADER = "#1D1A5C"
    ON_HEADER_MUTED = "#CFCBFA"
    SUCCESS = "#8CE3B4"
    WARNING = "#FFC247"
    DANGER = "#FFA8B0"


@dataclass(frozen=True)
class TextStyle:
    font: Font
    size: float
    color: Color = Color.INK


def get_printable_text(text: str) -> str:
    """Replace a letter or digit that Inter lacks with a box, and drop any other such character.

    Inter has no right-to-left letters, so the result is drawn in its stored order.
    """
    if text.isascii() and text.isprintable():
        return text
    code_points = _load_code_points()
    characters = (
        character if ord(character) in code_points else MISSING_LETTER
        for character in unicodedata.normalize("NFKC", sanitize_text(text))
        if ord(character) in code_points or character.isalnum()
    )
    return EXCESS_MARKS_PATTERN.sub(r"\1", "".join(characters)).strip()


@cache
def _load_code_points() -> frozenset[int]:
    font_data = (FONT_DIRECTORY / f"{Font.REGULAR}.ttf").read_bytes()
    return frozenset(uharfbuzz.Face(font_data).unicodes)


class Canvas:
    def __init__(self, title: str) -> None:
        self._pdf = FPDF(unit=POINTS_PER_PIXEL)
        self._pdf.set_title(title)
        self._pdf.set_lang("en-NG")
        self._pdf.set_auto_page_break(False)
        # fpdf2 would otherwise replace "{nb}" in a user's text with the page count.
        self._pdf.alias_nb_pages(PAGE_COUNT_ALIAS)
        self._pdf.c_margin = 0
        for font in Font:
            self._pdf.add_font(font, fname=FONT_DIRECTORY / f"{font}.ttf")

    def add_page(self, width: float, height: float) -> None:
        self._pdf.add_page(format=(width, height))

    def measure_text(self, text: str, style: TextStyle) -> float:
        return self._pdf.get_string_width(self._prepare_text(text, style))

    def fit_style(self, text: str, style: TextStyle, max_width: float) -> TextStyle:
        """Return style at a size that is small enough for text to fit max_width."""
        width = self.measure_text(text, style)
        return style if width <= max_width else replace(style, size=style.size * max_width / width)

    def wrap_text(self, text: str, style: TextStyle, max_width: float) -> list[str]:
        text = get_printable_text(text)
        lines = [text] if text else []
        while (
            lines and (width := max(self.measure_text(line, style) for line in lines)) > max_width
        ):
            character_count = int(max(map(len, lines)) * max_width / width)
            lines = textwrap.wrap(text, character_count, break_on_hyphens=False)
        return lines

    def draw_text(self, text: str, style: TextStyle, left: float, baseline: float) -> None:
        text = self._prepare_text(text, style)
        self._pdf.set_text_color(style.color)
        if text and self._pdf.text_shaping:
            # FPDF.text does not shape.
            self._pdf.set_xy(left, baseline - style.size * CELL_BASELINE_OFFSET)
            self._pdf.cell(h=style.size, text=text)
        else:
            self._pdf.text(left, baseline, text)

    def draw_lines(self, lines: list[str], style: TextStyle, left: float, baseline: float) -> None:
        for index, line in enumerate(lines):
            self.draw_text(line, style, left, baseline + index * LINE_HEIGHT)

    def draw_right_aligned_text(
        self, text: str, style: TextStyle, right: float, baseline: float
    ) -> None:
        self.draw_text(text, style, right - self.measure_text(text, style), baseline)

    def draw_box(
        self, color: Color, left: float, top: float, width: float, height: float, radius: float = 0
    ) -> None:
        self._pdf.set_fill_color(color)
        self._pdf.rect(left, top, width, height, "F", radius > 0, radius)

    def draw_svg(self, static_path: str, left: float, top: float, size: float) -> None:
        self._pdf.image(STATIC_DIRECTORY / static_path, left, top, size, size)

    def draw_qr_code(self, url: str, left: float, top: float, size: float) -> None:
        """Draw a code that is also a link. The caller leaves a white margin around it."""
        image = io.BytesIO()
        segno.make_qr(url, error="m").save(image, kind="png", scale=12, border=0, dark=Color.INK)
        self._pdf.image(image, left, top, size, size, link=url)

    def export_pdf(self) -> bytes:
        return bytes(self._pdf.output())

    def export_png(self, pixel_ratio: int) -> bytes:
        """Rasterize the first page."""
        pdf_data, output = self.export_pdf(), io.BytesIO()
        with (
            _pdfium_lock,
            closing(pypdfium2.PdfDocument(pdf_data)) as document,
            closing(document[0].render(scale=pixel_ratio / POINTS_PER_PIXEL)) as bitmap,
        ):
            bitmap.to_pil().save(output, "PNG")
        return output.getvalue()

    def _prepare_text(self, text: str, style: TextStyle) -> str:
        text = get_printable_text(text)
        self._pdf.set_font(style.font, size=style.size * POINTS_PER_PIXEL)
        # Shaping positions accents and kerns, but is too slow for every cell of a long table.
        self._pdf.set_text_shaping(
            style.size >= MIN_KERNED_FONT_SIZE or bool(COMBINING_MARK_PATTERN.search(text))
        )
        return text
