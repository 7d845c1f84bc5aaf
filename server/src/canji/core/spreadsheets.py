"""Keeps the text of a CSV file as text in a spreadsheet."""

import re

# Without it, Excel reads the file in the system's legacy encoding.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@")
# A spreadsheet drops a number's leading zeros, and every digit after the 15th.
LOSSY_NUMBER_PATTERN = re.compile(r"0[0-9]+|[0-9]{16,}")


def escape_formula(text: str) -> str:
    """Prefix an apostrophe to text that a spreadsheet would evaluate."""
    return f"'{text}" if text.lstrip().startswith(FORMULA_PREFIXES) else text


def escape_identifier(text: str) -> str:
    """Like escape_formula, and also for digits that a spreadsheet would change."""
    return f"'{text}" if LOSSY_NUMBER_PATTERN.fullmatch(text) else escape_formula(text)
