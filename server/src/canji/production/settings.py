"""What the production entries read from the environment."""

from typing import Annotated, Self

from pydantic import (
    AfterValidator,
    FilePath,
    HttpUrl,
    NonNegativeInt,
    RedisDsn,
    Secret,
    SecretStr,
    model_validator,
)
from pydantic_settings import BaseSettings

from canji.core.assets import ASSETS, Network
from canji.core.networks import ASSET_NETWORKS
from canji.core.settings import Settings
from canji.integrations.chains.ethereum.keys import EthereumKeys
from canji.integrations.email.smtp import SmtpSecurity

# A network has a node if the first of its settings is set. It then needs the others.
SETTING_NAMES_BY_NETWORK = {
    Network.BITCOIN: ["bitcoin_rpc_url"],
    Network.DASH: ["dash_rpc_url"],
    Network.LITECOIN: ["litecoin_rpc_url"],
    Network.ETHEREUM: ["ethereum_rpc_url", "ethereum_xpub", "ethereum_start_block"],
    Network.BSC: ["bsc_rpc_url", "ethereum_xpub", "bsc_start_block"],
    Network.TRON: ["tron_rpc_url", "tron_solidity_rpc_url", "tron_xpub", "tron_start_block"],
}

ExtendedPublicKey = Annotated[
    str, AfterValidator(lambda xpub: EthereumKeys.parse_public_key(xpub).xpub)
]


class BrokerSettings(BaseSettings):
    model_config = Settings.model_config

    redis_url: Secret[RedisDsn]

    def get_redis_url(self) -> str:
        return str(self.redis_url.get_secret_value())


class ProductionSettings(Settings, BrokerSettings):
    bank_rail_url: HttpUrl
    bank_rail_api_key: SecretStr
    biller_url: HttpUrl
    biller_api_key: SecretStr
    identity_url: HttpUrl
    identity_api_key: SecretStr
    price_feed_url: HttpUrl
    price_feed_api_key: SecretStr
    push_url: HttpUrl
    push_api_key: SecretStr
    sms_url: HttpUrl
    sms_api_key: SecretStr

    paypal_url: HttpUrl
    paypal_client_id: str
    paypal_client_secret: SecretStr
    paypal_webhook_id: str

    smtp_host: str
    smtp_port: int = 587
    smtp_security: SmtpSecurity = "starttls"
    smtp_sender: str
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None

    bitcoin_rpc_url: Secret[HttpUrl] | None = None
    dash_rpc_url: Secret[HttpUrl] | None = None
    litecoin_rpc_url: Secret[HttpUrl] | None = None
    ethereum_rpc_url: Secret[HttpUrl] | None = None
    ethereum_xpub: Secret[ExtendedPublicKey] | None = None
    # The first scan starts at this block, which must be from before any deposit address was issued.
    ethereum_start_block: NonNegativeInt | None = None
    bsc_rpc_url: Secret[HttpUrl] | None = None
    bsc_start_block: NonNegativeInt | None = None
    tron_rpc_url: Secret[HttpUrl] | None = None
    tron_solidity_rpc_url: Secret[HttpUrl] | None = None
    tron_xpub: Secret[ExtendedPublicKey] | None = None
    tron_start_block: NonNegativeInt | None = None

    @model_validator(mode="after")
    def disable_networks_without_nodes(self) -> Self:
        for network, (url_name, *other_names) in SETTING_NAMES_BY_NETWORK.items():
            missing_names = [name.upper() for name in other_names if getattr(self, name) is None]
            if getattr(self, url_name) is None:
                self.disabled_networks |= {network}
            elif missing_names:
                raise ValueError(f"{', '.join(missing_names)} must be set with {url_name.upper()}")
        return self

    @model_validator(mode="after")
    def require_nodes_of_enabled_assets(self) -> Self:
        for asset_code in sorted(ASSETS.keys() - self.disabled_assets):
            url_names = [
                SETTING_NAMES_BY_NETWORK[network][0]
                for code, network in ASSET_NETWORKS
                if code is asset_code
            ]
            if url_names and not any(getattr(self, name) for name in url_names):
                raise ValueError(
                    f"{' or '.join(map(str.upper, url_names))} must be set, "
                    f"unless DISABLED_ASSETS lists {asset_code}"
                )
        return self


class WorkerSettings(ProductionSettings):
    ethereum_key_file: FilePath | None = None
    tron_key_file: FilePath | None = None
