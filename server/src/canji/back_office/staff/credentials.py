import base64
import secrets
from dataclasses import dataclass

import pyotp

from canji.core.errors import ApiError, ErrorCode
from canji.core.hashing import SecretHasher

MIN_PASSWORD_LENGTH = 12
TOTP_ISSUER = "Canji ops"
TOTP_SECRET_BYTES = 20


@dataclass(frozen=True)
class StaffCredentials:
    password_hash: str
    totp_seed: str


async def create_credentials(hasher: SecretHasher, password: str) -> StaffCredentials:
    """Hash password and generate a TOTP seed. Raises validation_failed for a short password."""
    if len(password) < MIN_PASSWORD_LENGTH:
        raise ApiError(
            ErrorCode.VALIDATION_FAILED,
            f"password is shorter than min_length={MIN_PASSWORD_LENGTH}",
        )
    return StaffCredentials(await hasher.hash_secret(password), secrets.token_hex())


def derive_totp(hasher: SecretHasher, totp_seed: str) -> pyotp.TOTP:
    secret = bytes.fromhex(hasher.compute_digest(f"totp:{totp_seed}"))[:TOTP_SECRET_BYTES]
    return pyotp.TOTP(base64.b32encode(secret).decode(), issuer=TOTP_ISSUER)
