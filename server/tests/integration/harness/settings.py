"""Environment variables for the production entries."""

import json

from dev.gateway.app import GATEWAY_API_KEY

GATEWAY_SERVICES = ("BANK_RAIL", "BILLER", "IDENTITY", "PRICE_FEED", "PUSH", "SMS")
RAIL_WEBHOOK_SECRET = "integration-test-rail-webhook-secret"


def build_settings(*, database_url, redis_port, gateway_url, smtp_port):
    """Return every required variable. There is no chain node, so every coin is disabled."""
    return {
        "DATABASE_URL": database_url,
        "REDIS_URL": f"redis://127.0.0.1:{redis_port}/0",
        "PUBLIC_URL": "https://canji.example",
        "SESSION_SECRET": "integration-test-session-secret-value",
        "HASH_SECRET": "integration-test-hash-secret-value",
        "RAIL_WEBHOOK_SECRET": RAIL_WEBHOOK_SECRET,
        "PASSKEY_RP_ID": "canji.example",
        "PASSKEY_ORIGINS": json.dumps(["https://canji.example"]),
        "SUPPORT_EMAIL": "support@canji.example",
        "TERMS_URL": "https://canji.example/terms",
        "PRIVACY_URL": "https://canji.example/privacy",
        "TERMS_VERSION": "sample-1",
        "INVESTMENT_PAYER": "Sample payer",
        "INVESTMENT_RISK": "Sample risk.",
        "DISABLED_ASSETS": json.dumps(["BTC", "DASH", "LTC", "ETH", "USDT"]),
        **{f"{service}_URL": gateway_url for service in GATEWAY_SERVICES},
        **{f"{service}_API_KEY": GATEWAY_API_KEY for service in GATEWAY_SERVICES},
        # The gateway does not implement PayPal's API, so a call to it fails.
        "PAYPAL_URL": gateway_url,
        "PAYPAL_CLIENT_ID": "integration-test-client",
        "PAYPAL_CLIENT_SECRET": "integration-test-paypal-secret",
        "PAYPAL_WEBHOOK_ID": "integration-test-webhook",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER": "Canji <no-reply@canji.example>",
    }


def build_chain_settings(*, litecoin_wallet, anvil, bsc, tron, ethereum_keys, tron_keys):
    """Return the API's variables that enable LTC, ETH, and USDT on its three networks."""
    return {
        "CHAIN_TYPE": "regtest",
        "DISABLED_ASSETS": json.dumps(["BTC", "DASH"]),
        "LITECOIN_RPC_URL": litecoin_wallet.api_url,
        "ETHEREUM_RPC_URL": anvil.url,
        "ETHEREUM_XPUB": ethereum_keys.xpub,
        "ETHEREUM_START_BLOCK": "0",
        "USDT_CONTRACT": anvil.token.contract,
        "BSC_RPC_URL": bsc.url,
        "BSC_START_BLOCK": "0",
        "BSC_USDT_CONTRACT": bsc.token.contract,
        "TRON_RPC_URL": tron.url,
        "TRON_SOLIDITY_RPC_URL": tron.url,
        "TRON_XPUB": tron_keys.xpub,
        "TRON_START_BLOCK": "0",
    }
