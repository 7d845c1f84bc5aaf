"""Lays a statement or a gains report out on A4 pages."""

from collections.abc import Iterator
from dataclasses import dataclass
from typing import NamedTuple

from canji.reporting.documents.canvas import LINE_HEIGHT, Canvas, Color, Font, TextStyle
from canji.reporting.documents.descriptions import join_parts
from canji.reporting.statements.pdf_layout import (
    BODY_STYLE,
    CAPTION_STYLE,
    CONTENT_WIDTH,
    HEADING_STYLE,
    LEFT,
    PAGE_HEIGHT,
    PAGE_WIDTH,
    RIGHT,
    Block,
)
from canji.reporting.statements.pdf_table import Table, TableRow
from canji.reporting.statements.schemas import SectionSummary, StatementSummary

QR_CODE_SIZE = 80
HOLDER_WIDTH = 380
FOOTER_BASELINE = PAGE_HEIGHT - 44
FOOTER_WIDTH = CONTENT_WIDTH - 110
TOTALS_HEIGHT = 71


class Section(NamedTuple):
    summary: SectionSummary
    amount_titles: tuple[str, str, str]
    rows: list[TableRow]


@dataclass(frozen=True)
class PdfStatement:
    summary: StatementSummary
    holder_lines: list[str]
    sections: list[Section]
    # shows_years is False if the period is within one year, which the rows then leave out.
    shows_years: bool
    operator: str


def draw_statement(statement: PdfStatement, verification_url: str) -> bytes:
    canvas = Canvas(f"Canji: {statement.summary.title}, {statement.summary.period}")
    footer_lines = canvas.wrap_text(
        join_parts(statement.operator, "Times are in Lagos (UTC+1)."), CAPTION_STYLE, FOOTER_WIDTH
    )
    footer_baseline = FOOTER_BASELINE - (len(footer_lines) - 1) * LINE_HEIGHT
    header = _lay_out_first_header(canvas, statement, verification_url)
    pages = list(_paginate_blocks(canvas, statement, header, max_height=footer_baseline - 30))
    for page_number, blocks in enumerate(pages, start=1):
        canvas.add_page(PAGE_WIDTH, PAGE_HEIGHT)
        top = 0.0
        for block in blocks:
            block.draw(top)
            top += block.height
        canvas.draw_lines(footer_lines, CAPTION_STYLE, LEFT, footer_baseline)
        page_label = f"Page {page_number} of {len(pages)}"
        canvas.draw_right_aligned_text(page_label, CAPTION_STYLE, RIGHT, FOOTER_BASELINE)
    return canvas.export_pdf()


def _paginate_blocks(
    canvas: Canvas, statement: PdfStatement, first_header: Block, max_height: float
) -> Iterator[list[Block]]:
    page = [first_header]
    for section in statement.sections:
        table = Table(canvas, section.rows, shows_years=statement.shows_years)
        titles = table.lay_out_titles(section.amount_titles)
        for index, row in enumerate(table.lay_out_rows()):
            # A section's totals stay on the page of its first row.
            blocks = [row] if index else [_lay_out_totals(canvas, section.summary), titles, row]
            if sum(block.height for block in page + blocks) > max_height:
                yield page
                title = f"{section.summary.title}, continued" if index else ""
                page = [_lay_out_later_header(canvas, statement.summary, title)]
                page += [titles] if index else []
            page += blocks
    yield page


def _lay_out_first_header(canvas: Canvas, statement: PdfStatement, verification_url: str) -> Block:
    summary = statement.summary
    name_style = TextStyle(Font.SEMIBOLD, 17)
    name_lines = canvas.wrap_text(summary.holder_name, name_style, HOLDER_WIDTH)
    details_baseline = 144 + len(name_lines) * LINE_HEIGHT

    def draw_header(_top: float) -> None:
        canvas.draw_svg("logo.svg", LEFT, 48, 44)
        canvas.draw_text("canji", TextStyle(Font.DISPLAY, 29), LEFT + 54, 80)
        canvas.draw_right_aligned_text(summary.title, HEADING_STYLE, RIGHT, 68)
        canvas.draw_right_aligned_text(summary.period, BODY_STYLE, RIGHT, 89)
        canvas.draw_lines(name_lines, name_style, LEFT, 142)
        canvas.draw_lines(statement.holder_lines, BODY_STYLE, LEFT, details_baseline)
        canvas.draw_qr_code(verification_url, RIGHT - QR_CODE_SIZE, 124, QR_CODE_SIZE)
        right = RIGHT - QR_CODE_SIZE - 14
        canvas.draw_right_aligned_text(f"Issued {summary.issue_time}", BODY_STYLE, right, 159)
        canvas.draw_right_aligned_text("Scan to verify", BODY_STYLE, right, 178)

    return Block(details_baseline + 2 * LINE_HEIGHT + 4, draw_header)


def _lay_out_later_header(canvas: Canvas, summary: StatementSummary, title: str) -> Block:
    text = join_parts(summary.holder_name, summary.account, summary.period)

    def draw_header(_top: float) -> None:
        canvas.draw_text(title, TextStyle(Font.SEMIBOLD, 13), LEFT, 60)
        style = canvas.fit_style(text, CAPTION_STYLE, CONTENT_WIDTH - 160)
        canvas.draw_right_aligned_text(text, style, RIGHT, 60)

    return Block(64, draw_header)


def _lay_out_totals(canvas: Canvas, summary: SectionSummary) -> Block:
    box_offset = 62
    column_width = (CONTENT_WIDTH - 22) / len(summary.totals)
    longest_value = max((total.value for total in summary.totals), key=len)
    value_style = canvas.fit_style(longest_value, TextStyle(Font.SEMIBOLD, 16), column_width - 16)

    def draw_totals(top: float) -> None:
        canvas.draw_text(summary.title, HEADING_STYLE, LEFT, top + 46)
        box_top = top + box_offset
        canvas.draw_box(Color.SURFACE, LEFT, box_top, CONTENT_WIDTH, TOTALS_HEIGHT, 20)
        label_style = TextStyle(Font.REGULAR, 14, Color.MUTED)
        for index, total in enumerate(summary.totals):
            left = LEFT + 16 + index * column_width
            canvas.draw_text(total.label, label_style, left, box_top + 30)
            canvas.draw_text(total.value, value_style, left, box_top + 51)
        canvas.draw_lines(summary.notes, BODY_STYLE, LEFT + 16, box_top + TOTALS_HEIGHT + 23)

    return Block(box_offset + TOTALS_HEIGHT + len(summary.notes) * LINE_HEIGHT, draw_totals)
