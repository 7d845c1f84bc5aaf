from pydantic import SecretStr

from canji.core.assets import Network
from canji.core.settings import Settings

API_PORT = 8000
PREVIEW_URL = "http://localhost:8081"
EXPLORER_URLS = {
    Network.BITCOIN: "https://mempool.space/tx/{hash}",
    Network.ETHEREUM: "https://etherscan.io/tx/{hash}",
    Network.DASH: "https://blockchair.com/dash/transaction/{hash}",
    Network.LITECOIN: "https://litecoinspace.org/tx/{hash}",
    Network.TRON: "https://tronscan.org/#/transaction/{hash}",
    Network.BSC: "https://bscscan.com/tx/{hash}",
}


def create_dev_settings(
    database_url: str, *, port: int = API_PORT, preview_url: str = PREVIEW_URL
) -> Settings:
    return Settings(
        database_url=database_url,
        public_url=f"http://localhost:{port}",
        terms_url=f"http://localhost:{port}/dev/sample-documents/terms",
        privacy_url=f"http://localhost:{port}/dev/sample-documents/privacy",
        terms_version="sample-1",
        investment_payer="Sample Operator Ltd",
        investment_risk="Sample text: the operator states the risk of losing money here.",
        # 555-0100 to 555-0199 are reserved for fiction, so a tap in development reaches nobody.
        support_phone="+12025550143",
        support_whatsapp="+12025550144",
        session_secret=SecretStr("dev-session-secret-not-for-production"),
        hash_secret=SecretStr("dev-hash-secret-not-for-production"),
        rail_webhook_secret=SecretStr("dev-webhook-secret-not-for-production"),
        passkey_rp_id="localhost",
        passkey_origins=[preview_url],
        # The seed and the tests depend on the order in which operations finish.
        dispatch_concurrency=1,
        explorer_urls=EXPLORER_URLS,
        support_email="support@canji.example",
        operator_legal_name="Sample Operator Ltd",
        operator_address="1 Sample Street, Lagos",
        operator_licence="Sample licence, for development only",
    )
