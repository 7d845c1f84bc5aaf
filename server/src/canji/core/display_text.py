"""Prepares a name, note or number for display, so that it cannot disturb the text around it."""

import re
import unicodedata

DIRECTION_CONTROL_PATTERN = re.compile(r"[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]")
RIGHT_TO_LEFT_CLASSES = ("R", "AL", "AN")
FIRST_STRONG_ISOLATE = "\u2068"
POP_DIRECTIONAL_ISOLATE = "\u2069"


def sanitize_text(text: str) -> str:
    """Return text on one line, without direction marks, overrides, embeddings or isolates."""
    return " ".join(DIRECTION_CONTROL_PATTERN.sub("", text).split())


def isolate_text(text: str) -> str:
    """Sanitize text for a sentence, in which right-to-left letters would move nearby numbers."""
    text = sanitize_text(text)
    if any(unicodedata.bidirectional(character) in RIGHT_TO_LEFT_CLASSES for character in text):
        return f"{FIRST_STRONG_ISOLATE}{text}{POP_DIRECTIONAL_ISOLATE}"
    return text


def mask_number(number: str) -> str:
    """Return the end of an account, meter or smartcard number, such as "··4321"."""
    return f"··{number[-4:]}"
