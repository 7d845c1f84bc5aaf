from decimal import Decimal
from typing import Annotated, TypeVar

from eth_utils.address import to_checksum_address
from pydantic import AfterValidator, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

from canji.core.assets import MAINNET_USDT_CONTRACT, AssetCode, ChainType

APP_VERSION_PATTERN = r"^[0-9]{1,4}\.[0-9]{1,4}\.[0-9]{1,4}$"

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, extra="ignore")

    database_url: str = "sqlite:///canji.sqlite3"


class Settings(DatabaseSettings):
    """Configuration that features read. Adapter addresses belong to the entry points."""

    public_url: str
    session_secret: SecretStr = Field(min_length=32)
    # Keys the hashes of PINs, one-time codes and identity numbers. Changing it invalidates them.
    hash_secret: SecretStr = Field(min_length=32)
    rail_webhook_secret: SecretStr = Field(min_length=32)
    passkey_rp_id: str
    passkey_origins: list[str]
    # The apps that may use the passkeys of passkey_rp_id. An Apple id is "<team id>.<bundle id>".
    apple_app_ids: tuple[str, ...] = ()
    android_package_name: str = "ng.canji.wallet"
    # SHA-256 of each signing certificate, as colon-separated hex.
    android_certificate_fingerprints: tuple[str, ...] = ()
    support_email: str
    # An older app shows "Update Canji", with a link to its store, in place of every screen.
    minimum_app_version: str = Field(default="1.1.0", pattern=APP_VERSION_PATTERN)
    app_store_url: str = Field(
        default="https://apps.apple.com/ng/search?term=Canji", pattern=r"^https://"
    )
    # Not offered by this deployment, whatever staff set in the console.
    disabled_assets: frozenset[AssetCode] = frozenset()
    # Addresses are accepted only in the formats of this chain.
    chain_type: ChainType = ChainType.MAIN
    usdt_contract: Annotated[str, AfterValidator(to_checksum_address)] = MAINNET_USDT_CONTRACT
    # Indexed by kyc_tier.
    daily_limits_ngn: tuple[Decimal, Decimal, Decimal] = (
        Decimal("50000.00"),
        Decimal("500000.00"),
        Decimal("5000000.00"),
    )
    # Applies to each unauthenticated route. Mobile carriers put many users behind one address.
    client_address_rate_limit: str = "120/hour"
    # Shared by every sign-up with a number outside Nigeria. It bounds the cost of SMS pumping.
    foreign_sign_up_codes_per_hour: int = Field(default=50, ge=1)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment and ./.env. Exits with the name of each missing or invalid setting."""
    try:
        return settings_class(_env_file=".env", _env_ignore_empty=True)
    except ValidationError as error:
        problems = [
            ": ".join([*(str(name).upper() for name in problem["loc"][:1]), problem["msg"]])
            for problem in error.errors()
        ]
        raise SystemExit("\n  ".join(["Invalid settings:", *problems])) from None
