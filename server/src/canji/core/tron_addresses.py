"""A Tron address is the Base58Check text of a version byte and an Ethereum-style key hash."""

from btclib import base58

TRON_VERSION = 0x41
PAYLOAD_LENGTH = 21


def encode_tron_address(key_hash: bytes) -> str:
    return base58.encode(bytes([TRON_VERSION]) + key_hash).decode()


def decode_tron_address(address: str) -> bytes:
    """Return the version byte and the key hash. Raises ValueError."""
    payload = base58.decode(address, PAYLOAD_LENGTH)
    if payload[0] != TRON_VERSION:
        raise ValueError(f"address has version={payload[0]}, expected {TRON_VERSION}")
    return payload


def decode_key_hash(address: str) -> bytes:
    """Return the 20 bytes by which contracts and logs know address."""
    return decode_tron_address(address)[1:]


def validate_tron_address(address: str) -> str:
    return encode_tron_address(decode_key_hash(address))
