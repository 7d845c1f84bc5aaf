import asyncio
import threading
from collections.abc import Iterator
from contextlib import contextmanager

import anyio
import httpx

from canji.integrations.call_limiter import CallLimiter
from canji.integrations.provider import ProviderError

CALL_TIMEOUT_SECONDS = 10


class ProviderClient:
    """The HTTP transport of every adapter. It limits concurrency and the total time of a call.

    An httpx timeout applies to each read, so it never ends a reply that trickles. Only an async
    request can be cancelled as a whole, so requests run on the client's own event loop.
    """

    def __init__(
        self,
        provider_name: str,
        *,
        base_url: str = "",
        timeout_seconds: float = CALL_TIMEOUT_SECONDS,
        transport: httpx.AsyncBaseTransport | None = None,
    ) -> None:
        self._limiter = CallLimiter(provider_name)
        self._timeout_seconds = timeout_seconds
        self._client = httpx.AsyncClient(
            base_url=base_url, timeout=timeout_seconds, transport=transport
        )
        self.build_request = self._client.build_request
        self._loop = asyncio.new_event_loop()
        self._thread = threading.Thread(target=self._run_loop, name=provider_name, daemon=True)
        self._thread.start()

    @contextmanager
    def send_request(
        self, request: httpx.Request, *, description: str, auth: httpx.Auth | None = None
    ) -> Iterator[httpx.Response]:
        """Yield the complete response. A ProviderError inside the block counts as the call's.

        Raises ProviderBusyError, and ProviderError for a timeout or a transport error.
        """
        with self._limiter.admit_call():
            future = asyncio.run_coroutine_threadsafe(self._fetch_reply(request, auth), self._loop)
            try:
                response = future.result()
            except (httpx.HTTPError, TimeoutError) as error:
                # The cause is dropped because it can quote the URL, which can hold credentials.
                raise ProviderError(f"{description}: {type(error).__name__}") from None
            yield response

    def close(self) -> None:
        asyncio.run_coroutine_threadsafe(self._client.aclose(), self._loop).result()
        self._loop.call_soon_threadsafe(self._loop.stop)
        self._thread.join()

    async def _fetch_reply(self, request: httpx.Request, auth: httpx.Auth | None) -> httpx.Response:
        with anyio.fail_after(self._timeout_seconds):
            return await self._client.send(request, auth=auth)

    def _run_loop(self) -> None:
        with asyncio.Runner(loop_factory=lambda: self._loop):
            self._loop.run_forever()
