"""Builds the Dependencies that the API and the worker share."""

from contextlib import ExitStack, closing

from celery import Celery
from pydantic import HttpUrl, SecretStr

from canji.core.clock import SystemClock
from canji.core.database import Database
from canji.core.hashing import SecretHasher
from canji.dependencies import Dependencies
from canji.integrations.banks.http import HttpBankRail
from canji.integrations.billers.http import HttpBiller
from canji.integrations.call_limiter import MAX_CONCURRENT_CALLS
from canji.integrations.email.smtp import SmtpEmailSender
from canji.integrations.gateway_client import GatewayClient
from canji.integrations.identity.http import HttpIdentityVerifier
from canji.integrations.paypal.http import HttpPayPalGateway
from canji.integrations.prices.http import HttpPriceFeed
from canji.integrations.push.http import HttpPushSender
from canji.integrations.sms.http import HttpSmsSender
from canji.production.celery_app import CeleryJobQueue
from canji.production.chains import ChainKeys, create_chain_gateway
from canji.production.redis_event_bus import RedisEventBus
from canji.production.redis_rate_limiter import RedisRateLimiter
from canji.production.settings import ProductionSettings

# Routes call two clients each of the bank, the biller and Tron, five other nodes, PayPal, SMS and
# the identity service. If all of them hang, 40 threads remain for the other routes.
PROVIDER_CLIENT_COUNT = 14
API_THREAD_COUNT = 40 + PROVIDER_CLIENT_COUNT * MAX_CONCURRENT_CALLS


def create_dependencies(
    settings: ProductionSettings,
    *,
    database: Database,
    celery_app: Celery,
    chain_keys: ChainKeys,
    resources: ExitStack,
) -> Dependencies:
    """Connects to nothing. Closing resources sends the queued messages and closes every client."""

    def open_gateway(name: str, url: HttpUrl, api_key: SecretStr) -> GatewayClient:
        return resources.enter_context(closing(GatewayClient(name, str(url), api_key)))

    return Dependencies(
        settings=settings,
        database=resources.enter_context(closing(database)),
        clock=SystemClock(),
        event_bus=resources.enter_context(closing(RedisEventBus(settings.get_redis_url()))),
        job_queue=resources.enter_context(closing(CeleryJobQueue(celery_app))),
        rate_limiter=RedisRateLimiter(settings.get_redis_url()),
        secret_hasher=SecretHasher(settings.hash_secret),
        bank_rail=HttpBankRail(
            open_gateway("bank", settings.bank_rail_url, settings.bank_rail_api_key),
            open_gateway("bank_payouts", settings.bank_rail_url, settings.bank_rail_api_key),
        ),
        biller=HttpBiller(
            open_gateway("biller", settings.biller_url, settings.biller_api_key),
            open_gateway("biller_payments", settings.biller_url, settings.biller_api_key),
        ),
        chain_gateway=create_chain_gateway(settings, chain_keys, resources),
        email_sender=_create_email_sender(settings),
        identity_verifier=HttpIdentityVerifier(
            open_gateway("identity", settings.identity_url, settings.identity_api_key)
        ),
        paypal_gateway=resources.enter_context(closing(_create_paypal_gateway(settings))),
        price_feed=HttpPriceFeed(
            open_gateway("prices", settings.price_feed_url, settings.price_feed_api_key)
        ),
        push_sender=HttpPushSender(open_gateway("push", settings.push_url, settings.push_api_key)),
        sms_sender=HttpSmsSender(open_gateway("sms", settings.sms_url, settings.sms_api_key)),
    )


def _create_email_sender(settings: ProductionSettings) -> SmtpEmailSender:
    return SmtpEmailSender(
        host=settings.smtp_host,
        port=settings.smtp_port,
        security=settings.smtp_security,
        sender=settings.smtp_sender,
        username=settings.smtp_username,
        password=settings.smtp_password,
    )


def _create_paypal_gateway(settings: ProductionSettings) -> HttpPayPalGateway:
    return HttpPayPalGateway(
        base_url=str(settings.paypal_url),
        client_id=settings.paypal_client_id,
        client_secret=settings.paypal_client_secret,
        webhook_id=settings.paypal_webhook_id,
        clock=SystemClock(),
    )
