from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request

from canji.core.clock import Clock, SystemClock
from canji.core.database import Database
from canji.core.hashing import ARGON2_MEMORY_COST_KIB, SecretHasher
from canji.core.local_event_bus import LocalEventBus
from canji.core.rate_limiting import RateLimiter
from canji.core.settings import Settings
from canji.dependencies import Dependencies
from dev.fakes.banks import FakeBankRail
from dev.fakes.billers import FakeBiller
from dev.fakes.chains import FakeChainGateway
from dev.fakes.clock import OffsetClock
from dev.fakes.context import FakeContext
from dev.fakes.email import FakeEmailSender
from dev.fakes.identity import FakeIdentityVerifier
from dev.fakes.paypal import FakePayPalGateway
from dev.fakes.prices import FakePriceFeed
from dev.fakes.push import FakePushSender
from dev.fakes.rail import FakeRail, RailName
from dev.fakes.sms import FakeSmsSender
from dev.fakes.state_store import StateStore
from dev.job_runner import JobRunner
from dev.price_records import record_skipped_prices

IN_MEMORY_PATH = ":memory:"


class DevEnvironment:
    """The fakes, and the Dependencies built from them."""

    def __init__(
        self,
        settings: Settings,
        *,
        database: Database | None = None,
        state_path: str = IN_MEMORY_PATH,
        base_clock: Clock | None = None,
        memory_cost_kib: int = ARGON2_MEMORY_COST_KIB,
    ) -> None:
        self.store = StateStore(state_path)
        self.clock = OffsetClock(base_clock or SystemClock(), self.store)
        self.rails = {name: FakeRail(self.store, name) for name in RailName}
        self.job_runner = JobRunner()

        context = FakeContext(settings, self.clock, self.store, self.rails)
        self.bank_rail = FakeBankRail(context)
        self.biller = FakeBiller(context)
        self.chain_gateway = FakeChainGateway(context)
        self.email_sender = FakeEmailSender(context)
        self.identity_verifier = FakeIdentityVerifier(context)
        self.paypal_gateway = FakePayPalGateway(context)
        self.price_feed = FakePriceFeed(context)
        self.push_sender = FakePushSender(context)
        self.sms_sender = FakeSmsSender(context)

        self.dependencies = Dependencies(
            settings=settings,
            database=database or Database(settings.database_url),
            clock=self.clock,
            event_bus=LocalEventBus(),
            job_queue=self.job_runner,
            rate_limiter=RateLimiter("memory://"),
            secret_hasher=SecretHasher(settings.hash_secret, memory_cost_kib),
            bank_rail=self.bank_rail,
            biller=self.biller,
            chain_gateway=self.chain_gateway,
            email_sender=self.email_sender,
            identity_verifier=self.identity_verifier,
            paypal_gateway=self.paypal_gateway,
            price_feed=self.price_feed,
            push_sender=self.push_sender,
            sms_sender=self.sms_sender,
        )

    def run_due_jobs(self) -> None:
        self.job_runner.run_due_jobs(self.dependencies)

    def advance_clock(self, duration: timedelta) -> None:
        """Move the clock forward, then run each job that is due."""
        record_skipped_prices(self.dependencies, duration)
        self.clock.advance_time(duration)
        self.run_due_jobs()

    def close(self) -> None:
        self.dependencies.database.close()
        self.store.close()


async def get_environment(request: Request) -> DevEnvironment:
    environment: DevEnvironment = request.app.state.environment
    return environment


AppEnvironment = Annotated[DevEnvironment, Depends(get_environment)]
