import secrets
from uuid import UUID

from uuid_utils.compat import uuid7

# Crockford's base 32, which omits I, L, O and U so that a reference can be read aloud.
REFERENCE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"


def generate_id() -> UUID:
    """Return a time-ordered UUID, so that rows with equal timestamps sort by creation."""
    return uuid7()


def generate_reference(group_lengths: tuple[int, ...] = (4, 4, 2)) -> str:
    """Return a random reference such as CJ-7K2M-9XQ4-TD."""
    groups = [
        "".join(secrets.choice(REFERENCE_ALPHABET) for _ in range(length))
        for length in group_lengths
    ]
    return "-".join(["CJ", *groups])
