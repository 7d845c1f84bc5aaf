from dataclasses import replace
from decimal import Decimal
from typing import Annotated, TypeVar

from eth_utils.address import to_checksum_address
from pydantic import AfterValidator, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

from canji.core.assets import AssetCode, ChainType, Network
from canji.core.contacts import Phone
from canji.core.errors import ApiError, ErrorCode
from canji.core.networks import ASSET_NETWORKS, MAINNET_USDT_CONTRACTS, AssetNetwork
from canji.core.tron_addresses import validate_tron_address

APP_VERSION_PATTERN = r"^[0-9]{1,4}\.[0-9]{1,4}\.[0-9]{1,4}$"

SettingsT = TypeVar("SettingsT", bound=BaseSettings)
EthereumAddress = Annotated[str, AfterValidator(to_checksum_address)]
TronAddress = Annotated[str, AfterValidator(validate_tron_address)]
WebUrl = Annotated[str, Field(pattern=r"^https?://\S+$")]
TermsVersion = Annotated[str, Field(min_length=1, max_length=40)]
ExplorerUrl = Annotated[str, Field(pattern=r"^https://\S+\{hash\}\S*$")]


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, extra="ignore")

    database_url: str = "sqlite:///canji.sqlite3"


class Settings(DatabaseSettings):
    """Configuration that features read. Adapter addresses belong to the entry points."""

    public_url: str
    session_secret: SecretStr = Field(min_length=32)
    # hash_secret keys the hashes of PINs, one-time codes and identity numbers. Changing it
    # invalidates them.
    hash_secret: SecretStr = Field(min_length=32)
    rail_webhook_secret: SecretStr = Field(min_length=32)
    passkey_rp_id: str
    passkey_origins: list[str]
    # apple_app_ids has the apps that may use the passkeys of passkey_rp_id. An Apple id is "<team
    # id>.<bundle id>".
    apple_app_ids: tuple[str, ...] = ()
    android_package_name: str = "ng.canji.wallet"
    # Each fingerprint is the SHA-256 of a signing certificate, as colon-separated hex.
    android_certificate_fingerprints: tuple[str, ...] = ()
    support_email: str
    # These three name the operator. Statements and their pages print those that are set.
    operator_legal_name: str | None = Field(default=None, max_length=200)
    operator_address: str | None = Field(default=None, max_length=200)
    operator_licence: str | None = Field(default=None, max_length=200)
    # An older app shows "Update Canji", with a link to its store, in place of every screen.
    minimum_app_version: str = Field(default="1.1.0", pattern=APP_VERSION_PATTERN)
    app_store_url: str = Field(
        default="https://apps.apple.com/ng/search?term=Canji", pattern=r"^https://"
    )
    support_phone: Phone | None = None
    support_whatsapp: Phone | None = None
    terms_url: WebUrl
    privacy_url: WebUrl
    # terms_version names the current text of both documents. Every customer is asked to accept a
    # new value.
    terms_version: TermsVersion
    # Both are short, because they are shown word for word above the PIN pad.
    investment_payer: str = Field(min_length=1, max_length=60)
    investment_risk: str = Field(min_length=1, max_length=160)
    # This deployment does not offer these assets, whatever staff set in the console.
    disabled_assets: frozenset[AssetCode] = frozenset()
    # The production settings add every network that has no node to disabled_networks.
    disabled_networks: frozenset[Network] = frozenset()
    # Addresses are accepted only in the formats of this chain.
    chain_type: ChainType = ChainType.MAIN
    usdt_contract: EthereumAddress = MAINNET_USDT_CONTRACTS[Network.ETHEREUM]
    bsc_usdt_contract: EthereumAddress = MAINNET_USDT_CONTRACTS[Network.BSC]
    tron_usdt_contract: TronAddress = MAINNET_USDT_CONTRACTS[Network.TRON]
    # A receipt links to its transaction's page. A network that is not listed has no link.
    explorer_urls: dict[Network, ExplorerUrl] = {}
    # daily_limits_ngn is indexed by kyc_tier.
    daily_limits_ngn: tuple[Decimal, Decimal, Decimal] = (
        Decimal("50000.00"),
        Decimal("500000.00"),
        Decimal("5000000.00"),
    )
    # client_address_rate_limit applies to each unauthenticated route. Mobile carriers put many
    # users behind one address.
    client_address_rate_limit: str = "120/hour"
    # Every sign-up with a number outside Nigeria shares this limit, which bounds the cost of SMS
    # pumping.
    foreign_sign_up_codes_per_hour: int = Field(default=50, ge=1)
    # The app waits 300 ms after a keystroke, so it sends at most 200 of either in a minute.
    quote_rate_limit: str = "300/minute"
    search_rate_limit: str = "300/minute"
    # These three apply to each API process. Further hashes wait; uploads and sockets are refused.
    max_pin_hashes_per_user: int = Field(default=1, ge=1)
    max_uploads_per_user: int = Field(default=4, ge=1)
    max_sockets_per_user: int = Field(default=16, ge=1)
    # One worker has at most this many payouts, and this many bills, at the provider at a time.
    dispatch_concurrency: int = Field(default=16, ge=1, le=20)

    def list_asset_networks(self, network: Network | None = None) -> list[AssetNetwork]:
        """Return the assets of network, or of every network, enabled or not."""
        return [self.get_asset_network(*key) for key in ASSET_NETWORKS if network in (None, key[1])]

    def get_asset_network(self, asset_code: AssetCode, network: Network) -> AssetNetwork:
        """Raises validation_failed unless network carries asset_code."""
        definition = ASSET_NETWORKS.get((asset_code, network))
        if definition is None:
            message = f"asset_code={asset_code} is not on network={network}"
            raise ApiError(ErrorCode.VALIDATION_FAILED, message, field="network")
        contracts = {
            (AssetCode.USDT, Network.ETHEREUM): self.usdt_contract,
            (AssetCode.USDT, Network.BSC): self.bsc_usdt_contract,
            (AssetCode.USDT, Network.TRON): self.tron_usdt_contract,
        }
        return replace(
            definition,
            contract=contracts.get((asset_code, network)),
            enabled=network not in self.disabled_networks,
        )

    @property
    def play_store_url(self) -> str:
        return f"https://play.google.com/store/apps/details?id={self.android_package_name}"

    def build_public_url(self, path: str) -> str:
        """path starts with a slash, and public_url may end with one."""
        return self.public_url.rstrip("/") + path

    def build_explorer_url(
        self, network: Network | None, transaction_hash: str | None
    ) -> str | None:
        if network is None or network not in self.explorer_urls or transaction_hash is None:
            return None
        return self.explorer_urls[network].replace("{hash}", transaction_hash)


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
