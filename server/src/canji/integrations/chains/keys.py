"""Derives the deposit addresses and the hot wallet from one BIP 32 account key."""

import secrets
from abc import ABC, abstractmethod
from dataclasses import dataclass, field
from pathlib import Path
from typing import ClassVar, Self

from btclib_wallet import bip32
from eth_keys.datatypes import PublicKey

# HOT_WALLET_PATH is relative to the account key.
HOT_WALLET_PATH = "m/1/0"
PRIVATE_KEY_BYTES = 32


def get_deposit_path(index: int) -> str:
    return f"m/0/{index}"


@dataclass(frozen=True)
class AccountKeys(ABC):
    ACCOUNT_PATH: ClassVar[str]

    xpub: str = field(repr=False)
    # xprv is None in a process that does not sign.
    xprv: str | None = field(default=None, repr=False)

    @classmethod
    def create_key_file(cls, path: Path) -> Self:
        """Write a new key to a file that only its owner can read. Raises FileExistsError."""
        path.touch(mode=0o600, exist_ok=False)
        root_key = bip32.rootxprv_from_seed(secrets.token_bytes(64))
        path.write_text(bip32.derive(root_key, cls.ACCOUNT_PATH))
        return cls.load_signing_key(path)

    @classmethod
    def parse_public_key(cls, xpub: str) -> Self:
        """Return keys that derive addresses and cannot sign. Raises ValueError."""
        try:
            bip32.pub_keyinfo_from_xpub(xpub)
        except ValueError:
            raise ValueError("value is not an extended public key") from None
        return cls(xpub)

    @classmethod
    def load_signing_key(cls, path: Path) -> Self:
        """Raises ValueError, without quoting the file, unless it holds an extended private key."""
        try:
            xprv = path.read_text().strip()
            return cls(bip32.xpub_from_xprv(xprv), xprv)
        except ValueError:
            raise ValueError(f"path={path} does not hold an extended private key") from None

    @abstractmethod
    def derive_address(self, path: str) -> str: ...

    def derive_public_key(self, path: str) -> PublicKey:
        public_key, _network = bip32.pub_keyinfo_from_xpub(bip32.derive(self.xpub, path))
        return PublicKey.from_compressed_bytes(public_key)

    def derive_private_key(self, path: str) -> bytes:
        """Raises ValueError if only the public key is loaded."""
        if self.xprv is None:
            raise ValueError(f"path={path} has no private key in this process")
        private_key, _network, _is_compressed = bip32.prv_keyinfo_from_xprv(
            bip32.derive(self.xprv, path)
        )
        return private_key.to_bytes(PRIVATE_KEY_BYTES)
