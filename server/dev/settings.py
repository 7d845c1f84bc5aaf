from pydantic import SecretStr

from canji.core.settings import Settings

API_PORT = 8000
PREVIEW_URL = "http://localhost:8081"


def create_dev_settings(
    database_url: str, *, port: int = API_PORT, preview_url: str = PREVIEW_URL
) -> Settings:
    return Settings(
        database_url=database_url,
        public_url=f"http://localhost:{port}",
        session_secret=SecretStr("dev-session-secret-not-for-production"),
        hash_secret=SecretStr("dev-hash-secret-not-for-production"),
        rail_webhook_secret=SecretStr("dev-webhook-secret-not-for-production"),
        passkey_rp_id="localhost",
        passkey_origins=[preview_url],
        support_email="support@canji.example",
    )
