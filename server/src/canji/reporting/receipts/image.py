"""Draws a receipt as a PNG image. Its height follows its fields."""

import re
from dataclasses import replace
from urllib.parse import urlsplit

from canji.reporting.documents.canvas import LINE_HEIGHT, Canvas, Color, Font, TextStyle
from canji.reporting.documents.schemas import DocumentField
from canji.reporting.receipts.service import Receipt

PIXEL_RATIO = 3
WIDTH = 390
LEFT = 24
RIGHT = WIDTH - LEFT
PANEL_TOP = 194
PANEL_RADIUS = 24
FIELDS_TOP = PANEL_TOP + 18
FIELD_GAP = 14
QR_CODE_SIZE = 84
FOOTER_HEIGHT = QR_CODE_SIZE + 58

COLOR_BY_TONE = {"success": Color.SUCCESS, "warning": Color.WARNING, "danger": Color.DANGER}
LABEL_STYLE = TextStyle(Font.REGULAR, 14, Color.MUTED)
VALUE_STYLE = TextStyle(Font.MEDIUM, 14)
# The parts are a currency symbol, the number, and either the kobo or cents or a coin's code.
AMOUNT_PARTS_PATTERN = re.compile(r"(\d.*?)(?=\.\d\d$| [A-Z]+$)")
AMOUNT_PART_STYLES = (
    # The display font's ₦ runs into the next digit.
    TextStyle(Font.SEMIBOLD, 38, Color.WHITE),
    TextStyle(Font.DISPLAY, 42, Color.WHITE),
    TextStyle(Font.DISPLAY, 26, Color.ON_HEADER_MUTED),
)
# A value that needs less shrinking than this to fit, such as a session id, stays on one line.
MIN_VALUE_FONT_SIZE = 12
# MAX_WRAPPED_WIDTH keeps a wrapped note out of the label column, where it could pose as a field.
MAX_WRAPPED_WIDTH = 250


def draw_receipt(receipt: Receipt) -> bytes:
    canvas = Canvas("Receipt")
    fields = [*receipt.content.fields, *receipt.token_fields]
    values = [_lay_out_value(canvas, field) for field in fields]
    heights = [len(lines) * LINE_HEIGHT + FIELD_GAP for lines, _ in values]
    canvas.add_page(WIDTH, FIELDS_TOP + sum(heights) + FOOTER_HEIGHT)

    _draw_header(canvas, receipt)
    top = FIELDS_TOP
    for field, (lines, style), height in zip(fields, values, heights, strict=True):
        canvas.draw_text(field.label, LABEL_STYLE, LEFT, top + 21)
        for index, line in enumerate(lines):
            canvas.draw_right_aligned_text(line, style, RIGHT, top + 21 + index * LINE_HEIGHT)
        top += height
    _draw_footer(canvas, receipt.verification_url, top)
    return canvas.export_png(PIXEL_RATIO)


def _lay_out_value(canvas: Canvas, field: DocumentField) -> tuple[list[str], TextStyle]:
    max_width = RIGHT - LEFT - canvas.measure_text(field.label, LABEL_STYLE) - 16
    fitted_style = canvas.fit_style(field.value, VALUE_STYLE, max_width)
    if fitted_style.size >= MIN_VALUE_FONT_SIZE:
        return [field.value], fitted_style
    return canvas.wrap_text(
        field.value, VALUE_STYLE, min(max_width, MAX_WRAPPED_WIDTH)
    ), VALUE_STYLE


def _draw_header(canvas: Canvas, receipt: Receipt) -> None:
    canvas.draw_box(Color.HEADER, 0, 0, WIDTH, PANEL_TOP + PANEL_RADIUS)
    canvas.draw_svg("pages/rings.svg", 226, -84, 268)
    canvas.draw_box(Color.WHITE, 0, PANEL_TOP, WIDTH, 3 * PANEL_RADIUS, PANEL_RADIUS)
    canvas.draw_svg("logo.svg", 17, 24, 40)
    canvas.draw_text("canji", TextStyle(Font.DISPLAY, 20, Color.WHITE), 58, 51)

    label, label_style = receipt.status.label, TextStyle(Font.SEMIBOLD, 12)
    tag_width = canvas.measure_text(label, label_style) + 18
    canvas.draw_box(COLOR_BY_TONE[receipt.status.tone], RIGHT - tag_width, 33, tag_width, 22, 10.9)
    canvas.draw_right_aligned_text(label, label_style, RIGHT - 9, 48.3)

    _draw_amount(canvas, receipt.content.amount)
    time_style = TextStyle(Font.REGULAR, 16, Color.ON_HEADER_MUTED)
    canvas.draw_text(receipt.content.time, time_style, LEFT, 161)


def _draw_amount(canvas: Canvas, amount: str) -> None:
    parts = list(zip(AMOUNT_PARTS_PATTERN.split(amount), AMOUNT_PART_STYLES, strict=True))
    widths = [canvas.measure_text(text, style) for text, style in parts]
    scale = min(1, (RIGHT - LEFT) / sum(widths))
    for index, (text, style) in enumerate(parts):
        left = LEFT + sum(widths[:index]) * scale
        canvas.draw_text(text, replace(style, size=style.size * scale), left, 128)


def _draw_footer(canvas: Canvas, url: str, top: float) -> None:
    canvas.draw_box(Color.BORDER, LEFT, top + 6, RIGHT - LEFT, 1)
    canvas.draw_qr_code(url, LEFT, top + 30, QR_CODE_SIZE)
    left = LEFT + QR_CODE_SIZE + 16
    canvas.draw_text("Check that it’s real", TextStyle(Font.SEMIBOLD, 16), left, top + 58)
    caption = f"Scan to see this payment’s status at {urlsplit(url).netloc}."
    lines = canvas.wrap_text(caption, LABEL_STYLE, RIGHT - left)
    canvas.draw_lines(lines, LABEL_STYLE, left, top + 78)
