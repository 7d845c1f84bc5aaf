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
from canji.core.settings import Settings
from canji.integrations.chains.ethereum.keys import EthereumKeys
from canji.integrations.email.smtp import SmtpSecurity

SETTING_NAMES_BY_NETWORK = {
    Network.BITCOIN: ["bitcoin_rpc_url"],
    Network.DASH: ["dash_rpc_url"],
    Network.LITECOIN: ["litecoin_rpc_url"],
    Network.ETHEREUM: ["ethereum_rpc_url", "ethereum_xpub", "ethereum_start_block"],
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
    # Where the first scan starts: a block from before any deposit address was issued.
    ethereum_start_block: NonNegativeInt | None = None

    @model_validator(mode="after")
    def require_nodes_of_enabled_assets(self) -> Self:
        enabled_networks = {ASSETS[code].network for code in ASSETS.keys() - self.disabled_assets}
        missing_names = [
            name.upper()
            for network, names in SETTING_NAMES_BY_NETWORK.items()
            if network in enabled_networks or any(getattr(self, name) for name in names)
            for name in names
            if getattr(self, name) is None
        ]
        if missing_names:
            raise ValueError(
                f"{', '.join(missing_names)} must be set, unless DISABLED_ASSETS lists every asset "
                "of the network"
            )
        return self


class WorkerSettings(ProductionSettings):
    ethereum_key_file: FilePath | None = None
