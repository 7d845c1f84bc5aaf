"""Turns what a user types into a condition on transactions.

Amounts, kinds and nicknames are compared when the query runs. None is copied into search_text, so
a changed nickname rewrites no transaction.
"""

import re
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, Text, type_coerce
from sqlmodel import and_, col, func, or_, true

from canji.money.transactions.models import Transaction
from canji.money.transactions.search import normalize_search_text
from canji.reporting.activity.keywords import list_keyword_conditions

# A row shortens numbers as "··6789" and "bc1qw5…f3t4". A comma between digits is part of an amount.
WORD_SEPARATOR_PATTERN = re.compile(r"[\s·•…;]+|\.{2,}|,(?![0-9])")
SPACED_NUMBER_PATTERN = re.compile(r"(?<![0-9.,])[0-9]{1,3}(\s[0-9]{3})+(?![0-9])")
AMOUNT_PATTERN = re.compile(
    r"[+−]?(?:[₦$#n]|ngn|usd)?(?P<number>[0-9,]*\.?[0-9]+)\.?(?P<scale>[km])?"
    r"(?:naira|ngn|usdt?|btc|eth|ltc|dash)?"
)
DECIMAL_COMMA_PATTERN = re.compile(r"0,[0-9]+|[0-9]+,[0-9]{1,2}")
EXPONENT_BY_SCALE = {"k": 3, "m": 6}
# A shorter term, such as 500, occurs by chance in many session ids and hashes.
MIN_EXTERNAL_REF_TERM_LENGTH = 6


def build_search_condition(search: str, nicknames: dict[UUID | None, str]) -> ColumnElement[bool]:
    """Match a transaction that has the whole of search, or each of its words in any order."""
    nickname_texts = {key: normalize_search_text(text) for key, text in nicknames.items()}
    phrase = normalize_search_text(search)
    if not phrase:
        return true()
    condition = _build_term_condition(phrase, nickname_texts)
    terms = _split_terms(search)
    if terms and terms != [phrase]:
        condition |= and_(*(_build_term_condition(term, nickname_texts) for term in terms))
    return condition


def _split_terms(search: str) -> list[str]:
    search = SPACED_NUMBER_PATTERN.sub(lambda match: "".join(match[0].split()), search)
    terms = map(normalize_search_text, WORD_SEPARATOR_PATTERN.split(search))
    return sorted(set(filter(None, terms)))


def _build_term_condition(term: str, nickname_texts: dict[UUID | None, str]) -> ColumnElement[bool]:
    conditions = [_build_text_condition(term), *list_keyword_conditions(term)]
    if counterparty_ids := [key for key, text in nickname_texts.items() if term in text]:
        conditions.append(col(Transaction.counterparty_id).in_(counterparty_ids))
    if prefix := _parse_amount_prefix(term):
        amount_columns = (Transaction.amount, Transaction.to_amount)
        conditions += [type_coerce(column, Text).startswith(prefix) for column in amount_columns]
    return or_(*conditions)


def _build_text_condition(term: str) -> ColumnElement[bool]:
    condition = col(Transaction.search_text).contains(term, autoescape=True)
    if len(term) >= MIN_EXTERNAL_REF_TERM_LENGTH:
        return condition
    external_ref = func.lower(func.coalesce(Transaction.external_ref, ""))
    other_text = func.replace(Transaction.search_text, external_ref, "", type_=Text)
    return condition & other_text.contains(term, autoescape=True)


def _parse_amount_prefix(term: str) -> str | None:
    """Return how a stored amount begins if term is one: "₦7,850" gives "7850.".

    A prefix also finds an amount whose last decimals the row or the user left out.
    """
    match = AMOUNT_PATTERN.fullmatch(term)
    if match is None:
        return None
    number = match["number"]
    amount = Decimal(number.replace(",", "." if DECIMAL_COMMA_PATTERN.fullmatch(number) else ""))
    digits = f"{amount.scaleb(EXPONENT_BY_SCALE.get(match['scale'], 0)):f}"
    return digits if "." in digits else f"{digits}."
