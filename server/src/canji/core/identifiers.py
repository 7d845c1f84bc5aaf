import re
import secrets
from itertools import islice
from uuid import UUID

from uuid_utils.compat import uuid7

# REFERENCE_ALPHABET is Crockford's base 32, which omits I, L, O and U so that a reference can be
# read aloud.
REFERENCE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
DIGIT_BY_LOOKALIKE = str.maketrans("ILO", "110")
REFERENCE_PREFIX = "CJ"
REFERENCE_GROUP_LENGTHS = (4, 4, 2)


def generate_id() -> UUID:
    """Return a time-ordered UUID, so that rows with equal timestamps sort by creation."""
    return uuid7()


def generate_reference(group_lengths: tuple[int, ...] = REFERENCE_GROUP_LENGTHS) -> str:
    """Return a random reference such as CJ-7K2M-9XQ4-TD."""
    # token_bytes makes one system call, where secrets.choice makes two per character. 32 divides
    # 256 evenly.
    characters = (REFERENCE_ALPHABET[byte % 32] for byte in secrets.token_bytes(sum(group_lengths)))
    groups = ["".join(islice(characters, length)) for length in group_lengths]
    return "-".join([REFERENCE_PREFIX, *groups])


def parse_reference(
    text: str, group_lengths: tuple[int, ...] = REFERENCE_GROUP_LENGTHS
) -> str | None:
    """Return the reference that text spells, whatever its case, separators and misread digits."""
    compact_text = re.sub(r"\W", "", text).upper().translate(DIGIT_BY_LOOKALIKE)
    groups_pattern = "".join(f"([0-9A-Z]{{{length}}})" for length in group_lengths)
    match = re.fullmatch(REFERENCE_PREFIX + groups_pattern, compact_text)
    return "-".join([REFERENCE_PREFIX, *match.groups()]) if match else None
