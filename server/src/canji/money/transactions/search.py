"""The form of a transaction's names and numbers that Activity searches."""

import re
import unicodedata
from collections.abc import Iterable

from canji.money.transactions.details import TransactionDetails

SEARCHABLE_DETAIL_FIELDS = {
    "account_name",
    "account_number",
    "address",
    "bank_name",
    "category",
    "customer_name",
    "customer_ref",
    "method",
    "narration",
    "note",
    "plan_name",
    "provider_name",
    "sender_account_number",
    "sender_name",
}

DESTINATION_FIELDS = ("address", "account_number", "customer_ref")

# These Unicode categories are control characters, accents, underscores, hyphens and spaces.
IGNORED_CATEGORY_PREFIXES = ("C", "M", "Pc", "Pd", "Z")


def normalize_search_text(text: str) -> str:
    """Drop case, accents, hyphens and spaces, and give Nigerian numbers their national form."""
    compact_text = "".join(
        character
        for character in unicodedata.normalize("NFKD", text).casefold()
        if not unicodedata.category(character).startswith(IGNORED_CATEGORY_PREFIXES)
    )
    return re.sub(r"\+234(\(0\))?", "0", compact_text.replace("’", "'"))


def build_search_text(texts: Iterable[str | None], details: TransactionDetails) -> str:
    """Put each value on its own line. A normalized query has no line break to match across two."""
    detail_texts = details.model_dump(include=SEARCHABLE_DETAIL_FIELDS).values()
    return "\n".join(normalize_search_text(text) for text in (*texts, *detail_texts) if text)


def find_destination(details: TransactionDetails) -> str | None:
    """Return the address, bank account number or biller's customer number of details."""
    destinations = (getattr(details, name, None) for name in DESTINATION_FIELDS)
    return next(filter(None, destinations), None)
