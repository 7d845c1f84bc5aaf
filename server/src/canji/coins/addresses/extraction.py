"""Finds the parts of pasted text, such as a chat message, that can be an address or a URI."""

import re

from canji.core.assets import AssetCode, Network

# Some wallets leave the spaces of a label unescaped, so a URI extends to its last parameter.
URI_PATTERN = rf"\b(?:{'|'.join(Network)}):\S+(?: [^\n:]*&[\w-]+=\S*)?"
# The lookarounds exclude an address that is part of a web link, a foreign URI or an ENS name.
WORD_PATTERN = r"(?<![0-9a-z/=])[0-9a-z]{26,}(?![0-9a-z/@]|\?\w|\.eth)"
CANDIDATE_PATTERN = re.compile(f"{URI_PATTERN}|{WORD_PATTERN}", re.IGNORECASE)
TRAILING_PUNCTUATION = ".,;!?)]>*_`\"'”’"

LONE_URI_PATTERN = re.compile(r"([a-z][a-z0-9]*):\S+", re.IGNORECASE)
# Any other word before a colon is the scheme of another chain, which can share an address format.
KNOWN_PREFIXES = {
    "address",
    "wallet",
    "bep20",
    "erc20",
    "trc20",
    *Network,
    *(code.lower() for code in AssetCode),
}


def extract_candidates(text: str) -> list[str]:
    """Return the URIs and address-length words of text, unvalidated, in order."""
    lone_uri = LONE_URI_PATTERN.fullmatch(text)
    if lone_uri and lone_uri[1].lower() not in KNOWN_PREFIXES:
        return []
    return [match.rstrip(TRAILING_PUNCTUATION) for match in CANDIDATE_PATTERN.findall(text)]
