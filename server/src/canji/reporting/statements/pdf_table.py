"""A table of a date, two lines of details and three amounts."""

import re
from collections.abc import Sequence
from datetime import date
from typing import NamedTuple

from canji.reporting.documents.canvas import LINE_HEIGHT, Canvas, Color, Font, TextStyle
from canji.reporting.statements.pdf_layout import (
    BODY_STYLE,
    CAPTION_STYLE,
    CONTENT_WIDTH,
    LEFT,
    RIGHT,
    Block,
)

CELL_PADDING = 12
COLUMN_GAP = 18
ROW_PADDING = 9
# The baseline is this far below the top of a line of text.
BASELINE_OFFSET = 14
TITLES_HEIGHT = 54
MIN_AMOUNT_WIDTH = 76
MAX_AMOUNT_WIDTH = 120
COLUMN_TITLE_STYLE = TextStyle(Font.MEDIUM, 13, Color.MUTED)
ROW_TITLE_STYLE = TextStyle(Font.SEMIBOLD, 13)
AMOUNT_STYLE = TextStyle(Font.REGULAR, 13)


class TableRow(NamedTuple):
    day: date
    title: str
    caption: str
    amounts: tuple[str, str, str]


class Table:
    """Sizes its columns for the longest amount, which shrinks and is never cut."""

    def __init__(self, canvas: Canvas, rows: list[TableRow], *, shows_years: bool) -> None:
        self._canvas = canvas
        self._rows = rows
        self._month_format = "%b %Y" if shows_years else "%b"
        longest = max((amount for row in rows for amount in row.amounts), key=len, default="")
        # Inter's digits differ in width, so another amount of this length can be wider.
        widest = re.sub(r"\d", "4", longest)
        self._amount_style = canvas.fit_style(widest, AMOUNT_STYLE, MAX_AMOUNT_WIDTH)
        amount_width = max(canvas.measure_text(widest, self._amount_style), MIN_AMOUNT_WIDTH)
        self._amount_column_width = amount_width + COLUMN_GAP
        self._details_left = LEFT + (110 if shows_years else 76)
        details_right = RIGHT - CELL_PADDING - 3 * self._amount_column_width
        self._details_width = details_right - self._details_left

    def lay_out_titles(self, amount_titles: Sequence[str]) -> Block:
        def draw_titles(top: float) -> None:
            baseline = top + TITLES_HEIGHT - 15
            self._canvas.draw_text("Date", COLUMN_TITLE_STYLE, LEFT + CELL_PADDING, baseline)
            self._canvas.draw_text("Details", COLUMN_TITLE_STYLE, self._details_left, baseline)
            self._draw_amounts(amount_titles, COLUMN_TITLE_STYLE, baseline)
            self._draw_rule(top + TITLES_HEIGHT)

        return Block(TITLES_HEIGHT, draw_titles)

    def lay_out_rows(self) -> list[Block]:
        """Returns at least one block."""
        return [self._lay_out_row(row) for row in self._rows] or [Block(40, self._draw_empty_row)]

    def _lay_out_row(self, row: TableRow) -> Block:
        canvas = self._canvas
        title_lines = canvas.wrap_text(row.title, ROW_TITLE_STYLE, self._details_width)
        caption_lines = canvas.wrap_text(row.caption, CAPTION_STYLE, self._details_width)
        height = (len(title_lines) + len(caption_lines)) * LINE_HEIGHT + 2 * ROW_PADDING

        def draw_row(top: float) -> None:
            middle_baseline = top + (height - LINE_HEIGHT) / 2 + BASELINE_OFFSET
            day = f"{row.day.day} {row.day:{self._month_format}}"
            canvas.draw_text(day, BODY_STYLE, LEFT + CELL_PADDING, middle_baseline)
            baseline = top + ROW_PADDING + BASELINE_OFFSET
            canvas.draw_lines(title_lines, ROW_TITLE_STYLE, self._details_left, baseline)
            baseline += len(title_lines) * LINE_HEIGHT
            canvas.draw_lines(caption_lines, CAPTION_STYLE, self._details_left, baseline)
            self._draw_amounts(row.amounts, self._amount_style, middle_baseline)
            self._draw_rule(top + height)

        return Block(height, draw_row)

    def _draw_empty_row(self, top: float) -> None:
        self._canvas.draw_text("Nothing in this period.", BODY_STYLE, self._details_left, top + 28)

    def _draw_amounts(self, amounts: Sequence[str], style: TextStyle, baseline: float) -> None:
        for index, amount in enumerate(amounts, start=1):
            if amount:
                right = RIGHT - CELL_PADDING - (len(amounts) - index) * self._amount_column_width
                self._canvas.draw_right_aligned_text(amount, style, right, baseline)

    def _draw_rule(self, bottom: float) -> None:
        self._canvas.draw_box(Color.BORDER, LEFT, bottom - 1, CONTENT_WIDTH, 1)
