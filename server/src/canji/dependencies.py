import asyncio
from collections.abc import Callable, Iterator
from concurrent.futures import Executor
from contextlib import AbstractContextManager, contextmanager
from contextvars import copy_context
from dataclasses import dataclass, field
from typing import Annotated, TypeVar

from fastapi import Depends
from fastapi.requests import HTTPConnection

from canji.core.clock import Clock
from canji.core.database import Database
from canji.core.events import EventBus, LiveEvent
from canji.core.hashing import SecretHasher
from canji.core.job_queue import JobQueue
from canji.core.rate_limiting import RateLimiter
from canji.core.settings import Settings
from canji.core.unit_of_work import UnitOfWork
from canji.core.user_limiter import UserLimiter
from canji.integrations.banks.protocol import BankRail
from canji.integrations.billers.protocol import Biller
from canji.integrations.chains.protocol import ChainGateway
from canji.integrations.email.protocol import EmailSender
from canji.integrations.identity.protocol import IdentityVerifier
from canji.integrations.paypal.protocol import PayPalGateway
from canji.integrations.prices.protocol import PriceFeed
from canji.integrations.push.protocol import PushSender
from canji.integrations.sms.protocol import SmsSender

ResultT = TypeVar("ResultT")


@dataclass(frozen=True, kw_only=True)
class Dependencies:
    """Everything that an entry point builds and passes to routes and jobs."""

    settings: Settings
    database: Database
    clock: Clock
    event_bus: EventBus
    job_queue: JobQueue
    rate_limiter: RateLimiter
    secret_hasher: SecretHasher
    user_limiter: UserLimiter = field(default_factory=UserLimiter)

    bank_rail: BankRail
    biller: Biller
    chain_gateway: ChainGateway
    email_sender: EmailSender
    identity_verifier: IdentityVerifier
    paypal_gateway: PayPalGateway
    price_feed: PriceFeed
    push_sender: PushSender
    sms_sender: SmsSender

    @contextmanager
    def begin_read(self) -> Iterator[UnitOfWork]:
        """Each query sees the latest committed state."""
        with self.database.open_read_session() as session:
            yield UnitOfWork(session, self.settings, self.clock.get_time())

    @contextmanager
    def begin_snapshot(self) -> Iterator[UnitOfWork]:
        """Every query sees the same committed state, has no timeout, and can use yield_per."""
        with self.database.open_snapshot_session() as session:
            yield UnitOfWork(session, self.settings, self.clock.get_time())

    @contextmanager
    def begin_write(self) -> Iterator[UnitOfWork]:
        """Commit on exit, then send the live events and job requests. Call no provider inside."""
        with (
            self.user_limiter.limit_write_connections(),
            self.database.open_write_session() as session,
        ):
            uow = UnitOfWork(session, self.settings, self.clock.get_time())
            yield uow
        for user_id, topics in uow.topics_by_user_id.items():
            self.event_bus.publish_event(user_id, LiveEvent(topics=sorted(topics)))
        for job_name in uow.job_names:
            self.job_queue.enqueue_job(job_name)

    async def run_read(self, function: Callable[[UnitOfWork], ResultT]) -> ResultT:
        """Call function inside begin_read, off the event loop."""
        return await _run_in_executor(self.database.read_executor, self.begin_read(), function)

    async def run_bounded_read(self, function: Callable[[UnitOfWork], ResultT]) -> ResultT:
        """Like run_read, for a frequent read of few rows, such as authentication.

        It runs on the event loop, because a thread would cost more than its queries, and it never
        queues behind a slow read.
        """
        return await self.database.read_on_event_loop(
            lambda session: function(UnitOfWork(session, self.settings, self.clock.get_time()))
        )

    async def run_write(self, function: Callable[[UnitOfWork], ResultT]) -> ResultT:
        """Call function inside begin_write, off the event loop."""
        async with self.user_limiter.limit_writer_threads():
            return await _run_in_executor(
                self.database.write_executor, self.begin_write(), function
            )


async def _run_in_executor(
    executor: Executor,
    transaction: AbstractContextManager[UnitOfWork],
    function: Callable[[UnitOfWork], ResultT],
) -> ResultT:
    def call_function() -> ResultT:
        with transaction as uow:
            return function(uow)

    loop = asyncio.get_running_loop()
    # The context carries the request id to the log.
    return await loop.run_in_executor(executor, copy_context().run, call_function)


async def get_dependencies(connection: HTTPConnection) -> Dependencies:
    dependencies: Dependencies = connection.app.state.dependencies
    return dependencies


AppDependencies = Annotated[Dependencies, Depends(get_dependencies)]
