"""Derives the deposit addresses and the hot wallet from one BIP 32 account key."""

import secrets
from dataclasses import dataclass, field
from pathlib import Path
from typing import Self

from bip32 import BIP32
from bip32.bip32 import InvalidInputError, ParsingError
from eth_keys.datatypes import PublicKey

ACCOUNT_PATH = "m/44'/60'/0'"
# Relative to the account key.
HOT_WALLET_PATH = "m/1/0"


def get_deposit_path(index: int) -> str:
    return f"m/0/{index}"


def create_key_file(path: Path) -> None:
    """Write a new account key to a file that only its owner can read. Raises FileExistsError."""
    path.touch(mode=0o600, exist_ok=False)
    path.write_text(BIP32.from_seed(secrets.token_bytes(64)).get_xpriv_from_path(ACCOUNT_PATH))


@dataclass(frozen=True)
class EthereumKeys:
    account_key: BIP32 = field(repr=False)

    @classmethod
    def parse_public_key(cls, xpub: str) -> Self:
        """Return keys that derive addresses and cannot sign. Raises ValueError."""
        try:
            return cls(BIP32.from_xpub(xpub))
        except (ValueError, AssertionError, InvalidInputError, ParsingError):
            raise ValueError("value is not an extended public key") from None

    @classmethod
    def load_signing_key(cls, path: Path) -> Self:
        """Raises ValueError, without quoting the file, unless it holds an extended private key."""
        try:
            return cls(BIP32.from_xpriv(path.read_text().strip()))
        except (ValueError, AssertionError, InvalidInputError, ParsingError):
            raise ValueError(f"path={path} does not hold an extended private key") from None

    def get_xpub(self) -> str:
        return str(self.account_key.get_xpub())

    def derive_address(self, path: str) -> str:
        public_key = PublicKey.from_compressed_bytes(self.account_key.get_pubkey_from_path(path))
        return public_key.to_checksum_address()

    def derive_private_key(self, path: str) -> bytes:
        return bytes(self.account_key.get_privkey_from_path(path))
