"""The measures and text styles of an A4 page, in CSS pixels."""

from collections.abc import Callable
from typing import NamedTuple

from canji.reporting.documents.canvas import Color, Font, TextStyle

PAGE_WIDTH = 793.7
PAGE_HEIGHT = 1122.52
LEFT = 48
RIGHT = PAGE_WIDTH - LEFT
CONTENT_WIDTH = RIGHT - LEFT

HEADING_STYLE = TextStyle(Font.DISPLAY, 20)
BODY_STYLE = TextStyle(Font.REGULAR, 13, Color.MUTED)
CAPTION_STYLE = TextStyle(Font.REGULAR, 11.5, Color.MUTED)


class Block(NamedTuple):
    """A part of a page that no page break divides."""

    height: float
    # draw takes the top coordinate.
    draw: Callable[[float], None]
